import { createRoute } from '@hono/zod-openapi';
import { captureRecordSchema, uploadSchema } from '@sitecairn/contracts';
import * as z from 'zod';
import { type App, emptyReply, binary, idParams, jsonBody, jsonReply } from '../../http/routing';
import type { Services } from '../../services';
import { completeUpload } from './complete';
import { receiveParts } from './parts';
import { cancelUpload, loadUpload, openUpload, uploadView } from './uploads';

const partParams = idParams.extend({
  n: z
    .string()
    .regex(/^\d{1,9}$/, 'must be a part number, counted from 0')
    .transform(Number),
});
const uploadReply = jsonReply(uploadSchema);

export function uploadRoutes(app: App, services: Services): void {
  app.openapi(
    createRoute({
      method: 'post',
      path: '/uploads',
      summary: "Start or resume a capture's upload",
      request: { body: jsonBody(captureRecordSchema) },
      responses: uploadReply,
    }),
    async (c) => {
      const capture = await openUpload(services, c.var.account.id, c.req.valid('json'));
      return c.json(uploadView(capture, capture.uploadId), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/uploads/{id}',
      summary: 'See which bytes are missing',
      request: { params: idParams },
      responses: uploadReply,
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(uploadView(await loadUpload(services.db, c.var.account.id, id), id), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'put',
      path: '/uploads/{id}/parts/{n}',
      summary: 'Send consecutive whole parts, from part n',
      request: {
        params: partParams,
        body: { required: true, content: { 'application/octet-stream': binary } },
      },
      responses: uploadReply,
    }),
    async (c) => {
      const { id, n } = c.req.valid('param');
      const capture = await receiveParts(services, {
        ownerId: c.var.account.id,
        uploadId: id,
        firstPart: n,
        incoming: c.env.incoming,
      });
      return c.json(uploadView(capture, id), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/uploads/{id}/complete',
      summary: 'Check the digest and stage the file',
      request: { params: idParams },
      responses: uploadReply,
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(uploadView(await completeUpload(services, c.var.account.id, id), id), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'delete',
      path: '/uploads/{id}',
      summary: 'Cancel an unfinished upload',
      request: { params: idParams },
      responses: emptyReply,
    }),
    async (c) => {
      await cancelUpload(services, c.var.account.id, c.req.valid('param').id);
      return c.body(null, 204);
    },
  );
}
