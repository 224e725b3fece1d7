import {
  type CloudFile,
  type CloudFilePage,
  type CloudFolder,
  idSchema,
} from '@sitecairn/contracts';
import { and, count, desc, eq, type SQL, sql, sum } from 'drizzle-orm';
import * as z from 'zod';
import { belongsTo } from '../../db/database';
import { captures, projects, thumbnails } from '../../db/schema';
import { NOT_A_CURSOR } from '../../http/routing';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { recordView } from '../captures/views';
import { requireOwnProject } from '../projects/projects';
import { backupVersion } from './backups';
import { previewUrl } from './previews';

const PAGE_SIZE = 100;

/** `<milliseconds>_<capture id>` of the last file on the page before. */
export const fileCursorSchema = z
  .string()
  .regex(/^(-\d{1,8}|\d{1,14})_[^_]+$/, NOT_A_CURSOR)
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.string().transform((ms) => new Date(Number(ms))), idSchema]));

interface FileQuery {
  projectId?: string;
  day?: string;
  after?: z.output<typeof fileCursorSchema>;
}

const isStored = eq(captures.backup, 'stored');

function storedFor(ownerId: string): SQL | undefined {
  return and(eq(captures.ownerId, ownerId), isStored);
}

async function selectFiles(services: Services, where: SQL | undefined): Promise<CloudFile[]> {
  const rows = await services.db
    .select({ capture: captures, thumbnail: thumbnails.uploadId })
    .from(captures)
    .leftJoin(thumbnails, eq(thumbnails.uploadId, captures.uploadId))
    .where(where)
    .orderBy(desc(captures.capturedInstant), desc(captures.captureId))
    .limit(PAGE_SIZE + 1);
  return rows.map(({ capture, thumbnail }) => ({
    capture: recordView(capture),
    version: backupVersion(capture),
    delivered: capture.delivery === 'delivered',
    previewUrl: previewUrl(services, capture, 'original'),
    thumbnailUrl: thumbnail && previewUrl(services, capture, 'thumbnail'),
  }));
}

export async function listCloudFiles(
  services: Services,
  ownerId: string,
  { projectId, day, after }: FileQuery,
): Promise<CloudFilePage> {
  if (projectId) await requireOwnProject(services.db, ownerId, [projectId]);
  const found = await selectFiles(
    services,
    and(
      storedFor(ownerId),
      projectId ? eq(captures.projectId, projectId) : undefined,
      day ? eq(captures.day, day) : undefined,
      after &&
        sql`(${captures.capturedInstant}, ${captures.captureId}) < (${after[0]}, ${after[1]})`,
    ),
  );
  const files = found.slice(0, PAGE_SIZE);
  const last = found.length > PAGE_SIZE ? files.at(-1)?.capture : undefined;
  return { files, next: last ? `${Date.parse(last.capturedAt)}_${last.captureId}` : null };
}

export async function getCloudFile(
  services: Services,
  ownerId: string,
  captureId: string,
): Promise<CloudFile> {
  const [file] = await selectFiles(
    services,
    and(eq(captures.captureId, captureId), belongsTo(captures, ownerId), isStored),
  );
  if (!file) throw new Refusal('not_found', 'This capture is not backed up.');
  return file;
}

export function listCloudFolders({ db }: Services, ownerId: string): Promise<CloudFolder[]> {
  return db
    .select({
      projectId: projects.id,
      projectName: projects.name,
      day: captures.day,
      fileCount: count(),
      sizeBytes: sum(captures.sizeBytes).mapWith(Number),
    })
    .from(captures)
    .innerJoin(projects, and(eq(projects.id, captures.projectId), eq(projects.ownerId, ownerId)))
    .where(storedFor(ownerId))
    .groupBy(projects.id, captures.day)
    .orderBy(projects.name, projects.id, desc(captures.day));
}
