import type { ErrorCode } from '@sitecairn/contracts';

/** An error that the caller is told about, by its code and in its own words. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: ErrorCode;
  readonly retryAt: Date | undefined;

  constructor(code: ErrorCode, message: string, details: { retryAt?: Date; cause?: unknown } = {}) {
    super(message, { cause: details.cause });
    this.code = code;
    this.retryAt = details.retryAt;
  }
}
