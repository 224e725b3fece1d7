import type { LimitFunction } from 'p-limit';

/** Items handed in while a batch waits for its turn join it, and share its outcome. */
export function inBatches<Item>(
  inTurn: LimitFunction,
  run: (items: Item[]) => Promise<void>,
  most = Infinity,
): (...items: Item[]) => Promise<void> {
  let waiting: { items: Item[]; done: Promise<void> } | null = null;
  return (...added) => {
    if (!waiting || waiting.items.length >= most) {
      const items: Item[] = [];
      const done = inTurn(() => {
        if (waiting?.items === items) waiting = null;
        return run(items);
      });
      waiting = { items, done };
    }
    waiting.items.push(...added);
    return waiting.done;
  };
}
