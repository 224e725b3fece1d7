import { describe, expect, it, jest } from '@jest/globals';
import {
  audio,
  endAudio,
  levels,
  loseAudioFocus,
  recordingEnds,
} from '@sitecairn/test/doubles/native/audio';
import { sensor } from '@sitecairn/test/doubles/native/camera';
import { folders } from '@sitecairn/test/doubles/native/files';
import { isIos } from '@sitecairn/test/doubles/native/support';
import { system } from '@sitecairn/test/doubles/native/system';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { join } from 'node:path';
import { createRef } from 'react';
import { Platform } from 'react-native';
import type { PlayerHandle } from '../../services';
import { createPermissions } from '../device/permissions';
import { createMicrophone } from '../media/microphone';
import { AudioSessionKeeper, Player } from '../media/Player';

describe('the microphone', () => {
  const record = (onLevel = jest.fn()) => createMicrophone().start('note.aac', onLevel);
  const stillHeld = () =>
    levels.listeners.size + recordingEnds.listeners.size + Number(audio.hasFocus);

  it('records into the library, reports loudness from 0 to 1, and lets go of everything', async () => {
    const onLevel = jest.fn();
    const recording = await record(onLevel);
    expect(audio.recordingAt).toBe(join(folders.library, 'note.aac'));
    [-160, -30, 0, 3].forEach(levels.emit);
    expect(onLevel.mock.calls.flat()).toEqual([0, 0.5, 1, 1]);

    recordingEnds.emit({ path: '/an/earlier.aac', durationMs: 1, reason: 'system' });
    recording.stop();
    recording.stop();
    expect(await recording.ended).toEqual({ durationMs: 2000, stoppedBy: null });
    expect(stillHeld()).toBe(0);
  });

  it.each(['call', 'disk_full', 'system'])('passes on "%s" as an interruption', async (reason) => {
    const recording = await record();
    endAudio(reason);
    expect(await recording.ended).toEqual({ durationMs: 2000, stoppedBy: reason });
  });

  it('holds nothing after a start that is refused', async () => {
    audio.inCall = true;
    await expect(record()).rejects.toThrow();
    expect(stillHeld()).toBe(0);
  });

  it.each([32, 33])(
    'asks to notify along with the microphone, never at the record button (API %d)',
    async (version) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
      const recording = await record();
      expect(system.permissionsAsked).toEqual([]);
      recording.stop();
      await recording.ended;

      sensor.permissions.microphone = 'not-determined';
      expect(await createPermissions().request('microphone')).toBe('granted');
      expect(system.permissionsAsked).toEqual(
        isIos || version < 33 ? [] : ['android.permission.POST_NOTIFICATIONS'],
      );
    },
  );

  if (!isIos) {
    it('goes on through a notification, an alarm and a player, and stops for a call', async () => {
      const recording = await record();
      for (const kind of ['_TRANSIENT_CAN_DUCK', '_TRANSIENT', ''])
        loseAudioFocus(`AUDIOFOCUS_LOSS${kind}`);
      expect(audio.recordingAt).not.toBeNull();
      audio.inCall = true;
      loseAudioFocus('AUDIOFOCUS_LOSS_TRANSIENT');
      expect(await recording.ended).toMatchObject({ stoppedBy: 'call' });
    });
  }
});

describe('the player', () => {
  function showPlayer() {
    const ref = createRef<PlayerHandle>();
    const handlers = {
      onLoad: jest.fn(),
      onProgress: jest.fn(),
      onEnd: jest.fn(),
      onError: jest.fn(),
    };
    render(<Player ref={ref} uri="file:///a%20b/1.aac" type="audio" playing {...handlers} />);
    return { ref, ...handlers };
  }
  const nativePlayers = () => screen.UNSAFE_root.findAll(({ type }) => String(type) === 'RCTVideo');
  const tell = (event: string, nativeEvent: object) =>
    fireEvent(nativePlayers()[0]!, event, { nativeEvent });

  it('speaks in milliseconds, and gives no length where the file has none', () => {
    const player = showPlayer();
    for (const duration of [12.5, -9.2e15, NaN]) tell('videoLoad', { duration });
    tell('videoProgress', { currentTime: 1.25 });
    tell('videoEnd', {});
    tell('videoError', { error: { errorCode: '22004' } });
    player.ref.current?.seek(4500);
    expect(player.onLoad.mock.calls.flat()).toEqual([12_500, null, null]);
    expect(player.onProgress).toHaveBeenCalledWith(1250);
    expect(player.onEnd).toHaveBeenCalledTimes(1);
    expect(player.onError).toHaveBeenCalledWith(expect.any(Error));
    expect(audio.seeksInSeconds).toEqual([4.5]);
  });

  it('leaves the audio session and the audio focus to a running recording', () => {
    showPlayer();
    expect(nativePlayers()[0]?.props).toMatchObject({
      src: { uri: 'file:///a%20b/1.aac' },
      paused: false,
      disableAudioSessionManagement: true,
      disableFocus: true,
    });
  });

  it('takes the iOS audio session back from a recording that has ended', async () => {
    const recording = await createMicrophone().start('note.aac', jest.fn());
    recording.stop();
    await recording.ended;
    showPlayer();
    expect(audio.isSetForPlayback).toBe(isIos);
  });

  it('has an idle companion on iOS alone', () => {
    render(<AudioSessionKeeper />);
    const idle = { paused: true, muted: true, disableAudioSessionManagement: true };
    expect(nativePlayers().map(({ props }) => props)).toMatchObject(isIos ? [idle] : []);
  });
});
