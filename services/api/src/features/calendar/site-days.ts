import type { SiteDay } from '@sitecairn/contracts';
import { and, asc, count, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { captures, projects } from '../../db/schema';
import { isOnRecord } from '../captures/records';

/** Orders by the instant and returns the time as it was written, since offsets can differ within a day. */
function firstTime(order: typeof asc): SQL<string> {
  return sql`(array_agg(${captures.capturedAt} order by ${order(captures.capturedInstant)}))[1]`;
}

export function listSiteDays(db: Queries, ownerId: string): Promise<SiteDay[]> {
  return db
    .select({
      projectId: projects.id,
      projectName: projects.name,
      day: captures.day,
      firstCapturedAt: firstTime(asc),
      lastCapturedAt: firstTime(desc),
      captureCount: count(),
    })
    .from(captures)
    .innerJoin(projects, and(eq(projects.id, captures.projectId), eq(projects.ownerId, ownerId)))
    .where(and(eq(captures.ownerId, ownerId), isOnRecord))
    .groupBy(projects.id, captures.day)
    .orderBy(desc(captures.day), projects.name, projects.id);
}
