// The suites in this folder run under vitest, under Jest and inside Chromium, so they bring their
// own two assertions.

/** `run` gets an empty store, and rejects if the store misbehaves. */
export interface BehaviourCase<Store> {
  name: string;
  run(store: Store): Promise<void>;
}

export function same(actual: unknown, expected: unknown) {
  const [got, wanted] = [actual, expected].map((value) => JSON.stringify(value));
  if (got !== wanted) throw new Error(`Expected ${wanted}, but got ${got}.`);
}

export async function rejects(work: Promise<unknown>) {
  const [{ status }] = await Promise.allSettled([work]);
  same(status, 'rejected');
}
