import * as z from 'zod';

/** Every error that the API answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  subscription_required: 403,
  consent_required: 403,
  invalid_link: 403,
  not_found: 404,
  project_not_found: 404,
  digest_conflict: 409,
  project_conflict: 409,
  incomplete: 409,
  body_too_large: 413,
  capture_too_large: 413,
  relay_full: 413,
  storage_full: 413,
  range_not_satisfiable: 416,
  integrity: 422,
  invalid_receipt: 422,
  rate_limited: 429,
  credits_exhausted: 429,
  internal: 500,
  unavailable: 503,
  mail_unavailable: 503,
  store_unavailable: 503,
  server_disk_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z
  .object({
    error: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]]),
    message: z.string(),
    retryAt: z.iso
      .datetime()
      .optional()
      .meta({ description: 'When a rate limit lifts or credits return.' }),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorBodySchema>;
