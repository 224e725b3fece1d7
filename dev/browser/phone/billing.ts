import type { Billing, StorePurchase } from '@sitecairn/mobile';
import moment from 'moment';
import { clock } from '../world/clock';
import { conditions, watchConditions } from '../world/conditions';
import { isOnline } from './radio';

/** The receipt is what dev/server/billing.ts accepts. */
function sell(userId: string): StorePurchase {
  const id = crypto.randomUUID();
  const expiresAt = moment(clock.now()).add(1, 'month').toISOString();
  const receipt = JSON.stringify({ purchaseId: id, userId, expiresAt });
  const purchase: StorePurchase = { id, store: 'apple', receipt };
  conditions.setState({ purchase, pendingBuyerId: null });
  return purchase;
}

function reachStore(): void {
  if (!isOnline()) throw new Error('The store cannot be reached.');
}

/** A pending purchase is approved once purchases are set to go through again. */
async function current(): Promise<StorePurchase[]> {
  const { pendingBuyerId, purchaseOutcome, purchase } = conditions.getState();
  if (pendingBuyerId && purchaseOutcome === 'purchased') return [sell(pendingBuyerId)];
  return purchase && Date.parse(JSON.parse(purchase.receipt).expiresAt) > clock.now()
    ? [purchase]
    : [];
}

export const billing: Billing = {
  manageUrl: 'https://store.example/subscriptions',
  current,
  async getOffer() {
    reachStore();
    return conditions.getState().storeAvailable
      ? { available: true, price: '$9.99' }
      : { available: false };
  },
  async purchase(userId) {
    reachStore();
    const { purchaseOutcome: status, storeAvailable } = conditions.getState();
    if (status === 'failed' || !storeAvailable) throw new Error('The store refused the payment.');
    if (status === 'purchased') return { status, purchase: sell(userId) };
    if (status === 'pending') conditions.setState({ pendingBuyerId: userId });
    return { status };
  },
  async restore() {
    reachStore();
    return current();
  },
  watch: (onChange) => watchConditions(['purchaseOutcome'], onChange),
  // This store refunds nothing, so it need not know what was finished.
  finish: async () => {},
};
