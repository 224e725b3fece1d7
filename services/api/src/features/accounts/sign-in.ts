import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type SignInReply } from '@sitecairn/contracts';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { onlyRow } from '../../db/database';
import { signInCodes, users } from '../../db/schema';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { later, MINUTE_MS } from '../../time';
import { userView } from './account';
import { CODE_LIFETIME_MINUTES } from './code-mail';
import { countUse, refundUse } from './rate-limits';
import { startSession } from './sessions';

const TRIES_PER_CODE = 5;

export async function mailCode(services: Services, email: string, client: string): Promise<void> {
  await countUse(services, 'codesByClient', client);
  await countUse(services, 'codesByAddress', email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await services.sendCode(email, code);
  } catch (error) {
    // A mail outage neither uses up the hour's codes nor voids the one already sent.
    await refundUse(services, 'codesByAddress', email);
    throw error;
  }
  const fresh = {
    codeHash: services.signer.sign('code', email, code),
    tries: 0,
    expiresAt: later(services.clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await services.db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
}

export async function signIn(
  services: Services,
  { email, code }: { email: string; code: string },
  client: string,
): Promise<SignInReply> {
  await countUse(services, 'triesByClient', client);
  await countUse(services, 'triesByAddress', email);
  const now = services.clock.now();
  const forAddress = eq(signInCodes.email, email);

  // A wrong code returns instead of throwing, so that its try is committed.
  const reply = await services.transact(async (tx) => {
    const [sent] = await tx
      .update(signInCodes)
      .set({ tries: sql`${signInCodes.tries} + 1` })
      .where(and(forAddress, gt(signInCodes.expiresAt, now), lt(signInCodes.tries, TRIES_PER_CODE)))
      .returning();
    if (!sent || !services.signer.matches(sent.codeHash, 'code', email, code)) return null;

    await tx.delete(signInCodes).where(forAddress);
    const account = await tx
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning()
      .then(onlyRow);
    return { token: await startSession(tx, account.id, now), user: userView(account, now) };
  });
  if (!reply) throw new Refusal('invalid_code', 'That code is wrong or has expired.');
  return reply;
}
