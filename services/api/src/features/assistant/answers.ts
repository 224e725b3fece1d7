import {
  type AssistantRequest,
  type CaptureType,
  captureTypeSchema,
  creditsLeft,
  dayOf,
  type User,
} from '@sitecairn/contracts';
import { and, between, count, eq, inArray, lte, max, min, ne, type SQL } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { type Capture, captures } from '../../db/schema';
import { DAY_MS, later, MINUTE_MS } from '../../time';
import { counted, listed } from '../../wording';
import { isOnRecord } from '../captures/records';
import { dayPhrase, kindPhrase, namePhrase, scopePhrase, sizePhrase, TYPE_NOUNS } from './phrases';
import type { NamedProject, Question, Topic } from './question';

const SOON_DAYS = 7;
const PROJECTS_NAMED = 5;

interface Inquiry {
  db: Queries;
  now: Date;
  /** As it stands once this answer is paid for. */
  user: User;
  request: AssistantRequest;
  question: Question;
  allProjects: NamedProject[];
}

interface Tally {
  projectId: string;
  type: CaptureType;
  delivery: Capture['delivery'];
  count: number;
  lastDay: string | null;
  firstExpiry: Date | null;
}

function tally(
  { db, user, question: { projects, types, period } }: Inquiry,
  where: SQL | undefined,
): Promise<Tally[]> {
  const { projectId, type, delivery, day } = captures;
  return db
    .select({
      projectId,
      type,
      delivery,
      count: count(),
      lastDay: max(day),
      firstExpiry: min(captures.expiresAt),
    })
    .from(captures)
    .where(
      and(
        eq(captures.ownerId, user.id),
        where,
        projects.length > 0
          ? inArray(
              projectId,
              projects.map(({ id }) => id),
            )
          : undefined,
        types.length > 0 ? inArray(type, types) : undefined,
        period
          ? between(day, dayOf(period.first.toISOString()), dayOf(period.last.toISOString()))
          : undefined,
      ),
    )
    .groupBy(projectId, type, delivery);
}

function total(rows: Tally[], matches: (row: Tally) => boolean): number {
  return rows.filter(matches).reduce((sum, row) => sum + row.count, 0);
}

/** Lists the counts that are not zero. */
function listCounts(counts: [count: number, phrase: (count: number) => string][]): string {
  return listed(counts.filter(([amount]) => amount > 0).map(([amount, phrase]) => phrase(amount)));
}

function byType(rows: Tally[]): string {
  return listCounts(
    captureTypeSchema.options.map((type) => [
      total(rows, (row) => row.type === type),
      (amount) => counted(amount, TYPE_NOUNS[type]),
    ]),
  );
}

function byProject({ allProjects, question }: Inquiry, rows: Tally[]): string {
  if (question.projects.length === 1) return '';
  const busiest = allProjects
    .map(({ id, name }) => ({ name, amount: total(rows, (row) => row.projectId === id) }))
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => b.amount - a.amount)
    .map(({ name, amount }) => `${namePhrase(name)} (${amount})`);
  const others = busiest.splice(PROJECTS_NAMED).length;
  return `Filed under ${listed(others > 0 ? [...busiest, counted(others, 'other project')] : busiest)}.`;
}

/** The phone sends totals only, so they cannot be narrowed like the rest of the answer. */
function onPhone({ request: { onPhone: counts } }: Inquiry): string {
  const waiting = listCounts([
    [counts?.queued ?? 0, (amount) => `${counted(amount, 'capture')} queued`],
    [counts?.held ?? 0, (amount) => `${counted(amount, 'capture')} held in Temporary project`],
  ]);
  return waiting && `Across all projects and days, this phone also has ${waiting}.`;
}

function countOf(heading: string, where: SQL | undefined): Answer {
  return async (inquiry) => {
    const { question } = inquiry;
    const rows = await tally(inquiry, and(isOnRecord, where));
    const lastDay = rows
      .map((row) => row.lastDay)
      .sort()
      .at(-1);
    return [
      `${heading}${scopePhrase(question)}: ${byType(rows) || `no ${kindPhrase(question)}`}.`,
      lastDay ? byProject(inquiry, rows) : '',
      lastDay && !question.period ? `The latest is from ${dayPhrase(new Date(lastDay))}.` : '',
      onPhone(inquiry),
    ];
  };
}

