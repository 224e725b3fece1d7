import { ApiError, TransportError } from '@sitecairn/api-client';
import type { StoreReceipt, User } from '@sitecairn/contracts';
import type { Billing, PurchaseOutcome, StorePurchase } from '../../apps/mobile/src/services';
import { createLive } from '../../packages/capture-core/src/support/live';

export const PURCHASE: StorePurchase = { id: 'first', store: 'apple', receipt: 'signed' };

/** An app store and the server that checks its receipts. `calls` has what each was asked, in order. */
export function createBillingWorld() {
  const calls: string[] = [];
  const listeners = new Set<() => void>();
  const user = createLive({ id: 'user-1', subscriptionActive: false } as User);
  const setSubscribed = (subscriptionActive: boolean) =>
    user.set({ ...user.getState(), subscriptionActive });
  const script = {
    outcome: { status: 'purchased', purchase: PURCHASE } as PurchaseOutcome | Error,
    server: 'accepts' as 'accepts' | 'refuses' | 'unreachable',
    finishes: true,
    owned: [] as StorePurchase[],
  };

  const billing: Billing = {
    manageUrl: 'https://store.example/subscriptions',
    getOffer: async () => ({ available: true, price: '$9.99' }),
    async purchase(userId) {
      calls.push(`purchase for ${userId}`);
      if (script.outcome instanceof Error) throw script.outcome;
      if (script.outcome.status === 'purchased') script.owned.push(script.outcome.purchase);
      return script.outcome;
    },
    restore: async () => script.owned,
    current: async () => script.owned,
    watch(onChange) {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
    async finish({ id }) {
      if (!script.finishes) throw new Error('The store cannot be reached.');
      calls.push(`finish ${id}`);
    },
  };

  const profile = {
    ...user,
    async verifyPurchase({ receipt }: StoreReceipt) {
      calls.push(`verify ${receipt}`);
      if (script.server === 'unreachable') throw new TransportError('unreachable');
      if (script.server === 'refuses')
        throw new ApiError({ error: 'invalid_receipt', message: 'Refused.' });
      setSubscribed(true);
    },
  };

  return {
    calls,
    script,
    billing,
    profile,
    setSubscribed,
    connection: createLive({ online: true, wifi: true }),
    foreground: createLive(true),
    /** A renewal or a late approval. */
    grant(purchase: StorePurchase) {
      script.owned = [purchase];
      listeners.forEach((notify) => notify());
    },
  };
}
