import { randomUUID } from 'node:crypto';
import { createAppleVerifier, createGoogleVerifier } from '@sitecairn/api';
import { STORAGE_QUOTA_BYTES } from '@sitecairn/contracts';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createAppleStoreDouble } from '../doubles/apple-store';
import { startGooglePlayDouble } from '../doubles/google-play';
import { DAY_MS, type TestAccount } from '../harness/api';
import { refused, useApi } from './support';

const app = {
  bundleId: 'com.example.site',
  productId: 'monthly',
  environment: 'Production',
} as const;
const apple = await createAppleStoreDouble();
const google = await startGooglePlayDouble(app.bundleId, app.productId);
afterAll(google.close);

const api = useApi({
  receiptVerifiers: {
    apple: createAppleVerifier({ ...app, rootCertificate: apple.rootDer }),
    google: createGoogleVerifier({
      serviceAccount: google.serviceAccount,
      apiUrl: google.url,
      packageName: app.bundleId,
      productId: app.productId,
    }),
  },
});

let account: TestAccount;
beforeEach(async () => void (account = await api.signIn()));

const inDays = (days: number) => new Date(Date.now() + days * DAY_MS);

async function subscribesNobody(attempt: Promise<unknown>, reason: string) {
  await refused(attempt, 'invalid_receipt', reason);
  expect((await account.client.getUser()).subscriptionActive).toBe(false);
}

describe('Apple', () => {
  const send = (receipt: string, { client } = account) =>
    client.verifySubscription({ store: 'apple', receipt });
  const transaction = (fields = {}) => ({
    ...app,
    originalTransactionId: account.user.id,
    appAccountToken: account.user.id.toUpperCase(),
    expiresDate: inDays(30).getTime(),
    ...fields,
  });

  test('a purchase subscribes, a renewal extends, and an older receipt does not shorten', async () => {
    const first = await apple.sign(transaction());
    expect(await send(first)).toMatchObject({
      subscriptionActive: true,
      storageQuotaBytes: STORAGE_QUOTA_BYTES,
    });
    const renewedUntil = inDays(60);
    await send(await apple.sign(transaction({ expiresDate: renewedUntil.getTime() })));
    expect((await send(first)).subscriptionExpiresAt).toBe(renewedUntil.toISOString());
  });

  test.each([
    [{ expiresDate: 1 }, 'expired'],
    [{ revocationDate: 1 }, 'refunded'],
    [{ bundleId: 'com.example.other' }, 'another app'],
    [{ productId: 'tip' }, 'another app or product'],
    [{ environment: 'Sandbox' }, 'Production'],
    [{ appAccountToken: '00000000-0000-4000-8000-000000000000' }, 'another account'],
    [{ appAccountToken: undefined }, 'another account'],
  ])('a transaction with %o subscribes nobody', async (fields, reason) => {
    await subscribesNobody(send(await apple.sign(transaction(fields))), reason);
  });

  test('a receipt from another root subscribes nobody, whichever certificates it borrows', async () => {
    const other = await createAppleStoreDouble();
    const [header, , signature] = (await apple.sign(transaction({ expiresDate: 1 }))).split('.');
    const receipts = [
      ...[0, 1, 2, 3].map((own) =>
        other.sign(transaction(), [...other.chain.slice(0, own), ...apple.chain.slice(own)]),
      ),
      apple.sign(transaction(), apple.chain.slice(0, 2)),
      [header, Buffer.from(JSON.stringify(transaction())).toString('base64url'), signature].join(
        '.',
      ),
      JSON.stringify({ purchaseId: 'p', userId: account.user.id, expiresAt: inDays(30) }),
    ];
    for (const receipt of await Promise.all(receipts))
      await subscribesNobody(send(receipt), 'did not sign');
  });

  test.each([
    [{}, 'fulfilled'],
    [{ leaf: { marker: '1.2.3' } }, 'rejected'],
    [{ leaf: { notAfter: inDays(-1) } }, 'rejected'],
    [{ intermediate: { marker: '1.2.3' } }, 'rejected'],
    [{ intermediate: { isAuthority: false } }, 'rejected'],
  ])('under a trusted PEM root, a chain with the flaws %j is %s', async (flaws, status) => {
    const store = await createAppleStoreDouble(flaws);
    const verify = createAppleVerifier({ ...app, rootCertificate: store.rootPem });
    expect(
      await Promise.allSettled([verify(await store.sign(transaction()), new Date())]),
    ).toMatchObject([{ status }]);
  });

  test('one purchase belongs to one account', async () => {
    const first = await api.signIn();
    await send(await apple.sign(transaction({ appAccountToken: first.user.id })), first);
    await subscribesNobody(send(await apple.sign(transaction())), 'another account');
  });

  test('a purchase outlives its erased account, for the same address and no other', async () => {
    const [first, renewal] = await Promise.all(
      [30, 60].map((days) => apple.sign(transaction({ expiresDate: inDays(days).getTime() }))),
    );
    const email = account.user.email!;
    await send(first);
    await account.client.deleteUser();

    account = await api.signIn();
    await subscribesNobody(send(first), 'another account');

    account = await api.signIn(email);
    expect(account.user.subscriptionActive).toBe(false);
    expect((await send(first)).subscriptionActive).toBe(true);
    await account.client.deleteUser();
    expect((await send(renewal, await api.signIn(email))).subscriptionActive).toBe(true);
  });
});

