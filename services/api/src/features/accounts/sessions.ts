import { createHash, randomBytes } from 'node:crypto';
import { eq, getTableColumns } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import type { Queries } from '../../db/database';
import { sessions, users } from '../../db/schema';
import { sharedRead } from '../../db/shared-reads';
import type { Env } from '../../http/routing';
import type { Services } from '../../services';
import { DAY_MS, later, MINUTE_MS } from '../../time';
import { signInEnded } from './account';

const LIFETIME_MS = 90 * DAY_MS;
/** A use this soon after the last is not written down, which saves a commit on nearly every part. */
const RENEWAL_STEP_MS = 10 * MINUTE_MS;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function startSession(db: Queries, ownerId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), ownerId, expiresAt: later(now, LIFETIME_MS) });
  return token;
}

export async function endSession(db: Queries, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

const findSession = sharedRead('find_session', { tokenHash: 'text' }, (db, { tokenHash }) =>
  db
    .select({ ...getTableColumns(users), expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.ownerId))
    .where(eq(sessions.tokenHash, tokenHash)),
);

export function requireSession({ db, clock }: Services): MiddlewareHandler<Env> {
  return async (c, next) => {
    const token = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
    if (!token) throw signInEnded();
    const now = clock.now();
    const tokenHash = hashToken(token);
    const session = await findSession(db, { tokenHash });
    if (!session || session.expiresAt <= now) throw signInEnded();

    const expiresAt = later(now, LIFETIME_MS);
    if (expiresAt > later(session.expiresAt, RENEWAL_STEP_MS)) {
      await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    c.set('account', session);
    c.set('tokenHash', tokenHash);
    await next();
  };
}
