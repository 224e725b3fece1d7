import type { SiteDay } from '@sitecairn/contracts';
import { eq } from 'drizzle-orm';
import ical, { type ICalEventData } from 'ical-generator';
import { users } from '../../db/schema';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { later, MINUTE_MS } from '../../time';
import { counted } from '../../wording';
import { isSubscribed } from '../accounts/account';
import { listSiteDays } from './site-days';

/** The signature keeps the address out of the database. */
export function feedUrl({ publicUrl, signer }: Services, feedId: string): string {
  return `${publicUrl}/calendar/${feedId}/${signer.sign('calendar', feedId)}/site-days.ics`;
}

function eventFor(day: SiteDay, now: Date): ICalEventData {
  const start = new Date(day.firstCapturedAt);
  return {
    id: `${day.day}-${day.projectId}`,
    stamp: now,
    start,
    // iCalendar wants an end after the start, also for a day with one capture.
    end: later(start, Math.max(MINUTE_MS, Date.parse(day.lastCapturedAt) - start.getTime())),
    summary: day.projectName.replace(/\p{Cc}+/gu, ' '),
    description: counted(day.captureCount, 'capture'),
  };
}

export async function renderFeed(
  { db, clock, signer }: Services,
  feedId: string,
  signature: string,
): Promise<string> {
  const now = clock.now();
  const [account] = signer.matches(signature, 'calendar', feedId)
    ? await db.select().from(users).where(eq(users.calendarFeedId, feedId))
    : [];
  if (!account || !isSubscribed(account, now))
    throw new Refusal('not_found', 'There is no such calendar.');
  const days = await listSiteDays(db, account.id);
  const calendar = ical({
    name: 'Sitecairn site days',
    prodId: { company: 'Sitecairn', product: 'Site days' },
    events: days.map((day) => eventFor(day, now)),
  });
  return `${calendar.toString()}\r\n`;
}
