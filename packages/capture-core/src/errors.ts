import { ApiError, TransportError, type TransportFailure } from '@sitecairn/api-client';
import type { ErrorCode } from '@sitecairn/contracts';

type CoreErrorCode =
  | 'capture_failed'
  | 'phone_full'
  | 'already_recording'
  | 'project_not_found'
  | 'subscription_required'
  | 'only_copy'
  | 'unsaved_captures'
  | 'undelivered_captures';

/** The core refused or failed an action that the user asked for. */
export class CoreError extends Error {
  override readonly name = 'CoreError';
  readonly code: CoreErrorCode;

  constructor(code: CoreErrorCode, cause?: unknown) {
    super(code, { cause });
    this.code = code;
  }
}

export function isRemoteError(error: unknown): error is ApiError | TransportError {
  return error instanceof ApiError || error instanceof TransportError;
}

export type FailureCode = CoreErrorCode | ErrorCode | TransportFailure | 'unexpected';

/** The code that a screen turns into a sentence. */
export function failureCodeOf(error: unknown): FailureCode {
  return error instanceof CoreError || isRemoteError(error) ? error.code : 'unexpected';
}
