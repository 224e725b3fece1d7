import * as z from 'zod';
import {
  captureSourceSchema,
  captureTypeSchema,
  serverFailureSchema,
  serverStateSchema,
} from './enums';
import {
  countSchema,
  idSchema,
  instantSchema,
  localTimeSchema,
  sha256Schema,
  textSchema,
} from './fields';
import { extensionFor } from './media-types';

export const captureRecordSchema = z
  .object({
    captureId: idSchema,
    projectId: idSchema,
    sizeBytes: z.int().positive(),
    sha256: sha256Schema,
    type: captureTypeSchema,
    mimeType: z.string().regex(/^[\w.+-]{1,60}\/[\w.+-]{1,60}$/, 'must look like image/jpeg'),
    capturedAt: localTimeSchema,
    lat: z.number().min(-90).max(90).nullable().default(null),
    lon: z.number().min(-180).max(180).nullable().default(null),
    accuracyM: z.number().nonnegative().nullable().default(null),
    deviceModel: textSchema(200),
    osVersion: textSchema(200),
    source: captureSourceSchema,
    durationMs: countSchema.nullable().default(null),
    interrupted: z.boolean(),
    interruptReason: textSchema(200).nullable().default(null),
  })
  .meta({ id: 'CaptureRecord' });
export type CaptureRecord = z.infer<typeof captureRecordSchema>;

export const captureStatusSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    state: serverStateSchema,
    lastError: serverFailureSchema.nullable(),
    expiresAt: instantSchema.nullable(),
    deliveredAt: instantSchema.nullable(),
    backupKey: z.string().nullable(),
    backupReserved: z.boolean().meta({ description: 'Space is held for an unfinished backup.' }),
    backupDeleted: z.boolean().meta({ description: 'Its owner deleted the backup.' }),
  })
  .meta({ id: 'CaptureStatus' });
export type CaptureStatus = z.infer<typeof captureStatusSchema>;

export const statusPageSchema = z.object({
  captures: z.array(captureStatusSchema),
  cursor: z.string(),
  more: z.boolean(),
});
export type StatusPage = z.infer<typeof statusPageSchema>;

/** The calendar day where the capture was made, whatever zone the reader is in. */
export function dayOf(capturedAt: string): string {
  return capturedAt.slice(0, 10);
}

/** `093512_photo_7f3a9c21.jpg`: local time, type and the start of the id. */
export function fileNameOf(
  record: Pick<CaptureRecord, 'captureId' | 'capturedAt' | 'type' | 'mimeType'>,
  idLength = 8,
): string {
  const time = record.capturedAt.slice(11, 19).replace(/:/g, '');
  return `${time}_${record.type}_${record.captureId.slice(0, idLength)}.${extensionFor(record.mimeType)}`;
}
