import { setImmediate as settle } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createBillingWorld, PURCHASE } from '../../../../../test/doubles/store-billing';
import { createPurchaseStore } from '../purchase-store';

function setUp(script: Partial<ReturnType<typeof createBillingWorld>['script']> = {}) {
  const world = createBillingWorld();
  Object.assign(world.script, script);
  const store = createPurchaseStore(world.billing, world.profile, world);
  return { ...world, store, result: () => store.getState().result };
}

test('a purchase is bound to the user, bought once, and finished after the server verifies it', async () => {
  const { store, calls, result } = setUp();
  await Promise.all([store.buy(), store.buy()]);
  expect(calls).toEqual(['purchase for user-1', 'verify signed', 'finish first']);
  expect(result()).toBe('subscribed');
});

test.each([
  ['cancelled', { outcome: { status: 'cancelled' } }],
  ['pending', { outcome: { status: 'pending' } }],
  ['failed', { outcome: new Error('declined') }],
  ['rejected', { server: 'refuses' }],
  ['unverified', { server: 'unreachable' }],
] as const)('a purchase that is %s is not finished', async (expected, script) => {
  const { store, calls } = setUp(script);
  await store.buy();
  expect(store.getState()).toEqual({ working: null, result: expected });
  expect(calls).not.toContain('finish first');
});

test('a purchase that the server missed is sent when the connection returns', async () => {
  const { store, script, connection, calls, result } = setUp({ server: 'unreachable' });
  store.follow();
  await store.buy();
  await settle();
  store.acknowledge();
  expect(result()).toBe('unverified');

  script.server = 'accepts';
  connection.set({ online: true, wifi: false });
  await settle();
  expect(result()).toBe('subscribed');
  expect(calls.at(-1)).toBe('finish first');
});

test('purchases are sent at launch once online, then only when the store has a new one', async () => {
  const { store, connection, foreground, calls, grant } = setUp({ owned: [PURCHASE] });
  connection.set({ online: false, wifi: false });
  const release = store.follow();
  await settle();
  expect(calls).toEqual([]);

  connection.set({ online: true, wifi: true });
  foreground.set(false);
  foreground.set(true);
  await settle();
  grant({ ...PURCHASE, id: 'second', receipt: 'renewed' });
  await settle();
  release();
  grant({ ...PURCHASE, id: 'third', receipt: 'after sign-out' });
  await settle();
  expect(calls).toEqual(['verify signed', 'finish first', 'verify renewed', 'finish second']);
});

test('a verified purchase subscribes even if the store cannot finish it yet', async () => {
  const { store, script, foreground, calls, result } = setUp({ finishes: false });
  store.follow();
  await settle();
  await store.buy();
  expect(result()).toBe('subscribed');

  script.finishes = true;
  foreground.set(false);
  await settle();
  expect(calls.at(-1)).toBe('finish first');
});

test('a renewal that the store does not report is sent on return, and when the plan runs out', async () => {
  const { store, script, foreground, profile, setSubscribed } = setUp();
  store.follow();
  await settle();
  script.owned = [PURCHASE];
  foreground.set(false);
  foreground.set(true);
  await settle();
  expect(profile.getState().subscriptionActive).toBe(true);

  setSubscribed(false);
  await settle();
  expect(profile.getState().subscriptionActive).toBe(true);
});

test('Restore subscribes from what the store holds, or says that it holds nothing', async () => {
  const { store, script, result } = setUp();
  await store.restore();
  expect(result()).toBe('nothing_to_restore');
  script.owned = [PURCHASE];
  await store.restore();
  expect(result()).toBe('subscribed');
});
