import type { PlayerProps } from '@sitecairn/mobile';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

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
  const element = useRef<HTMLVideoElement>(null);
  const reportRefusal = useEffectEvent((error: DOMException) => {
    // A pause or a new file aborts a start that is still under way.
    if (error.name !== 'AbortError') onError(error);
  });

  useImperativeHandle(ref, () => ({
    seek(positionMs) {
      if (element.current) element.current.currentTime = positionMs / 1000;
    },
  }));

  useEffect(() => {
    if (playing) element.current?.play().catch((error) => reportRefusal(error));
    else element.current?.pause();
  }, [playing, uri]);

  return (
    <video
      ref={element}
      src={uri}
      playsInline
      aria-hidden
      hidden={type === 'audio'}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
      onLoadedMetadata={({ currentTarget: { duration } }) =>
        onLoad(Number.isFinite(duration) ? duration * 1000 : null)
      }
      onTimeUpdate={({ currentTarget }) => onProgress(currentTarget.currentTime * 1000)}
      onEnded={() => onEnd()}
      onError={({ currentTarget }) => onError(currentTarget.error)}
    />
  );
}
