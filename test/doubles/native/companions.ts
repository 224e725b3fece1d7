// The app's own modules for the store and the watch.

import { createEvent, freshEachTest } from './support';

export const store = freshEachTest(() => ({
  prices: new Map([['monthly', '€9.99']]),
  outcome: 'purchased',
  purchases: [] as { id: string; receipt: string }[],
  finished: [] as string[],
  syncCount: 0,
  changes: createEvent(),
}));

export const NativeStoreBilling = {
  getPrice: async (productId: string) => store.prices.get(productId) ?? null,
  async purchase(productId: string, accountId: string) {
    if (store.outcome !== 'purchased') return { status: store.outcome };
    const purchase = {
      id: `${store.purchases.length + 1}`,
      receipt: `${productId} for ${accountId}`,
    };
    store.purchases.push(purchase);
    return { status: 'purchased', purchase };
  },
  getPurchases: async () => store.purchases,
  async restore() {
    store.syncCount += 1;
    return store.purchases;
  },
  finish: async (id: string) => void store.finished.push(id),
  onPurchasesChanged: (listener: () => void) => store.changes.subscribe(listener),
};

export const watch = freshEachTest(() => ({
  status: 'not_paired',
  told: [] as string[][],
  changes: createEvent(),
}));

export const NativeWatchLink = {
  getStatus: async () => watch.status,
  acknowledge: async (id: string, sha256: string) => void watch.told.push(['received', id, sha256]),
  requestAgain: async (id: string) => void watch.told.push(['again', id]),
  onChange: (listener: () => void) => watch.changes.subscribe(listener),
};
