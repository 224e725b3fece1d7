import { ApiError, TransportError } from '@sitecairn/api-client';
import type { ErrorCode } from '@sitecairn/contracts';
import type { Capture, CaptureError } from '../captures/capture';
import { verifyFile } from '../library/actions';
import type { FileStore } from '../ports';

/** The file on this phone is no longer the one that was hashed. */
export class LocalFileError extends Error {
  override readonly name = 'LocalFileError';
  readonly code: CaptureError;

  constructor(capture: Capture, exists: boolean) {
    super('The local file is missing or has changed.');
    this.code = exists
      ? 'file_changed'
      : capture.localFile === 'deleted'
        ? 'local_deleted'
        : 'file_missing';
  }
}

export async function requireSameSize(files: FileStore, capture: Capture): Promise<void> {
  const file = await files.stat(capture.localPath);
  if (file?.sizeBytes !== capture.sizeBytes) throw new LocalFileError(capture, file !== null);
}

export async function requireIntactFile(files: FileStore, capture: Capture): Promise<void> {
  const verdict = await verifyFile(files, capture);
  if (verdict !== 'match') throw new LocalFileError(capture, verdict === 'mismatch');
}

const REFUSALS: Partial<Record<ErrorCode, CaptureError>> = {
  integrity: 'integrity',
  server_disk_full: 'server_disk_full',
  relay_full: 'relay_full',
  capture_too_large: 'too_large',
  invalid_request: 'refused',
  digest_conflict: 'refused',
  project_conflict: 'refused',
};

export function captureErrorOf(error: unknown): CaptureError {
  if (error instanceof LocalFileError) return error.code;
  if (error instanceof ApiError) return REFUSALS[error.code] ?? 'server';
  if (!(error instanceof TransportError)) return 'phone_storage';
  if (error.status !== null) return isGatewayFailure(error.status) ? 'server' : 'blocked';
  return error.code === 'timeout' ? 'stalled' : 'network';
}

/** The server's own proxy says that the API is down. */
function isGatewayFailure(status: number): boolean {
  return status >= 500 && status <= 504;
}

export function isTimeout(error: unknown): boolean {
  return error instanceof TransportError && error.code === 'timeout';
}

/** A proxy's limit on bodies, which has nothing to do with the API's own 413s. */
export function isProxyLimit(error: unknown): boolean {
  return error instanceof TransportError && error.status === 413;
}
