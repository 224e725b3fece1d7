import * as z from 'zod';
import { captureRecordSchema } from './captures';
import { countSchema, daySchema, idSchema } from './fields';
import { uploadSchema } from './uploads';

export const backupReplySchema = z.object({
  state: z.enum(['stored', 'pending']),
  backupKey: z.string().nullable(),
  upload: uploadSchema.nullable(),
});
export type BackupReply = z.infer<typeof backupReplySchema>;

export const cloudFileSchema = z
  .object({
    capture: captureRecordSchema,
    version: idSchema.meta({ description: 'Pass it when deleting, to spare a newer backup.' }),
    delivered: z.boolean().meta({ description: 'A computer has confirmed its own copy.' }),
    previewUrl: z.string(),
    thumbnailUrl: z.string().nullable(),
  })
  .meta({ id: 'CloudFile' });
export type CloudFile = z.infer<typeof cloudFileSchema>;

export const cloudFilePageSchema = z.object({
  files: z.array(cloudFileSchema),
  next: z.string().nullable(),
});
export type CloudFilePage = z.infer<typeof cloudFilePageSchema>;

/** One project's backups of one day. It carries the name because the project may be removed. */
const cloudFolderSchema = z.object({
  projectId: idSchema,
  projectName: z.string(),
  day: daySchema,
  fileCount: countSchema,
  sizeBytes: countSchema,
});
export type CloudFolder = z.infer<typeof cloudFolderSchema>;

export const cloudFolderListSchema = z.object({ folders: z.array(cloudFolderSchema) });
