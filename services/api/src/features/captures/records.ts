import { randomUUID } from 'node:crypto';
import { type CaptureRecord, dayOf, MAX_CAPTURE_BYTES } from '@sitecairn/contracts';
import { sql } from 'drizzle-orm';
import { type Capture, captures } from '../../db/schema';
import { Refusal } from '../../refusal';
import type { Ledger } from './ledger';
import { byCaptureId } from './lookups';

/** Leaves out uploads that were cancelled or abandoned with nothing to show for them. */
export const isOnRecord = sql`(${captures.delivery} <> 'none' or ${captures.backup} <> 'none')`;

export function inGibibytes(bytes: number): string {
  return `${bytes / 1024 ** 3} GiB`;
}

/** The capture that a record describes, if the server knows it. A record that contradicts it is refused. */
export async function findByRecord(
  ledger: Ledger,
  record: CaptureRecord,
): Promise<Capture | undefined> {
  if (record.sizeBytes > MAX_CAPTURE_BYTES) {
    throw new Refusal(
      'capture_too_large',
      `sizeBytes: a capture may be at most ${inGibibytes(MAX_CAPTURE_BYTES)}.`,
    );
  }
  const known = await ledger.find(byCaptureId(record.captureId));
  if (known && (known.sha256 !== record.sha256 || known.sizeBytes !== record.sizeBytes)) {
    throw new Refusal(
      'digest_conflict',
      'This capture is already known with another digest or size.',
    );
  }
  return known;
}

/** Adds a capture that nothing claims yet. */
export function addCapture({ add, account, now }: Ledger, record: CaptureRecord): Capture {
  return add({
    ...record,
    uploadId: randomUUID(),
    backupUploadId: null,
    ownerId: account.id,
    capturedInstant: new Date(record.capturedAt),
    day: dayOf(record.capturedAt),
    delivery: 'none',
    lastError: null,
    relayKey: null,
    stagedAt: null,
    expiresAt: null,
    deliveredAt: null,
    backup: 'none',
    lastChange: 0,
    stagedChange: 0,
    contentId: randomUUID(),
    contentRevision: 0,
    missing: [[0, record.sizeBytes]],
    touchedAt: now,
    keepUntil: null,
    auditDueAt: null,
  });
}

/** Takes back the place and device if they were forgotten. A record is otherwise never rewritten. */
export function recalled(capture: Capture, record: CaptureRecord | undefined): Partial<Capture> {
  if (!record || capture.deviceModel !== null) return {};
  const { lat, lon, accuracyM, deviceModel, osVersion } = record;
  return { lat, lon, accuracyM, deviceModel, osVersion };
}
