const KIB = 1024;
const GIB = KIB ** 3;

export const PART_SIZE_BYTES = 64 * KIB;
/** The largest part request. It passes an nginx left at its default. */
export const MAX_BODY_BYTES = 1024 * KIB;
export const MAX_RECEIPTS_A_CALL = 100;
export const MAX_JSON_BYTES = 64 * KIB;
export const MAX_THUMBNAIL_BYTES = 64 * KIB;
export const MAX_CAPTURE_BYTES = 16 * GIB;
export const MAX_UNDELIVERED_BYTES = 100 * GIB;
export const MAX_PROJECT_NAME_LENGTH = 200;
export const MAX_QUESTION_LENGTH = 500;
export const MAX_RELAY_WAIT_SECONDS = 55;

export const SIGN_IN_CODE_LENGTH = 6;
export const RELAY_RETENTION_DAYS = 30;

export const STORAGE_QUOTA_BYTES = 3 * GIB;
export const CREDITS_PER_MONTH = 745;
export const CREDITS_PER_WEEK = 200;
