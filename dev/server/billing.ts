import { invalidReceipt, type ReceiptVerifier, type ReceiptVerifiers } from '@sitecairn/api';
import * as z from 'zod';

const receiptSchema = z.object({
  purchaseId: z.string().regex(/^[\w.:-]{1,200}$/),
  userId: z.string(),
  expiresAt: z.iso.datetime(),
});

const verify: ReceiptVerifier = async (receipt) => {
  try {
    const { purchaseId, userId, expiresAt } = receiptSchema.parse(JSON.parse(receipt));
    return { purchaseId, accountId: userId, expiresAt: new Date(expiresAt) };
  } catch {
    throw invalidReceipt('it is not from the billing stand-in');
  }
};

/** Takes `JSON.stringify({ purchaseId, userId, expiresAt })` as a receipt from either store. */
export const standInReceiptVerifiers: ReceiptVerifiers = { apple: verify, google: verify };
