import { createHash, createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import * as z from 'zod';
import { Refusal } from '../../refusal';
import { HOUR_MS, later } from '../../time';
import { invalidReceipt, NotPaidFor, type ReceiptVerifier } from './receipts';

export const GOOGLE_PLAY_URL = 'https://androidpublisher.googleapis.com';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 8000;
/** A cancelled subscription will not renew, and is still paid for until it expires. */
const PAID_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

interface GoogleOptions {
  /** The service account's JSON key file. */
  serviceAccount: Buffer;
  packageName: string;
  productId: string;
  apiUrl: string;
}

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
const accessTokenSchema = z.object({ access_token: z.string() });
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});

function unavailable(cause: unknown): never {
  if (cause instanceof Refusal) throw cause;
  throw new Refusal('store_unavailable', 'Google Play cannot be reached. Try again soon.', {
    cause,
  });
}

async function call(
  url: string,
  init: RequestInit,
  refusedStatuses: number[] = [],
): Promise<string> {
  const reply = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
  const body = await reply.text();
  if (refusedStatuses.includes(reply.status)) throw invalidReceipt('Google Play does not know it');
  if (!reply.ok) throw new Error(`Google answered ${reply.status}.`);
  return body;
}

/** Asks Google Play about a purchase token. */
export function createGoogleVerifier({
  serviceAccount,
  packageName,
  productId,
  apiUrl,
}: GoogleOptions): ReceiptVerifier {
  const account = serviceAccountSchema.parse(JSON.parse(serviceAccount.toString()));
  const key = createPrivateKey(account.private_key);
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  async function authorize(now: Date): Promise<Record<string, string>> {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt(now)
      .setExpirationTime(later(now, HOUR_MS))
      .sign(key);
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const token = accessTokenSchema.parse(
      JSON.parse(await call(account.token_uri, { method: 'POST', body })),
    );
    return { Authorization: `Bearer ${token.access_token}`, 'Content-Type': 'application/json' };
  }

  const verify: ReceiptVerifier = async (token, now) => {
    // The token becomes part of a URL's path.
    if (!/^[\w-][\w.-]*$/.test(token)) throw invalidReceipt('it is not a purchase token');
    const headers = await authorize(now);
    const found = await call(
      `${purchasesUrl}/subscriptionsv2/tokens/${token}`,
      { headers },
      UNKNOWN_PURCHASE_STATUSES,
    );
    const subscription = subscriptionSchema.parse(JSON.parse(found));
    if (!PAID_STATES.includes(subscription.subscriptionState)) throw new NotPaidFor();
    const item = subscription.lineItems.find((line) => line.productId === productId);
    if (!item?.expiryTime) throw invalidReceipt('it is for another app or product');

    return {
      purchaseId: createHash('sha256').update(token).digest('hex'),
      accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? '',
      expiresAt: item.expiryTime,
      watchable: true,
      async acknowledge() {
        if (subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED') return;
        const url = `${purchasesUrl}/subscriptions/${productId}/tokens/${token}:acknowledge`;
        await call(url, { method: 'POST', headers, body: '{}' }).catch(unavailable);
      },
    };
  };
  return (token, now) => verify(token, now).catch(unavailable);
}
