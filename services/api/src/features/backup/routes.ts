import { createRoute } from '@hono/zod-openapi';
import {
  backupReplySchema,
  type CaptureRecord,
  captureRecordSchema,
  cloudFilePageSchema,
  cloudFileSchema,
  cloudFolderListSchema,
  daySchema,
  idSchema,
} from '@sitecairn/contracts';
import { HTTPException } from 'hono/http-exception';
import * as z from 'zod';
import {
  type App,
  binary,
  emptyReply,
  jsonReply,
  optionalQuery,
  rangedFileReply,
  type RequestContext,
} from '../../http/routing';
import type { Services } from '../../services';
import { sendContent } from '../content/download';
import { deleteBackup, releaseReservation, requestBackup, saveThumbnail } from './backups';
import { fileCursorSchema, getCloudFile, listCloudFiles, listCloudFolders } from './cloud-files';
import { followLink, loadThumbnail } from './previews';

const params = z.object({ captureId: idSchema });

/** Read here because clients label an empty body with any content type, which the validator refuses. */
async function optionalRecord(c: RequestContext): Promise<CaptureRecord | undefined> {
  if (/^\s*(\{\s*\}\s*)?$/.test(await c.req.text())) return undefined;
  const body: unknown = await c.req.json().catch(() => Promise.reject(new HTTPException(400)));
  return captureRecordSchema.parse(body);
}

export function previewRoutes(app: App, services: Services): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/media/{key}/{view}',
      summary: 'Follow a signed preview or thumbnail link',
      security: [],
      request: {
        params: z.object({ key: z.string(), view: z.string() }),
        query: z.object({ expires: z.string().default(''), signature: z.string().default('') }),
      },
      responses: rangedFileReply,
    }),
    async (c) => {
      const link = { ...c.req.valid('param'), ...c.req.valid('query') };
      const capture = await followLink(services, link);
      if (link.view === 'original') return sendContent(c, services, capture);
      const jpeg = await loadThumbnail(services, capture);
      c.header('Cache-Control', 'private, max-age=3600');
      return c.body(jpeg, 200, { 'Content-Type': 'image/jpeg' });
    },
  );
}

export function backupRoutes(app: App, services: Services): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/backup',
      summary: 'List backed-up files, newest first',
      request: {
        query: z.object({
          projectId: optionalQuery(idSchema),
          day: optionalQuery(daySchema),
          after: optionalQuery(fileCursorSchema),
        }),
      },
      responses: jsonReply(cloudFilePageSchema),
    }),
    async (c) =>
      c.json(await listCloudFiles(services, c.var.account.id, c.req.valid('query')), 200),
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/backup/folders',
      summary: 'Count backed-up files by project and day',
      responses: jsonReply(cloudFolderListSchema),
    }),
    async (c) => c.json({ folders: await listCloudFolders(services, c.var.account.id) }, 200),
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/backup/{captureId}',
      summary: 'Get fresh links to one backed-up file',
      request: { params },
      responses: jsonReply(cloudFileSchema),
    }),
    async (c) =>
      c.json(await getCloudFile(services, c.var.account.id, c.req.valid('param').captureId), 200),
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/backup/{captureId}',
      summary: 'Back up a capture, or reserve the space for it',
      request: {
        params,
        body: {
          content: {
            'application/json': { schema: { $ref: '#/components/schemas/CaptureRecord' } },
          },
        },
      },
      responses: jsonReply(backupReplySchema),
    }),
    async (c) => {
      const { captureId } = c.req.valid('param');
      const record = await optionalRecord(c);
      return c.json(await requestBackup(services, c.var.account.id, captureId, record), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'put',
      path: '/backup/{captureId}/thumbnail',
      summary: "Store a backup's thumbnail",
      request: { params, body: { required: true, content: { 'image/jpeg': binary } } },
      responses: emptyReply,
    }),
    async (c) => {
      const jpeg = Buffer.from(await c.req.arrayBuffer());
      await saveThumbnail(services, c.var.account.id, c.req.valid('param').captureId, jpeg);
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      method: 'delete',
      path: '/backup/{captureId}',
      summary: 'Delete a backup, or only the given version of it',
      request: { params, query: z.object({ version: idSchema.optional() }) },
      responses: emptyReply,
    }),
    async (c) => {
      const { captureId } = c.req.valid('param');
      await deleteBackup(services, c.var.account.id, captureId, c.req.valid('query').version);
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      method: 'delete',
      path: '/backup/{captureId}/reservation',
      summary: 'Give back the space of a pending backup',
      request: { params },
      responses: emptyReply,
    }),
    async (c) => {
      await releaseReservation(services, c.var.account.id, c.req.valid('param').captureId);
      return c.body(null, 204);
    },
  );
}
