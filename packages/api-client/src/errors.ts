import type { ErrorBody, ErrorCode } from '@sitecairn/contracts';

/** The API itself refused the call. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly retryAt: string | null;

  constructor(body: ErrorBody) {
    super(body.message);
    this.code = body.error;
    this.retryAt = body.retryAt ?? null;
  }
}

/** `foreign_reply` is an answer from something else, such as a proxy or a Wi-Fi login page. */
export type TransportFailure = 'unreachable' | 'timeout' | 'aborted' | 'foreign_reply';

const MESSAGES: Record<TransportFailure, string> = {
  unreachable: 'The server could not be reached.',
  timeout: 'The server did not answer in time.',
  aborted: 'The request was cancelled.',
  foreign_reply: 'Something other than the Sitecairn server answered.',
};

/** No answer came from the API, so the call may or may not have taken effect. */
export class TransportError extends Error {
  override readonly name = 'TransportError';
  readonly code: TransportFailure;
  /** The HTTP status of a foreign reply. */
  readonly status: number | null;

  constructor(code: TransportFailure, status: number | null = null) {
    super(MESSAGES[code]);
    this.code = code;
    this.status = status;
  }
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
