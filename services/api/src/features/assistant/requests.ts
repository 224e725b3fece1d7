import type { AssistantReply, AssistantRequest } from '@sitecairn/contracts';
import { and, eq } from 'drizzle-orm';
import { assistantAnswers, projects } from '../../db/schema';
import { Refusal } from '../../refusal';
import type { Storage } from '../../storage';
import { DAY_MS, later, MINUTE_MS } from '../../time';
import { lockAccount, requireSubscription, updateAccount, userView } from '../accounts/account';
import { answerQuestion, explainAbilities } from './answers';
import { oneCreditSpent } from './credits';
import { readQuestion } from './question';

/** How long a repeated request gets its first answer for free. */
const ANSWER_LIFETIME_MS = 7 * DAY_MS;

/** One transaction, so a request that fails costs nothing and racing ones cannot pass a cap. */
export function askAssistant(
  { transact, clock }: Storage,
  ownerId: string,
  request: AssistantRequest,
): Promise<AssistantReply> {
  const { requestId, text, utcOffsetMinutes } = request;
  return transact(async (tx) => {
    const account = await lockAccount(tx, ownerId);
    const now = clock.now();
    requireSubscription(account, now);
    if (!account.assistantConsent)
      throw new Refusal('consent_required', 'Turn the assistant on first.');

    const [earlier] = await tx
      .select()
      .from(assistantAnswers)
      .where(and(eq(assistantAnswers.ownerId, ownerId), eq(assistantAnswers.requestId, requestId)));
    if (earlier) return { answer: earlier.answer, user: userView(account, now) };

    const payment = oneCreditSpent(account, now);
    const allProjects = await tx
      .select()
      .from(projects)
      .where(eq(projects.ownerId, ownerId))
      .orderBy(projects.name);
    const reading = readQuestion(text, allProjects, later(now, utcOffsetMinutes * MINUTE_MS));
    if ('unknown' in reading)
      return { answer: explainAbilities(reading.unknown), user: userView(account, now) };

    const user = userView(await updateAccount(tx, ownerId, payment), now);
    const answer = await answerQuestion({ db: tx, now, user, request, allProjects, ...reading });
    await tx
      .insert(assistantAnswers)
      .values({ ownerId, requestId, answer, expiresAt: later(now, ANSWER_LIFETIME_MS) });
    return { answer, user };
  });
}
