import { type ApiClient, type CallOptions, isRefusal } from '@sitecairn/api-client';
import { type KeyedReceipt, MAX_RECEIPTS_A_CALL } from '@sitecairn/contracts';
import pLimit from 'p-limit';
import { inBatches } from '../batches';

/** The server commits one call's receipts while it deletes the other's files. */
const CALLS_AT_ONCE = 2;

export interface Receipts {
  /** Receipts that are ready together share one call. Each still gets its own answer. */
  confirm(receipt: KeyedReceipt): Promise<void>;
  /** The server refuses this digest and checks its own copy. If that is bad, the phone resends. */
  reportMismatch(receipt: KeyedReceipt): Promise<void>;
}

export function createReceipts(api: ApiClient, call: CallOptions): Receipts {
  const inTurn = pLimit(CALLS_AT_ONCE);
  const sendAlone = ({ key, sha256 }: KeyedReceipt): Promise<void> =>
    api.confirmReceipt(key, sha256, call);
  const send = inBatches<KeyedReceipt>(
    inTurn,
    (receipts) => {
      const [first, second] = receipts;
      return first && !second ? sendAlone(first) : api.confirmReceipts(receipts, call);
    },
    MAX_RECEIPTS_A_CALL,
  );

  return {
    confirm: (receipt) =>
      send(receipt).catch((error: unknown) => {
        if (!isRefusal(error, 'not_found')) throw error;
        // That may have been meant for another receipt.
        return inTurn(sendAlone, receipt);
      }),
    // Out of turn, because checking a long video would hold up good receipts.
    reportMismatch: (receipt) =>
      sendAlone(receipt).catch((error: unknown) => {
        if (!isRefusal(error, 'integrity')) throw error;
      }),
  };
}
