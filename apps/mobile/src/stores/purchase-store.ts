import {
  type Account,
  type Core,
  failureCodeOf,
  type Live,
  type Release,
} from '@sitecairn/capture-core';
import { createStore } from 'zustand/vanilla';
import type { Billing, StorePurchase } from '../services';

export type PurchaseResult =
  | 'subscribed'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'restore_failed'
  | 'nothing_to_restore'
  /** Paid for, but the server has not been able to check it yet. */
  | 'unverified'
  | 'rejected';

interface PurchaseState {
  working: 'buy' | 'restore' | null;
  result: PurchaseResult | null;
}

export interface PurchaseStore extends Live<PurchaseState> {
  buy(): Promise<void>;
  restore(): Promise<void>;
  /** Drops a result that the user has read, unless the purchase is still under way. */
  acknowledge(): void;
  /** Sends unverified and renewed purchases: now, when the store reports one, and until it works. */
  follow(): Release;
}

const BEST_FIRST = ['subscribed', 'unverified', 'rejected'] as const;

export function createPurchaseStore(
  billing: Billing,
  profile: Pick<Account['profile'], 'getState' | 'subscribe' | 'verifyPurchase'>,
  { connection, foreground }: Pick<Core, 'connection' | 'foreground'>,
): PurchaseStore {
  const { setState, ...state } = createStore<PurchaseState>(() => ({
    working: null,
    result: null,
  }));
  let serverIsBehind = true;
  let turn = Promise.resolve();

  function isUnderWay(): boolean {
    const { result } = state.getState();
    return result === 'pending' || result === 'unverified';
  }

  async function redeem(purchase: StorePurchase): Promise<PurchaseResult> {
    try {
      await profile.verifyPurchase(purchase);
    } catch (error) {
      if (failureCodeOf(error) === 'invalid_receipt') return 'rejected';
      serverIsBehind = true;
      return 'unverified';
    }
    // The store keeps offering a purchase that is not finished, so the next round finishes it.
    await billing.finish(purchase).catch(() => (serverIsBehind = true));
    return profile.getState().subscriptionActive ? 'subscribed' : 'rejected';
  }

  async function redeemAll(purchases: StorePurchase[]): Promise<PurchaseResult> {
    const results: PurchaseResult[] = [];
    for (const purchase of purchases) results.push(await redeem(purchase));
    return BEST_FIRST.find((result) => results.includes(result)) ?? 'nothing_to_restore';
  }

  async function work(
    working: 'buy' | 'restore',
    run: () => Promise<PurchaseResult>,
    onFailure: PurchaseResult,
  ): Promise<void> {
    if (state.getState().working) return;
    setState({ working, result: null });
    setState({ working: null, result: await run().catch(() => onFailure) });
  }

  async function sendCurrent(): Promise<void> {
    if (!serverIsBehind || !connection.getState().online) return;
    serverIsBehind = false;
    const result = await redeemAll(await billing.current());
    if (isUnderWay() && result === 'subscribed') setState({ result });
  }

  function catchUp(): void {
    turn = turn.then(sendCurrent).catch(() => void (serverIsBehind = true));
  }

  function resend(): void {
    serverIsBehind = true;
    catchUp();
  }

  return {
    ...state,
    buy: () =>
      work(
        'buy',
        async () => {
          const outcome = await billing.purchase(profile.getState().id);
          return outcome.status === 'purchased' ? redeem(outcome.purchase) : outcome.status;
        },
        'failed',
      ),
    restore: () =>
      work('restore', async () => redeemAll(await billing.restore()), 'restore_failed'),
    acknowledge() {
      if (!isUnderWay()) setState({ result: null });
    },
    follow() {
      const releases = [
        connection.subscribe(catchUp),
        // The server hears of an Apple renewal only from a phone, and the store may not report it.
        foreground.subscribe((onScreen) =>
          onScreen && !profile.getState().subscriptionActive ? resend() : catchUp(),
        ),
        profile.subscribe((user, before) => {
          if (before.subscriptionActive && !user.subscriptionActive) resend();
        }),
        billing.watch(resend),
      ];
      catchUp();
      return () => releases.forEach((release) => release());
    },
  };
}
