import type { AppStore } from '@sitecairn/contracts';
import { Refusal } from '../../refusal';

/** A paid subscription to this app, as its store vouches for it. */
interface Purchase {
  /** The same through every renewal. */
  purchaseId: string;
  /** The account that the app named when it was bought. */
  accountId: string;
  expiresAt: Date;
  /** Set where the same receipt, verified again later, shows renewals and refunds. */
  watchable?: boolean;
  /** Tells the store that the purchase was honoured, where it needs telling. */
  acknowledge?(): Promise<void>;
}

/** Rejects with `invalidReceipt` unless the store stands behind the receipt. */
export type ReceiptVerifier = (receipt: string, now: Date) => Promise<Purchase>;
export type ReceiptVerifiers = Partial<Record<AppStore, ReceiptVerifier>>;

export function invalidReceipt(reason: string): Refusal {
  return new Refusal('invalid_receipt', `This receipt cannot be used: ${reason}.`);
}

/** The store knows the purchase, and says that it is not paid for now. */
export class NotPaidFor extends Refusal {
  constructor() {
    const { code, message } = invalidReceipt('the subscription is not active');
    super(code, message);
  }
}
