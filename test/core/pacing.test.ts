import { setMaxListeners } from 'node:events';
import { TransportError } from '@sitecairn/api-client';
import { PART_SIZE_BYTES } from '@sitecairn/contracts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createNodeClock } from '../harness/node-clock';
import { createLinkModel } from '../../packages/capture-core/src/outbox/link-model';
import { createRequestGate } from '../../packages/capture-core/src/outbox/request-gate';

const SLOTS = 16;
const TICK_MS = 10;

setMaxListeners(SLOTS);
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Sends for a simulated minute over a link that open requests share equally. Gives the share put to use. */
async function useOfLink(megabits: number, roundTripMs: number, cutEveryMs = Infinity) {
  const clock = createNodeClock();
  const gate = createRequestGate(clock, createLinkModel(clock, SLOTS), SLOTS, () => {});
  const sending = new Set<{ bytes: number; sent: number; arrive(): void; cut(): void }>();
  const transmit = (bytes: number) =>
    new Promise<void>((arrive, fail) =>
      sending.add({ bytes, sent: 0, arrive, cut: () => fail(new TransportError('unreachable')) }),
    );
  gate.join({
    rank: 0,
    signal: new AbortController().signal,
    next: (bytes) => ({ bytes, send: (permit) => permit(() => transmit(bytes)).catch(() => {}) }),
  });

  const bytesATick = megabits * 125 * TICK_MS;
  let offered = 0;
  let kept = 0;
  for (let now = TICK_MS; now <= 60_000; now += TICK_MS) {
    const share = bytesATick / sending.size;
    offered += bytesATick;
    for (const request of sending) {
      const partsBefore = Math.floor(request.sent / PART_SIZE_BYTES);
      request.sent = Math.min(request.sent + share, request.bytes);
      kept += (Math.floor(request.sent / PART_SIZE_BYTES) - partsBefore) * PART_SIZE_BYTES;
      if (request.sent === request.bytes) clock.after(roundTripMs, request.arrive);
      else if (now % cutEveryMs === 0) request.cut();
      else continue;
      sending.delete(request);
    }
    await vi.advanceTimersByTimeAsync(TICK_MS);
  }
  return kept / offered;
}

test('requests do not all end together and leave a fast link idle', async () => {
  expect(await useOfLink(100, 150)).toBeGreaterThan(0.95);
});

test.for([
  [0.5, 400, 4000],
  [0.2, 400, 5000],
  [2, 100, 800],
])(
  'at %d Mbit/s and %i ms, cut every %i ms, whole parts keep arriving',
  async ([megabits, roundTripMs, cutEveryMs]) => {
    expect(await useOfLink(megabits, roundTripMs, cutEveryMs)).toBeGreaterThan(0.3);
  },
);
