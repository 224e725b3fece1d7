export function batchesOf<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

const WRITES_AT_ONCE = 16;

/** Overlaps storage work without queueing so much of it that the shutter would wait. */
export async function mapInBatches<T, R>(
  items: readonly T[],
  task: (item: T) => Promise<R>,
): Promise<R[]> {
  const results: R[] = [];
  for (const batch of batchesOf(items, WRITES_AT_ONCE)) {
    results.push(...(await Promise.all(batch.map((item) => task(item)))));
  }
  return results;
}
