import { and, eq, gt, sql } from 'drizzle-orm';
import { onlyRow } from '../../db/database';
import { rateLimits } from '../../db/schema';
import type { RequestContext } from '../../http/routing';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { HOUR_MS, later } from '../../time';

/** A client is a network address, which a whole office may share. */
const HOURLY_LIMITS = {
  codesByAddress: { most: 5, of: 'codes for one e-mail address' },
  codesByClient: { most: 300, of: 'codes from one network' },
  triesByAddress: { most: 30, of: 'sign-in tries for one e-mail address' },
  triesByClient: { most: 600, of: 'sign-in tries from one network' },
};
type Limit = keyof typeof HOURLY_LIMITS;

/** Only the entries that the operator's own proxies added to X-Forwarded-For are believed. */
export function clientOf(c: RequestContext, trustedProxies: number): string {
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [...forwarded, c.env.incoming.socket.remoteAddress];
  return hops[Math.max(0, hops.length - 1 - trustedProxies)]?.trim() ?? '';
}

/** Counts one use, in PostgreSQL and by the server's clock, and refuses past the limit. */
export async function countUse(
  { db, clock, signer }: Services,
  limit: Limit,
  who: string,
): Promise<void> {
  const now = clock.now();
  const expiresAt = later(now, HOUR_MS);
  const running = gt(rateLimits.expiresAt, now);
  const window = await db
    .insert(rateLimits)
    .values({ key: signer.sign('limit', limit, who), used: 1, expiresAt })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        used: sql`case when ${running} then ${rateLimits.used} + 1 else 1 end`,
        expiresAt: sql`case when ${running} then ${rateLimits.expiresAt} else ${expiresAt} end`,
      },
    })
    .returning()
    .then(onlyRow);
  const { most, of } = HOURLY_LIMITS[limit];
  if (window.used > most) {
    throw new Refusal('rate_limited', `The limit is ${most} ${of} in an hour. Try again later.`, {
      retryAt: window.expiresAt,
    });
  }
}

export async function refundUse(
  { db, signer }: Services,
  limit: Limit,
  who: string,
): Promise<void> {
  await db
    .update(rateLimits)
    .set({ used: sql`${rateLimits.used} - 1` })
    .where(and(eq(rateLimits.key, signer.sign('limit', limit, who)), gt(rateLimits.used, 0)));
}
