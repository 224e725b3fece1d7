import type { WatchLink } from '@sitecairn/capture-core';
import NativeWatchLink from '../../specs/NativeWatchLink';

export function createWatchLink(): WatchLink {
  return {
    status: () => NativeWatchLink.getStatus(),
    watch(onChange) {
      const subscription = NativeWatchLink.onChange(onChange);
      return () => subscription.remove();
    },
    acknowledge: (captureId, sha256) => NativeWatchLink.acknowledge(captureId, sha256),
    requestAgain: (captureId) => NativeWatchLink.requestAgain(captureId),
  };
}
