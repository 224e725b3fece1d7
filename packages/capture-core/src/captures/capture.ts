import {
  type CaptureRecord,
  captureSourceSchema,
  captureStateSchema,
  captureTypeSchema,
} from '@sitecairn/contracts';
import * as z from 'zod';

/** Exists on the phone alone. It is no UUID, so the server could not accept it even by mistake. */
export const TEMPORARY_PROJECT_ID = 'temporary';

const interruptReasonSchema = z.enum([
  'call',
  'backgrounded',
  'disk_full',
  'system',
  'size_limit',
  'signed_out',
  // The app ended mid-capture, and recovery kept the file up to its last whole frame or fragment.
  'finalised_after_exit',
  // The same, for a file whose format recovery could not vouch for, and so left untouched.
  'unfinished_after_exit',
  // Its time is the file's own, and its project and place are unknown.
  'found_without_record',
]);
export type InterruptReason = z.infer<typeof interruptReasonSchema>;

/** Causes that can pass, so the upload is tried again by itself. */
export const PASSING_ERRORS = [
  'network',
  'stalled',
  // A proxy or a Wi-Fi login page answered in the server's place.
  'blocked',
  'server',
  'server_disk_full',
  'relay_full',
  'phone_storage',
  'integrity',
  'vanished',
] as const;

const captureErrorSchema = z.enum([
  ...PASSING_ERRORS,
  'expired',
  'file_changed',
  'file_missing',
  'too_large',
  'refused',
  'local_deleted',
  'project_removed',
]);
export type CaptureError = z.infer<typeof captureErrorSchema>;

/** `declined` follows the user's deletion of a backup, and keeps it from coming back by itself. */
const backupStateSchema = z.enum(['none', 'pending', 'stored', 'storage_full', 'declined']);
export type BackupState = z.infer<typeof backupStateSchema>;

const historyEntrySchema = z.object({
  state: captureStateSchema,
  at: z.string(),
  error: captureErrorSchema.optional(),
  /** Set when the capture moved to another project here. Temporary's name is empty. */
  refiledTo: z.string().optional(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** What is fixed at the moment when a capture starts. */
export const captureOriginSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  /** The last real project's name, for when that project is no longer listed. */
  projectName: z.string(),
  type: captureTypeSchema,
  mimeType: z.string(),
  localPath: z.string(),
  capturedAt: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  accuracyM: z.number().nullable(),
  deviceModel: z.string(),
  osVersion: z.string(),
  source: captureSourceSchema,
});
export type CaptureOrigin = z.infer<typeof captureOriginSchema>;

export const captureEndSchema = z.object({
  durationMs: z.number().nullable(),
  interruptReason: interruptReasonSchema.nullable(),
});
export type CaptureEnd = z.infer<typeof captureEndSchema>;

export const captureSchema = z.object({
  ...captureOriginSchema.shape,
  ...captureEndSchema.shape,
  sizeBytes: z.number(),
  sha256: z.string().length(64),
  interrupted: z.boolean(),

  state: captureStateSchema,
  history: z.array(historyEntrySchema),
  uploadAttempts: z.number(),
  /** Bytes that the server has acknowledged. */
  uploadedBytes: z.number(),
  lastError: captureErrorSchema.nullable(),
  nextAttemptAt: z.string().nullable(),
  /** Failures since the last progress. */
  failureStreak: z.number(),
  integrityFailures: z.number(),
  relayKey: z.string().nullable(),
  expiresAt: z.string().nullable(),
  deliveredAt: z.string().nullable(),

  backupState: backupStateSchema,
  backupKey: z.string().nullable(),
  backupHasThumbnail: z.boolean(),
  /** The user wants a deleted backup again, and it is not stored yet. */
  backupAskedAgain: z.boolean().optional(),

  localFile: z.enum(['present', 'deleted', 'missing']),
  hasThumbnail: z.boolean(),
  /** A watch recording whose first attempt waits until the user has had the chance to refile it. */
  awaitsProjectCheck: z.boolean(),
});
export type Capture = z.infer<typeof captureSchema>;

/** Where a capture is filed. */
export type Filing = Pick<Capture, 'projectId' | 'projectName'>;

export const TEMPORARY_FILING: Filing = { projectId: TEMPORARY_PROJECT_ID, projectName: '' };

/** All that the server is told about a capture. */
export function wireRecordOf(capture: Capture): CaptureRecord {
  return {
    captureId: capture.id,
    projectId: capture.projectId,
    sizeBytes: capture.sizeBytes,
    sha256: capture.sha256,
    type: capture.type,
    mimeType: capture.mimeType,
    capturedAt: capture.capturedAt,
    lat: capture.lat,
    lon: capture.lon,
    accuracyM: capture.accuracyM,
    deviceModel: capture.deviceModel,
    osVersion: capture.osVersion,
    source: capture.source,
    durationMs: capture.durationMs,
    interrupted: capture.interrupted,
    interruptReason: capture.interruptReason,
  };
}
