import * as z from 'zod';

export const captureTypeSchema = z.enum(['photo', 'video', 'audio']);
export type CaptureType = z.infer<typeof captureTypeSchema>;

export const captureSourceSchema = z.enum(['phone', 'watch']);
export type CaptureSource = z.infer<typeof captureSourceSchema>;

export const captureStateSchema = z.enum([
  'queued',
  'uploading',
  'staged',
  'delivered',
  'failed',
  'held',
]);
export type CaptureState = z.infer<typeof captureStateSchema>;

export const uploadStateSchema = captureStateSchema.extract(['uploading', 'staged', 'delivered']);
export type UploadState = z.infer<typeof uploadStateSchema>;

/** The states that the server can know of. Queued and held exist on the phone alone. */
export const serverStateSchema = captureStateSchema.exclude(['queued', 'held']);
export type ServerState = z.infer<typeof serverStateSchema>;

/** Why the server cannot deliver a capture that it once accepted. */
export const serverFailureSchema = z.enum(['expired', 'integrity', 'vanished', 'project_removed']);
export type ServerFailure = z.infer<typeof serverFailureSchema>;

export const appStoreSchema = z.enum(['apple', 'google']);
export type AppStore = z.infer<typeof appStoreSchema>;
