import { describe, expect, it, jest } from '@jest/globals';
import { audio } from '@sitecairn/test/doubles/native/audio';
import { SAMPLE_PHOTO, sensor } from '@sitecairn/test/doubles/native/camera';
import { folders } from '@sitecairn/test/doubles/native/files';
import { eventually, isIos, nextTurn } from '@sitecairn/test/doubles/native/support';
import { setAppState } from '@sitecairn/test/doubles/native/system';
import { render } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ViewfinderProps } from '../../services';
import { createCamera } from '../camera/camera';
import { createViewfinder } from '../camera/Viewfinder';

function showViewfinder(initial: Partial<ViewfinderProps> = {}, camera = createCamera()) {
  const Viewfinder = createViewfinder(camera);
  const [onReady, onError] = [jest.fn(), jest.fn()];
  let props: ViewfinderProps = {
    mode: 'photo',
    active: true,
    facing: 'back',
    torch: false,
    zoom: 1,
    withSound: true,
    onReady,
    onError,
    ...initial,
  };
  const { rerender, unmount } = render(<Viewfinder {...props} />);
  return {
    ...camera.port,
    onReady,
    onError,
    unmount,
    ready: () => eventually(() => expect(onReady).toHaveBeenCalled()),
    change(changes: Partial<ViewfinderProps>) {
      onReady.mockClear();
      props = { ...props, ...changes };
      rerender(<Viewfinder {...props} />);
    },
  };
}

async function openViewfinder(initial?: Partial<ViewfinderProps>) {
  const view = showViewfinder(initial);
  await view.ready();
  return view;
}

type View = ReturnType<typeof showViewfinder>;
const DEPARTURES: [string, (view: View) => void][] = [
  ['goes inactive', (view) => view.change({ active: false })],
  ['flips', (view) => view.change({ facing: 'front' })],
  ['is removed', (view) => view.unmount()],
];

describe('the viewfinder', () => {
  it('is ready only once the camera runs, with the torch and zoom that were asked for', async () => {
    const view = await openViewfinder({ torch: true, zoom: 2 });
    expect(sensor).toMatchObject({ running: true, torch: 'on', zoom: 2 });
    const zoomRange = isIos ? { minZoom: 1, maxZoom: 10 } : { minZoom: 0.6, maxZoom: 8 };
    expect(view.onReady).toHaveBeenCalledWith({ hasTorch: true, canFlip: true, ...zoomRange });
  });

  it('is ready again after each change, and asks nothing impossible of a camera', async () => {
    const logged = jest.spyOn(console, 'error');
    const view = await openViewfinder({ torch: true, zoom: 0.1 });
    view.change({ facing: 'front' });
    await view.ready();
    expect(view.onReady).toHaveBeenCalledWith(expect.objectContaining({ hasTorch: false }));
    view.change({ active: false });
    await eventually(() => expect(sensor).toMatchObject({ running: false, onTilt: undefined }));
    view.change({ active: true, facing: 'back', zoom: 3 });
    await view.ready();
    expect(sensor).toMatchObject({ torch: 'on', zoom: 3 });
    expect([view.onError.mock.calls, logged.mock.calls]).toEqual([[], []]);
  });

  it('ends in the last of many quick changes', async () => {
    const view = showViewfinder({ withSound: false });
    for (const mode of ['video', 'photo', 'video', 'photo', 'video'] as const) {
      await Promise.resolve();
      view.change({ mode });
    }
    await view.ready();
    expect(sensor.running).toBe(true);
    expect(sensor.connection?.outputs[0]?.output.options).toMatchObject({ enableAudio: false });
  });

  it('opens again after the user has closed the app and its process has lived on', async () => {
    const camera = createCamera();
    const before = showViewfinder({}, camera);
    await before.ready();
    before.unmount();
    sensor.activityId += 1;
    const after = showViewfinder({}, camera);
    await after.ready();
    await after.takePhoto('photo.jpg');
    expect(sensor.photos).toHaveLength(1);
  });

  it('reports a camera that cannot be opened, and captures nothing with it', async () => {
    sensor.permissions.camera = 'denied';
    const view = showViewfinder({ mode: 'video' });
    await eventually(() => expect(view.onError).toHaveBeenCalled());
    expect(view.onReady).not.toHaveBeenCalled();
    await expect(view.takePhoto('photo.jpg')).rejects.toThrow('not open');
    await expect(view.video.start('video', jest.fn())).rejects.toThrow('not open');
  });
});

