import { createStore, type StoreApi } from 'zustand/vanilla';

/** A value that changes: a read-only zustand store, which screens pass to `useStore`. */
export type Live<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface LiveSource<T> extends Live<T> {
  set(value: T): void;
}

export function createLive<T>(initial: T): LiveSource<T> {
  const { setState, ...readable } = createStore<T>(() => initial);
  return { ...readable, set: (value) => setState(value, true) };
}
