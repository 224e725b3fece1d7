import { isDatabaseOutage } from './database';

const MOST_A_COMMIT = 32;

interface Waiting<Work> {
  work: Work;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Runs one transaction at a time for each key. Work that arrives meanwhile shares the next, with its
 * lock and its flush, so a busy key takes one connection and gets faster as it gets busier. If one
 * of them fails, all are undone and each runs again alone.
 */
export function shareCommits<Work>(
  commit: (key: string, works: Work[]) => Promise<unknown[]>,
): (key: string, work: Work) => Promise<unknown> {
  const queues = new Map<string, Waiting<Work>[]>();

  async function settle(key: string, batch: Waiting<Work>[]): Promise<void> {
    try {
      const works = batch.map(({ work }) => work);
      const results = await commit(key, works);
      batch.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      if (isDatabaseOutage(error)) throw error;
      if (batch.length === 1) batch[0]?.reject(error);
      else for (const waiting of batch) await settle(key, [waiting]);
    }
  }

  async function drain(key: string, queue: Waiting<Work>[]): Promise<void> {
    queues.set(key, queue);
    while (queue.length > 0) {
      const batch = queue.splice(0, MOST_A_COMMIT);
      await settle(key, batch).catch((outage: unknown) => {
        for (const { reject } of batch) reject(outage);
      });
    }
    queues.delete(key);
  }

  return (key, work) =>
    new Promise((resolve, reject) => {
      const queue = queues.get(key);
      if (queue) queue.push({ work, resolve, reject });
      else void drain(key, [{ work, resolve, reject }]);
    });
}
