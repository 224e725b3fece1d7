import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { captureRecordSchema, instantSchema } from '@sitecairn/contracts';
import * as z from 'zod';
import { ifPresent, writeWhole } from './disk';
import { recordPathOf, RECORDS_FOLDER } from './layout';

const deliveryRecordSchema = z.object({
  version: z.literal(1),
  capture: captureRecordSchema,
  account: z.object({ id: z.string(), email: z.string().nullable() }),
  project: z.object({ id: z.string(), name: z.string() }),
  stagedAt: instantSchema,
  receivedAt: instantSchema,
});
export type DeliveryRecord = z.infer<typeof deliveryRecordSchema>;

/** The names that `fileNameOf` gives. */
export const MEDIA_NAME = /\d{6}_[a-z]+_[0-9a-f-]{8,36}\.[a-z0-9]+/;
const RECORD_NAME = new RegExp(`^(${MEDIA_NAME.source})\\.json$`);

/** A delivered file, with all that the day's lists say about it. */
export interface Entry {
  fileName: string;
  record: DeliveryRecord;
  recordSha256: string;
}

function entryOf(fileName: string, record: DeliveryRecord, bytes: Buffer): Entry {
  return { fileName, record, recordSha256: createHash('sha256').update(bytes).digest('hex') };
}

export async function writeEntry(
  dayFolder: string,
  fileName: string,
  record: DeliveryRecord,
  draftPath: string,
): Promise<Entry> {
  const bytes = Buffer.from(`${JSON.stringify(record, null, 2)}\n`);
  await writeWhole(join(dayFolder, recordPathOf(fileName)), bytes, draftPath);
  return entryOf(fileName, record, bytes);
}

export async function readEntry(
  dayFolder: string,
  fileName: string,
): Promise<Entry | 'absent' | 'unreadable'> {
  const bytes = await ifPresent(readFile(join(dayFolder, recordPathOf(fileName))));
  if (!bytes) return 'absent';
  try {
    const record = deliveryRecordSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
    return entryOf(fileName, record, bytes);
  } catch {
    return 'unreadable';
  }
}

/** The media files that a day holds records of, earliest first. */
export async function recordedNames(dayFolder: string): Promise<string[]> {
  const names = (await ifPresent(readdir(join(dayFolder, RECORDS_FOLDER)))) ?? [];
  return names.flatMap((name) => RECORD_NAME.exec(name)?.[1] ?? []).sort();
}