describe('Google', () => {
  const send = (receipt: string) => account.client.verifySubscription({ store: 'google', receipt });
  function buy(fields = {}) {
    const token = `abc.${randomUUID()}`;
    google.state.purchases.set(token, {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      externalAccountIdentifiers: { obfuscatedExternalAccountId: account.user.id },
      lineItems: [{ productId: app.productId, expiryTime: inDays(30) }],
      ...fields,
    });
    return token;
  }

  test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'a paid-up %s purchase subscribes and is acknowledged once',
    async (state) => {
      const token = buy({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
      await send(token);
      expect((await send(token)).subscriptionActive).toBe(true);
      expect(google.state.acknowledged.filter((seen) => seen === token)).toHaveLength(1);
    },
  );

  test.each([
    [{ subscriptionState: 'SUBSCRIPTION_STATE_PENDING' }, 'not active'],
    [{ subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD' }, 'not active'],
    [{ subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' }, 'not active'],
    [
      { lineItems: [{ productId: 'tip', expiryTime: '2999-01-01T00:00:00Z' }] },
      'another app or product',
    ],
    [{ lineItems: [{ productId: app.productId, expiryTime: '2020-01-01T00:00:00Z' }] }, 'expired'],
    [{ externalAccountIdentifiers: { obfuscatedExternalAccountId: 'someone' } }, 'another account'],
    [{ externalAccountIdentifiers: undefined }, 'another account'],
  ])('a purchase with %j subscribes nobody and is not acknowledged', async (fields, reason) => {
    const token = buy(fields);
    await subscribesNobody(send(token), reason);
    expect(google.state.acknowledged).not.toContain(token);
  });

  test('an unknown token is invalid, and an outage is not', async () => {
    await subscribesNobody(send('unknown'), 'does not know');
    await subscribesNobody(send(`../tokens/${buy()}`), 'not a purchase token');
    google.state.down = true;
    onTestFinished(() => void (google.state.down = false));
    await refused(send(buy()), 'store_unavailable');
  });

  describe('with no word from the phone', () => {
    const change = (token: string, fields: object) =>
      Object.assign(google.state.purchases.get(token)!, fields);
    const isActive = async () => (await account.client.getUser()).subscriptionActive;
    async function recheckAfter(days: number) {
      api.clock.advance(days * DAY_MS);
      onTestFinished(() => api.clock.advance(-days * DAY_MS));
      const node = await api.startNode();
      await node.recheckPurchases().finally(() => node.close());
    }

    test('a renewal is noticed, also after a failed payment', async () => {
      const token = buy();
      await send(token);
      change(token, { subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD' });
      await recheckAfter(31);
      expect(await isActive()).toBe(false);
      change(token, {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        lineItems: [{ productId: app.productId, expiryTime: inDays(62) }],
      });
      await recheckAfter(1);
      expect(await isActive()).toBe(true);
    });

    test('a refund ends the subscription, unless another purchase pays for it', async () => {
      const [shorter, longer] = [buy(), buy()];
      await send(shorter);
      await send(longer);
      change(longer, { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
      await recheckAfter(1);
      expect(await isActive()).toBe(true);
      change(shorter, { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
      await recheckAfter(1);
      expect(await isActive()).toBe(false);
    });

    test('neither an outage nor a token that the store cannot find ends it', async () => {
      const token = buy();
      await send(token);
      google.state.down = true;
      await refused(
        recheckAfter(1).finally(() => (google.state.down = false)),
        'store_unavailable',
      );
      google.state.purchases.delete(token);
      await recheckAfter(1);
      expect(await isActive()).toBe(true);
    });
  });
});
