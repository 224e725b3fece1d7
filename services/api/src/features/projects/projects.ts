import type { Project } from '@sitecairn/contracts';
import { and, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import { belongsTo, prepared, type Queries } from '../../db/database';
import { captures, type ProjectRow, projects } from '../../db/schema';
import { Refusal } from '../../refusal';
import type { Storage } from '../../storage';
import { later } from '../../time';
import { lockAccount } from '../accounts/account';
import { RETENTION_MS } from '../captures/claims';
import { withLedger } from '../captures/ledger';

const isLive = isNull(projects.removedAt);

export function projectNotFound(): Refusal {
  return new Refusal('project_not_found', 'This project does not exist, or was removed.');
}

function projectView({ id, ownerId, name, desktopOnlineAt, updatedAt }: ProjectRow): Project {
  return {
    id,
    ownerId,
    name,
    isTemporary: false,
    desktopOnlineAt: desktopOnlineAt?.toISOString() ?? null,
    updatedAt: updatedAt.toISOString(),
  };
}

function owned(ownerId: string, ids?: string[]): SQL | undefined {
  return and(eq(projects.ownerId, ownerId), ids && inArray(projects.id, ids));
}

const ownProjects = prepared('own_projects', (db) =>
  db
    .select()
    .from(projects)
    .where(
      and(
        belongsTo(projects, sql.placeholder('ownerId')),
        sql`${projects.id} = any(${sql.placeholder('ids')})`,
      ),
    ),
);

/** One of these projects, removed or not. Refuses if the account has none of them. */
export async function requireOwnProject(
  db: Queries,
  ownerId: string,
  ids: string[],
): Promise<ProjectRow> {
  const [project] = await ownProjects(db).execute({ ownerId, ids });
  if (!project) throw projectNotFound();
  return project;
}

export async function listProjects(db: Queries, ownerId: string): Promise<Project[]> {
  const rows = await db
    .select()
    .from(projects)
    .where(and(owned(ownerId), isLive))
    .orderBy(projects.name, projects.id);
  return rows.map(projectView);
}

export function saveProject(
  { transact, clock }: Storage,
  ownerId: string,
  id: string,
  name: string,
): Promise<Project> {
  return transact(async (tx) => {
    await lockAccount(tx, ownerId);
    const change = { name, updatedAt: clock.now() };
    const [project] = await tx
      .insert(projects)
      .values({ id, ownerId, ...change })
      .onConflictDoUpdate({
        target: projects.id,
        set: change,
        setWhere: and(owned(ownerId), isLive),
      })
      .returning();
    if (!project) throw projectNotFound();
    return projectView(project);
  });
}

export async function noteDesktopOnline(
  { db, clock }: Storage,
  ownerId: string,
  ids?: string[],
): Promise<void> {
  // Skipping rows that another poll is stamping keeps two computers from deadlocking.
  const free = db
    .select({ id: projects.id })
    .from(projects)
    .where(and(owned(ownerId, ids), isLive))
    .for('no key update', { skipLocked: true });
  await db.update(projects).set({ desktopOnlineAt: clock.now() }).where(inArray(projects.id, free));
}

/** Hides a project and sends its undelivered captures back to the phone. No bytes are deleted. */
export function removeProject(storage: Storage, ownerId: string, id: string): Promise<void> {
  return withLedger(storage, ownerId, async ({ tx, account, now, announce }) => {
    if ((await requireOwnProject(tx, ownerId, [id])).removedAt) return;
    await tx.update(projects).set({ removedAt: now, updatedAt: now }).where(eq(projects.id, id));

    // One statement, as there may be thousands. Each keeps its claim, so no counter moves.
    const waiting = tx
      .select({ uploadId: captures.uploadId, place: sql`row_number() over ()`.as('place') })
      .from(captures)
      .where(
        and(
          eq(captures.ownerId, ownerId),
          eq(captures.projectId, id),
          inArray(captures.delivery, ['uploading', 'staged']),
        ),
      )
      .as('waiting');
    const { rowCount } = await tx
      .update(captures)
      .set({
        delivery: 'failed',
        lastError: 'project_removed',
        keepUntil: sql`coalesce(${captures.expiresAt}, ${later(now, RETENTION_MS)})`,
        lastChange: sql`${account.lastChange} + ${waiting.place}`,
      })
      .from(waiting)
      .where(eq(captures.uploadId, waiting.uploadId));
    await announce(rowCount ?? 0);
  });
}
