import { type ApiClient, ApiError, type CallOptions } from '@sitecairn/api-client';
import { type KeyedReceipt, MAX_RECEIPTS_A_CALL } from '@sitecairn/contracts';
import pLimit from 'p-limit';
import { inBatches } from '../batches';

/** The server commits one call's receipts while it deletes the other's files. */
const CALLS_AT_ONCE = 2;

/** Receipts that are ready together share one call. Each still gets its own answer. */
export function createReceiptSender(
  api: ApiClient,
  call: CallOptions,
): (receipt: KeyedReceipt) => Promise<void> {
  const sendAlone = ({ key, sha256 }: KeyedReceipt): Promise<void> =>
    api.confirmReceipt(key, sha256, call);
  const sentAlone = new WeakSet<KeyedReceipt>();
  const send = inBatches<KeyedReceipt>(
    pLimit(CALLS_AT_ONCE),
    (receipts) => {
      const [first, second] = receipts;
      if (!first || second) return api.confirmReceipts(receipts, call);
      sentAlone.add(first);
      return sendAlone(first);
    },
    MAX_RECEIPTS_A_CALL,
  );

  return (receipt) =>
    send(receipt).catch((error: unknown) => {
      // A shared call's refusal may be meant for another receipt.
      if (error instanceof ApiError && !sentAlone.has(receipt)) return sendAlone(receipt);
      throw error;
    });
}
