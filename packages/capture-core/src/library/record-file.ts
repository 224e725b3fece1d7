import * as z from 'zod';
import {
  type Capture,
  type CaptureOrigin,
  captureEndSchema,
  captureOriginSchema,
  captureSchema,
} from '../captures/capture';
import { recordPathOf } from '../captures/paths';
import type { FileStore } from '../ports';
import { decodeStored, encodeStored } from '../support/stored-format';

// A record file only ever grows, a line at a time. A kill can tear the last line, never an earlier
// one, and a later line overrides an earlier one.

const recordFileSchema = z
  .object({ origin: captureOriginSchema, end: captureEndSchema, capture: captureSchema })
  .partial();
export type RecordFile = z.infer<typeof recordFileSchema>;

export function appendRecord(files: FileStore, of: CaptureOrigin, line: RecordFile): Promise<void> {
  // The leading break keeps this line apart from a torn one.
  return files.appendText(recordPathOf(of), `\n${encodeStored(line)}`);
}

export async function readRecordFile(files: FileStore, path: string): Promise<RecordFile> {
  const lines = (await files.readText(path)).split('\n');
  return lines.reduce<RecordFile>(
    (record, line) => ({ ...record, ...decodeStored(recordFileSchema, line) }),
    {},
  );
}

/** What a rebuilt index must not get wrong, even with no connection. */
const MILESTONES: ((capture: Capture) => unknown)[] = [
  (capture) => capture.projectId,
  (capture) => capture.uploadAttempts > 0,
  (capture) => capture.state === 'delivered',
  (capture) => capture.lastError === 'expired',
  (capture) => capture.localFile === 'deleted',
  (capture) => capture.backupState === 'declined',
];

export function passesMilestone(before: Capture, after: Capture): boolean {
  return MILESTONES.some((read) => read(before) !== read(after));
}