describe('photos', () => {
  const names = Array.from({ length: 20 }, (_, index) => `${index}.jpg`);

  it('writes an unmirrored JPEG straight to the library for each of twenty quick presses', async () => {
    const view = await openViewfinder({ facing: 'front' });
    await Promise.all(names.map(view.takePhoto));
    for (const name of names)
      expect(readFileSync(join(folders.library, name)).equals(SAMPLE_PHOTO)).toBe(true);
    expect([sensor.photos.length, sensor.heldBuffers]).toEqual([20, 0]);
    expect(sensor.connection?.outputs[0]).toMatchObject({
      mirrorMode: 'off',
      output: { options: { containerFormat: 'jpeg' } },
    });
  });

  it.each([...DEPARTURES, ['turns to video', (view: View) => view.change({ mode: 'video' })]])(
    'keeps those still on their way when the viewfinder %s',
    async (_name, depart) => {
      const view = await openViewfinder();
      const taken = Promise.all(names.map(view.takePhoto));
      depart(view);
      await taken;
      expect(readdirSync(folders.library)).toHaveLength(20);
    },
  );

  it('takes each the way that the phone was held at the press', async () => {
    const view = await openViewfinder();
    const upright = view.takePhoto('1.jpg');
    sensor.onTilt?.('left');
    await Promise.all([upright, view.takePhoto('2.jpg')]);
    expect(sensor.photos).toEqual(['up', 'left']);
  });

  it('refuses a press that comes after the camera has stopped, without asking the camera', async () => {
    const view = await openViewfinder();
    view.change({ active: false });
    await eventually(() => expect(sensor.running).toBe(false));
    await expect(view.takePhoto('late.jpg')).rejects.toThrow('not open');
    expect(sensor.crashed).toBe(false);
  });

  it('rejects a photo that cannot be written, and frees its buffer', async () => {
    const view = await openViewfinder();
    await expect(view.takePhoto('no-folder/1.jpg')).rejects.toMatchObject({ code: 'ENOENT' });
    expect(sensor.heldBuffers).toBe(0);
  });
});

describe('a video', () => {
  async function startVideo() {
    const view = await openViewfinder({ mode: 'video' });
    sensor.onTilt?.('right');
    return { view, recording: await view.video.start('video', jest.fn()) };
  }

  it('goes straight to the library in the form that survives a kill, with the screen kept on', async () => {
    const { view, recording } = await startVideo();
    expect(readFileSync(join(folders.library, 'video'), 'utf8')).toBe('first frames');
    expect(view.video.mimeType).toBe(isIos ? 'video/quicktime' : 'video/mp4');
    expect(sensor.connection?.outputs[0]?.output).toMatchObject({
      outputOrientation: 'right',
      options: { fileType: 'mov', enablePersistentRecorder: false, enableAudio: true },
    });
    expect(audio.screenKeptOn).toBe(true);

    view.change({ torch: true, zoom: 2 });
    await nextTurn();
    recording.stop();
    recording.stop();
    expect(await recording.ended).toEqual({ durationMs: 1500, stoppedBy: null });
    expect(audio.screenKeptOn).toBe(false);
  });

  it.each(DEPARTURES)(
    'is closed properly, as interrupted, when the viewfinder %s',
    async (_name, depart) => {
      const { view, recording } = await startVideo();
      depart(view);
      expect(await recording.ended).toEqual({ durationMs: 1500, stoppedBy: 'system' });
    },
  );

  const diskFull = isIos
    ? 'Error Domain=AVFoundationErrorDomain Code=-11807'
    : 'ERROR_INSUFFICIENT_STORAGE';
  it.each([
    ['system', () => undefined, undefined],
    ['backgrounded', () => setAppState('background'), undefined],
    ['call', () => sensor.interruptions.emit('audio-device-in-use-by-another-client'), 'Stopped.'],
    ['disk_full', () => undefined, diskFull],
  ])('names "%s" as the cause of a stop that nobody asked for', async (cause, happen, error) => {
    const { recording } = await startVideo();
    happen();
    sensor.endVideo?.(error);
    recording.stop();
    expect(await recording.ended).toMatchObject({ stoppedBy: cause });
    expect(audio.screenKeptOn).toBe(false);
  });

  it('ends, and does not hang, when the camera is taken away before the first frame', async () => {
    sensor.givesFrames = false;
    const starting = startVideo();
    await eventually(() => sensor.endVideo!());
    expect(await (await starting).recording.ended).toEqual({
      durationMs: null,
      stoppedBy: 'system',
    });
  });

  it('rejects a start that fails, and lets the screen sleep', async () => {
    sensor.givesFrames = false;
    const refused = expect(startVideo()).rejects.toThrow('ERROR_ENCODING_FAILED');
    await eventually(() => sensor.endVideo!('ERROR_ENCODING_FAILED'));
    await refused;
    expect(audio.screenKeptOn).toBe(false);
  });
});
