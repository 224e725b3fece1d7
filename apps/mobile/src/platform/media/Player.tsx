import { type ReactElement, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import NativeAudioRecorder from '../../../specs/NativeAudioRecorder';
import type { PlayerProps } from '../../services';

export function Player({
  ref,
  uri,
  type,
  playing,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: PlayerProps): ReactElement {
  const video = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  useImperativeHandle(
    ref,
    () => ({ seek: (positionMs) => video.current?.seek(positionMs / 1000) }),
    [],
  );
  useEffect(() => {
    if (playing && Platform.OS === 'ios') NativeAudioRecorder.prepareForPlayback?.();
  }, [playing]);

  return (
    <Video
      ref={video}
      source={source}
      paused={!playing}
      resizeMode="contain"
      // The audio session (iOS) and the audio focus (Android) stay with a running recording.
      disableAudioSessionManagement
      disableFocus
      // Android gives a huge negative number for a length that it does not know.
      onLoad={({ duration }) => onLoad(duration > 0 ? duration * 1000 : null)}
      onProgress={({ currentTime }) => onProgress(currentTime * 1000)}
      onEnd={onEnd}
      onError={({ error }) => onError(new Error('The file could not be played.', { cause: error }))}
      style={type === 'video' ? StyleSheet.absoluteFill : styles.unseen}
    />
  );
}

/**
 * On iOS, whatever its props say, the library changes the audio session when its first player opens
 * and deactivates it when its last one closes. Either would end a recording, so this idle player
 * is the first, and never closes. The library's native switch would not stop the deactivation.
 */
export function AudioSessionKeeper(): ReactElement | null {
  if (Platform.OS !== 'ios') return null;
  return <Video paused muted disableAudioSessionManagement style={styles.unseen} />;
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 0, height: 0 },
});
