import type { Live } from '@sitecairn/capture-core';
import { createStore } from 'zustand/vanilla';

interface Toast {
  message: string;
  kind: 'done' | 'problem';
}

/** The outcome of what the user has just done. A new one replaces the last. */
export interface ToastStore extends Live<Toast | null> {
  show(message: string, kind?: Toast['kind']): void;
  clear(): void;
}

export function createToastStore(): ToastStore {
  const { setState, ...toast } = createStore<Toast | null>(() => null);
  return {
    ...toast,
    show: (message, kind = 'done') => setState({ message, kind }, true),
    clear: () => setState(null, true),
  };
}
