import { ApiError, TransportError } from '@sitecairn/api-client';

type ProblemCode =
  | 'bad_input'
  | 'connection'
  | 'server'
  | 'integrity'
  | 'folder_missing'
  | 'folder_busy'
  | 'index_locked'
  | 'disk_full'
  | 'disk';

/** Something that went wrong, in a sentence that says what to do about it. */
export class Problem extends Error {
  override readonly name = 'Problem';
  readonly code: ProblemCode;

  constructor(code: ProblemCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

export function diskFull(): Problem {
  return new Problem('disk_full', 'The drive is full. Free some space on it.');
}

export function problemOf(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof ApiError) return new Problem('server', error.message);
  if (error instanceof TransportError) {
    const advice =
      error.code === 'foreign_reply'
        ? 'Check its address, and whether this network has a login page.'
        : 'Check your connection.';
    return new Problem('connection', `${error.message} ${advice}`);
  }
  if (hasCode(error, 'ENOSPC', 'EDQUOT')) return diskFull();
  if (hasCode(error, 'EFBIG')) {
    return new Problem('disk', 'The drive cannot hold a file this large. FAT32 stops at 4 GB.');
  }
  return new Problem('disk', error instanceof Error ? error.message : String(error));
}
