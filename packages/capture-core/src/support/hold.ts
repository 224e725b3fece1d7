import type { Release } from '../ports';

/** A switch that acquires something when turned on, once, and releases it when turned off. */
export function holdWhile(acquire: () => Release): (on: boolean) => void {
  let release: Release | undefined;
  return (on) => {
    if (on) {
      release ??= acquire();
      return;
    }
    release?.();
    release = undefined;
  };
}
