export type InTurn = <T>(task: () => Promise<T>, key?: string) => Promise<T>;

/** Runs tasks that share a key one after another. A failed task does not stop the next. */
export function createTurns(): InTurn {
  const tails = new Map<string, Promise<void>>();
  return (task, key = '') => {
    const result = (tails.get(key) ?? Promise.resolve()).then(task);
    const leave = (): void => {
      if (tails.get(key) === tail) tails.delete(key);
    };
    const tail = result.then(leave, leave);
    tails.set(key, tail);
    return result;
  };
}

/** Never runs `task` twice at once. Calls made during a run share one further run. */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
  const inTurn = createTurns();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return task();
    }));
}
