import type { Release } from '@sitecairn/capture-core';
import type { StoreReceipt } from '@sitecairn/contracts';

/** `price` is the store's own text for one month, in the user's currency. */
export type Offer = { available: true; price: string } | { available: false };

export interface StorePurchase extends StoreReceipt {
  /** What the store needs to finish the purchase. */
  id: string;
}

export type PurchaseOutcome =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' };

/** The app store's billing. A call rejects when the store fails or cannot be reached. */
export interface Billing {
  getOffer(): Promise<Offer>;
  /** Binds the purchase to the account, so that it can subscribe no other. */
  purchase(userId: string): Promise<PurchaseOutcome>;
  /** Syncs with the store, which may ask the user to sign in, and gives the purchases in force. */
  restore(): Promise<StorePurchase[]>;
  /** Unfinished purchases and those in force, with no question to the user. */
  current(): Promise<StorePurchase[]>;
  /** Reports renewals and late approvals, which `current` then includes. */
  watch(onChange: () => void): Release;
  /** Only for a purchase that the server has verified. */
  finish(purchase: StorePurchase): Promise<void>;
  /** The store's own page for cancelling. */
  readonly manageUrl: string;
}
