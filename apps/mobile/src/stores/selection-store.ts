import type { Live } from '@sitecairn/capture-core';
import { createStore } from 'zustand/vanilla';

/** The captures ticked in the Library, or `null` when the user is not selecting. */
export interface SelectionStore extends Live<ReadonlySet<string> | null> {
  begin(): void;
  /** Ticks all of them, or unticks them if all were ticked. */
  toggle(ids: readonly string[]): void;
  end(): void;
}

export function createSelectionStore(): SelectionStore {
  const { setState, ...selected } = createStore<ReadonlySet<string> | null>(() => null);
  return {
    ...selected,
    begin: () => setState(new Set(), true),
    toggle(ids) {
      const next = new Set(selected.getState());
      const change = ids.every((id) => next.has(id)) ? 'delete' : 'add';
      for (const id of ids) next[change](id);
      setState(next, true);
    },
    end: () => setState(null, true),
  };
}