/** The sentences of an answer. Empty ones are left out. */
type Answer = (inquiry: Inquiry) => Promise<string[]> | string[];

const ANSWERS: Record<Topic, Answer> = {
  captures: countOf('Captured', undefined),
  backedUp: countOf('Backed up', eq(captures.backup, 'stored')),
  notBackedUp: countOf('Not backed up', ne(captures.backup, 'stored')),

  async delivered(inquiry) {
    const { question } = inquiry;
    const rows = await tally(inquiry, eq(captures.delivery, 'delivered'));
    return [
      `Delivered${scopePhrase(question)}: ${byType(rows) || `no ${kindPhrase(question)}`}.`,
      ...(await ANSWERS.undelivered(inquiry)),
    ];
  },

  async undelivered(inquiry) {
    const { question } = inquiry;
    const rows = await tally(
      inquiry,
      inArray(captures.delivery, ['uploading', 'staged', 'failed']),
    );
    if (rows.length === 0) {
      return [
        `The server has no undelivered ${kindPhrase(question)}${scopePhrase(question)}.`,
        onPhone(inquiry),
      ];
    }
    const inState = (state: Tally['delivery']): number =>
      total(rows, (row) => row.delivery === state);
    const states = listCounts([
      [inState('uploading'), (amount) => `${amount} uploading`],
      [inState('staged'), (amount) => `${amount} waiting for your computer`],
      [inState('failed'), (amount) => `${amount} to be sent again`],
    ]);
    return [
      `Not delivered yet${scopePhrase(question)}: ${byType(rows)} (${states}).`,
      byProject(inquiry, rows),
      onPhone(inquiry),
    ];
  },

  async expiring(asked) {
    // A day in this question is about the expiry, not about when the capture was made.
    const inquiry = { ...asked, question: { ...asked.question, period: null } };
    const { question, now, request } = inquiry;
    const isStaged = eq(captures.delivery, 'staged');
    const soon = await tally(
      inquiry,
      and(isStaged, lte(captures.expiresAt, later(now, SOON_DAYS * DAY_MS))),
    );
    const expired = await tally(
      inquiry,
      and(eq(captures.delivery, 'failed'), eq(captures.lastError, 'expired')),
    );
    const [next] = (await tally(inquiry, isStaged))
      .flatMap((row) => row.firstExpiry ?? [])
      .sort((a, b) => +a - +b);
    return [
      `Expiring within ${SOON_DAYS} days${scopePhrase(question)}: ${byType(soon) || `no ${kindPhrase(question)}`}.`,
      next
        ? `The next expiry is on ${dayPhrase(later(next, request.utcOffsetMinutes * MINUTE_MS))}. Collect on your computer before then.`
        : '',
      expired.length > 0 ? `Already expired, and to be sent again: ${byType(expired)}.` : '',
    ];
  },

  storage: ({ user: { storageUsedBytes: used, storageQuotaBytes: quota } }) => [
    `You have used ${sizePhrase(used)} of ${sizePhrase(quota)} of cloud storage, which leaves ${sizePhrase(quota - used)}.`,
  ],

  credits({ user }) {
    const { week, month } = creditsLeft(user);
    return [`You have ${counted(week, 'credit')} left this week and ${month} this month.`];
  },
};

export async function answerQuestion(inquiry: Inquiry): Promise<string> {
  return (await ANSWERS[inquiry.question.topic](inquiry)).filter(Boolean).join(' ');
}

export function explainAbilities(unknownWords: string[]): string {
  const trouble =
    unknownWords.length > 0
      ? `I could not match “${unknownWords.join(' ')}” to a project or a day.`
      : 'I did not understand that.';
  return `${trouble} I can tell you what you captured for a project or a day, what is not delivered yet, what expires soon and how much cloud storage you have used. This question cost no credit.`;
}
