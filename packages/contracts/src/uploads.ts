import * as z from 'zod';
import { uploadStateSchema } from './enums';
import { countSchema, idSchema, instantSchema } from './fields';

/** Half-open: `[start, end]` holds the bytes from `start` up to, and without, `end`. */
const byteRangeSchema = z.tuple([countSchema, countSchema]);
export type ByteRange = z.infer<typeof byteRangeSchema>;

export const uploadSchema = z
  .object({
    id: idSchema,
    state: uploadStateSchema,
    sizeBytes: countSchema,
    receivedBytes: countSchema,
    missing: z.array(byteRangeSchema),
    partSizeBytes: z.int().positive(),
    maxBodyBytes: z.int().positive(),
    relayKey: z.string().nullable(),
    expiresAt: instantSchema.nullable(),
    deliveredAt: instantSchema.nullable(),
    backupKey: z.string().nullable().meta({ description: 'Set once a backup is stored.' }),
  })
  .meta({ id: 'Upload' });
export type Upload = z.infer<typeof uploadSchema>;

/** The parts of `ranges` that no range in `taken` covers. `ranges` is sorted and does not overlap. */
export function subtractRanges(
  ranges: readonly ByteRange[],
  taken: readonly ByteRange[],
): ByteRange[] {
  const cuts = [...taken].sort((a, b) => a[0] - b[0]);
  const left: ByteRange[] = [];
  for (const [start, end] of ranges) {
    let from = start;
    for (const [cutStart, cutEnd] of cuts) {
      if (cutStart >= end) break;
      if (cutStart > from) left.push([from, cutStart]);
      from = Math.max(from, cutEnd);
    }
    if (from < end) left.push([from, end]);
  }
  return left;
}
