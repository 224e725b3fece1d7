import { describe, expect, it, jest } from '@jest/globals';
import { store, watch } from '@sitecairn/test/doubles/native/companions';
import { isIos } from '@sitecairn/test/doubles/native/support';
import { system } from '@sitecairn/test/doubles/native/system';
import { createPlatform } from '..';
import { createBilling } from '../billing';
import { createWatchLink } from '../watch-link';

describe('billing', () => {
  const billing = createBilling();

  it("offers the store's own price, or nothing where it is not sold", async () => {
    expect(await billing.getOffer()).toEqual({ available: true, price: '€9.99' });
    store.prices.clear();
    expect(await billing.getOffer()).toEqual({ available: false });
  });

  it('binds a purchase to the account, and finishes it only when told to', async () => {
    const purchase = {
      id: '1',
      receipt: 'monthly for user-7',
      store: isIos ? 'apple' : 'google',
    } as const;
    expect(await billing.purchase('user-7')).toEqual({ status: 'purchased', purchase });
    expect([await billing.current(), store.syncCount]).toEqual([[purchase], 0]);
    expect([await billing.restore(), store.syncCount]).toEqual([[purchase], 1]);
    expect(store.finished).toEqual([]);
    await billing.finish(purchase);
    expect(store.finished).toEqual(['1']);
  });

  it.each(['pending', 'cancelled'])('reports a %s purchase', async (status) => {
    store.outcome = status;
    expect(await billing.purchase('user-7')).toEqual({ status });
  });
});

it('passes the status and the answers of the watch link', async () => {
  const link = createWatchLink();
  watch.status = 'connected';
  expect(await link.status()).toBe('connected');
  await link.acknowledge('one', 'digest');
  await link.requestAgain('other');
  expect(watch.told).toEqual([
    ['received', 'one', 'digest'],
    ['again', 'other'],
  ]);
});

it.each([
  ['store', createBilling, store],
  ['watch', createWatchLink, watch],
])('hears from the %s until released', (_name, create, source) => {
  const onChange = jest.fn();
  const release = create().watch(onChange);
  source.changes.emit();
  release();
  source.changes.emit();
  expect(onChange).toHaveBeenCalledTimes(1);
});

it("gives the screens the user's settings and the clipboard", () => {
  const { services } = createPlatform();
  expect(services).toMatchObject({
    languages: ['en-GB', 'fr-FR'],
    uses24HourClock: true,
    appVersion: '1.0.0',
  });
  services.copyText('digest');
  expect(system.clipboard).toBe('digest');
});
