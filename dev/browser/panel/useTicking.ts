import { useSyncExternalStore } from 'react';

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, 250);
  return () => clearInterval(timer);
}

/** A text that changes as time passes. */
export function useTicking(read: () => string): string {
  return useSyncExternalStore(subscribe, read);
}
