import type { Release } from '@sitecairn/capture-core';

/** Acquires for the first holder and releases after the last. A repeated release does nothing. */
export function sharedHold(acquire: () => Release): () => Release {
  const holders = new Set<Release>();
  let release: Release;
  return () => {
    const leave = (): void => {
      if (holders.delete(leave) && holders.size === 0) release();
    };
    if (holders.size === 0) release = acquire();
    holders.add(leave);
    return leave;
  };
}
