import { type CallOptions, TransportError } from '@sitecairn/api-client';
import type { Clock, Release } from '../ports';
import type { LinkModel } from './link-model';

/**
 * The gap after a part, in multiples of the link's pace. Requests that leave together share the link
 * and end together, and it then idles for a round trip. Beyond the window they leave slower than
 * they end.
 */
const GAP_WITHIN_WINDOW = 0.7;
const GAP_BEYOND_WINDOW = 1.5;
const SHORTEST_TIMER_MS = 5;

export type Request<T> = (call: CallOptions) => Promise<T>;

/** Runs a request under its deadline. It is for one request, made at once. */
export type Permit = <T>(request: Request<T>) => Promise<T>;

/** An upload with parts to send. The gate pulls from it, so each part is sized as it leaves. */
interface PartSource {
  /** Lower ranks are served first, and equal ones in the order that they joined. */
  rank: number;
  signal: AbortSignal;
  /** The next request of at most `maxBytes`, or `null` if there is none for now. */
  next(maxBytes: number): { bytes: number; send(permit: Permit): Promise<void> } | null;
}

/** Shares the link between uploads, within one bound on requests and one on bytes. */
export interface RequestGate {
  /** A small call. It goes ahead of every waiting part. */
  call<T>(signal: AbortSignal, request: Request<T>, extraMs?: number): Promise<T>;
  join(source: PartSource): Release;
  /** Asks the sources again, after one of them has gained something to send. */
  pull(): void;
}

export function createRequestGate(
  clock: Clock,
  link: LinkModel,
  slots: number,
  onRequestEnd: () => void,
): RequestGate {
  const waitingCalls: (() => Promise<void>)[] = [];
  let members: { source: PartSource; openRequests: number }[] = [];
  let openRequests = 0;
  let openBytes = 0;
  let lastPart = { leftAt: 0, bytes: 0 };
  let cancelGap: Release | undefined;

  function permitFor(signal: AbortSignal, bytes: number, extraMs = 0): Permit {
    return (request) =>
      link.observe(bytes, async () => {
        const controller = new AbortController();
        const abort = (): void => controller.abort();
        const cancelDeadline = clock.after(link.deadlineMs(openBytes) + extraMs, abort);
        signal.addEventListener('abort', abort);
        if (signal.aborted) abort();
        try {
          return await request({ signal: controller.signal, timeout: 0 });
        } catch (error) {
          throw controller.signal.aborted && !signal.aborted
            ? new TransportError('timeout')
            : error;
        } finally {
          cancelDeadline();
          signal.removeEventListener('abort', abort);
        }
      });
  }

  function occupy(bytes: number, work: () => Promise<void>): void {
    openRequests += 1;
    openBytes += bytes;
    void work().finally(() => {
      openRequests -= 1;
      openBytes -= bytes;
      pull();
      onRequestEnd();
    });
  }

  function waitsForGap(gap: number): boolean {
    cancelGap?.();
    const waitMs = lastPart.leftAt + gap * link.paceMs(lastPart.bytes) - clock.uptime();
    const waits = openBytes > 0 && waitMs >= SHORTEST_TIMER_MS;
    cancelGap = waits ? clock.after(waitMs, pull) : undefined;
    return waits;
  }

  function startPart(): boolean {
    const maxBytes = link.requestBytes();
    const hasRoom = openBytes + maxBytes <= link.windowBytes();
    if (waitsForGap(hasRoom ? GAP_WITHIN_WINDOW : GAP_BEYOND_WINDOW)) return false;
    // No upload may take every slot, and each may have one request beyond the window. So one that
    // has stalled cannot hold up the others.
    const allowedEach = hasRoom ? Math.max(1, slots - 1) : Number(!link.isCrawling());
    for (const member of members) {
      const part = member.openRequests < allowedEach ? member.source.next(maxBytes) : null;
      if (!part) continue;
      member.openRequests += 1;
      lastPart = { leftAt: clock.uptime(), bytes: part.bytes };
      occupy(part.bytes, () =>
        part
          .send(permitFor(member.source.signal, part.bytes))
          .finally(() => (member.openRequests -= 1)),
      );
      return true;
    }
    return false;
  }

  function pull(): void {
    while (openRequests < slots) {
      const call = waitingCalls.shift();
      if (call) occupy(0, call);
      else if (!startPart()) return;
    }
  }

  return {
    pull,
    call: (signal, request, extraMs) =>
      new Promise((resolve, reject) => {
        waitingCalls.push(() => permitFor(signal, 0, extraMs)(request).then(resolve, reject));
        pull();
      }),
    join(source) {
      const behind = members.findIndex((member) => member.source.rank > source.rank);
      members.splice(behind < 0 ? members.length : behind, 0, { source, openRequests: 0 });
      pull();
      return () => void (members = members.filter((member) => member.source !== source));
    },
  };
}
