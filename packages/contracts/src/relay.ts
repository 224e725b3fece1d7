import * as z from 'zod';
import { captureRecordSchema } from './captures';
import { instantSchema, sha256Schema } from './fields';
import { MAX_RECEIPTS_A_CALL } from './limits';

export const relayItemSchema = z
  .object({
    key: z.string().min(1),
    capture: captureRecordSchema,
    createdAt: instantSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: 'RelayItem' });
export type RelayItem = z.infer<typeof relayItemSchema>;

export const relayPageSchema = z.object({
  items: z.array(relayItemSchema),
  next: z.string().nullable().meta({ description: 'Pass as `after` for the next page.' }),
});
export type RelayPage = z.infer<typeof relayPageSchema>;

export const deliveryReceiptSchema = z.object({ sha256: sha256Schema });

export const receiptListSchema = z.object({
  receipts: z.array(deliveryReceiptSchema.extend({ key: z.string() })).max(MAX_RECEIPTS_A_CALL),
});
export type KeyedReceipt = z.infer<typeof receiptListSchema>['receipts'][number];
