import { createRoute } from '@hono/zod-openapi';
import {
  deliveryReceiptSchema,
  idSchema,
  receiptListSchema,
  relayPageSchema,
} from '@sitecairn/contracts';
import * as z from 'zod';
import {
  type App,
  changeCursorSchema,
  emptyReply,
  jsonBody,
  jsonReply,
  optionalQuery,
  rangedFileReply,
  waitSchema,
} from '../../http/routing';
import type { Services } from '../../services';
import { sendContent } from '../content/download';
import { confirmReceipts, listRelay, loadRelayItem } from './relay';

const keyParams = z.object({ key: z.string() });
const relayQuery = z.object({
  projectId: optionalQuery(z.preprocess((oneOrMany) => [oneOrMany].flat(), z.array(idSchema))),
  after: changeCursorSchema,
  wait: waitSchema,
});

export function relayRoutes(app: App, services: Services): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/relay',
      summary: 'List the files that wait for a computer, oldest first',
      request: { query: relayQuery },
      responses: jsonReply(relayPageSchema),
    }),
    async (c) =>
      c.json(await listRelay(services, c.var.account, c.req.valid('query'), c.req.raw.signal), 200),
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/relay/{key}',
      summary: 'Download a staged file',
      request: { params: keyParams },
      responses: rangedFileReply,
    }),
    async (c) =>
      sendContent(
        c,
        services,
        await loadRelayItem(services, c.var.account.id, c.req.valid('param').key),
      ),
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/relay/{key}/received',
      summary: 'Confirm the saved file, which deletes the relay copy',
      request: { params: keyParams, body: jsonBody(deliveryReceiptSchema) },
      responses: emptyReply,
    }),
    async (c) => {
      const receipt = { ...c.req.valid('param'), ...c.req.valid('json') };
      await confirmReceipts(services, c.var.account.id, [receipt]);
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/relay/received',
      summary: 'Confirm several saved files',
      request: { body: jsonBody(receiptListSchema) },
      responses: emptyReply,
    }),
    async (c) => {
      await confirmReceipts(services, c.var.account.id, c.req.valid('json').receipts);
      return c.body(null, 204);
    },
  );
}
