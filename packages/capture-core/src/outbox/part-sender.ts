import { type ApiClient, TransportError } from '@sitecairn/api-client';
import { type ByteRange, subtractRanges, type Upload } from '@sitecairn/contracts';
import type { FileStore } from '../ports';
import { isProxyLimit } from './failure';
import type { Patience } from './patience';
import type { Permit, Request, RequestGate } from './request-gate';

export interface PartSending {
  api: ApiClient;
  files: FileStore;
  gate: RequestGate;
  patience: Patience;
  signal: AbortSignal;
  rank: number;
  path: string;
  call<T>(request: Request<T>): Promise<T>;
  onAcknowledged(bytes: number): void;
}

const bytesIn = (ranges: ByteRange[]): number =>
  ranges.reduce((sum, [start, end]) => sum + end - start, 0);

/** Sends what the server lacks of one upload, as many parts at once as the gate allows. */
export function sendParts(upload: Upload, sending: PartSending): Promise<void> {
  const { api, files, gate, patience, signal } = sending;
  const { id, partSizeBytes, sizeBytes } = upload;
  /** Ends this upload's open requests, however the sending ends. */
  const over = new AbortController();
  /** In flight, or broken and not yet checked with the server. */
  const claimed = new Set<ByteRange>();
  let missing = upload.missing;
  let pauses = 0;

  return new Promise((resolve, reject) => {
    function end(settle: () => void): void {
      over.abort();
      signal.removeEventListener('abort', onAbort);
      leave();
      settle();
    }
    const onAbort = (): void => end(() => reject(new TransportError('aborted')));

    /** Replies overtake each other, so a byte that any of them calls received stays received. */
    function acknowledge(reply: Upload, ...sent: ByteRange[]): void {
      const bytesBefore = bytesIn(missing);
      missing = subtractRanges(missing, [
        ...subtractRanges([[0, sizeBytes]], reply.missing),
        ...sent,
      ]);
      if (over.signal.aborted || bytesIn(missing) === bytesBefore) return;
      patience.progressed();
      sending.onAcknowledged(sizeBytes - bytesIn(missing));
      if (missing.length === 0) end(resolve);
    }

    let checking: Promise<void> | null = null;
    /** The server keeps the whole parts of a cut request. Requests that broke together share one check. */
    function checkWithServer(): Promise<void> {
      return (checking ??= sending
        .call((call) => api.getUpload(id, call))
        .then(acknowledge)
        .finally(() => (checking = null)));
    }

    async function mend(
      range: ByteRange,
      error: unknown,
      endure: (error: unknown) => Promise<void>,
    ): Promise<void> {
      const canShrink = isProxyLimit(error) && bytesIn([range]) > partSizeBytes;
      if (!canShrink) {
        pauses += 1;
        await endure(error);
        pauses -= 1;
        const checked = checkWithServer();
        // Later parts go on meanwhile, so a cut costs no round trip.
        gate.pull();
        await checked;
      }
      claimed.delete(range);
      gate.pull();
    }

    async function send(range: ByteRange, permit: Permit): Promise<void> {
      const endure = patience.expect();
      try {
        const body = await files.readBody(sending.path, ...range);
        acknowledge(
          await permit((call) => api.putParts(id, range[0] / partSizeBytes, body, call)),
          range,
        );
        claimed.delete(range);
      } catch (error) {
        if (over.signal.aborted) return;
        // Not awaited: the check needs a slot, and this request still holds one.
        mend(range, error, endure).catch((cause: unknown) => end(() => reject(cause)));
      }
    }

    const leave = gate.join({
      rank: sending.rank,
      signal: over.signal,
      next(maxBytes) {
        const [free] = pauses > 0 || signal.aborted ? [] : subtractRanges(missing, [...claimed]);
        if (!free) return null;
        const parts = Math.max(
          1,
          Math.floor(Math.min(maxBytes, upload.maxBodyBytes) / partSizeBytes),
        );
        const range: ByteRange = [free[0], Math.min(free[1], free[0] + parts * partSizeBytes)];
        claimed.add(range);
        return { bytes: bytesIn([range]), send: (permit) => send(range, permit) };
      },
    });
    signal.addEventListener('abort', onAbort);
    if (signal.aborted) onAbort();
  });
}
