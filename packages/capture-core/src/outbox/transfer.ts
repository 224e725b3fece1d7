import type { Upload } from '@sitecairn/contracts';
import type { AccountParts } from '../account/parts';
import type { Capture } from '../captures/capture';
import { requireSameSize } from './failure';
import { sendParts } from './part-sender';
import { createPatience } from './patience';
import type { Request, RequestGate } from './request-gate';

/** A server that has restarted reads the whole file again before it answers `complete`. */
const SLOWEST_HASH_BYTES_A_MS = 20_000;

/** One job's use of the link. Its calls are repeated while the job is making progress. */
export interface Transfer {
  readonly signal: AbortSignal;
  call<T>(request: Request<T>): Promise<T>;
  sendMissing(upload: Upload, onAcknowledged?: (bytes: number) => void): Promise<void>;
  complete(upload: Upload): Promise<Upload>;
  unacknowledgedBytes(): number;
}

export function createTransfer(
  { api, clock, files }: AccountParts,
  gate: RequestGate,
  capture: Capture,
  rank: number,
  signal: AbortSignal,
): Transfer {
  const patience = createPatience(clock, signal);
  let acknowledgedBytes = capture.state === 'queued' ? capture.uploadedBytes : 0;

  async function call<T>(request: Request<T>, extraMs?: number): Promise<T> {
    for (;;) {
      const endure = patience.expect();
      try {
        return await gate.call(signal, request, extraMs);
      } catch (error) {
        await endure(error);
      }
    }
  }

  return {
    signal,
    call,
    unacknowledgedBytes: () => capture.sizeBytes - acknowledgedBytes,
    complete: ({ id, sizeBytes }) =>
      call((options) => api.completeUpload(id, options), sizeBytes / SLOWEST_HASH_BYTES_A_MS),
    async sendMissing(upload, onProgress) {
      const onAcknowledged = (bytes: number): void => {
        acknowledgedBytes = bytes;
        onProgress?.(bytes);
      };
      onAcknowledged(upload.receivedBytes);
      if (upload.missing.length === 0) return;
      await requireSameSize(files, capture);
      await sendParts(upload, {
        api,
        files,
        gate,
        patience,
        signal,
        rank,
        path: capture.localPath,
        call,
        onAcknowledged,
      });
    },
  };
}
