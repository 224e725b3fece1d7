import { createRoute } from '@hono/zod-openapi';
import { statusPageSchema } from '@sitecairn/contracts';
import * as z from 'zod';
import { type App, changeCursorSchema, jsonReply, waitSchema } from '../../http/routing';
import type { Services } from '../../services';
import { readFeed } from './feed';

export function feedRoutes(app: App, services: Services): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/captures',
      summary: 'List the captures whose status changed',
      request: { query: z.object({ since: changeCursorSchema, wait: waitSchema }) },
      responses: jsonReply(statusPageSchema),
    }),
    async (c) =>
      c.json(await readFeed(services, c.var.account, c.req.valid('query'), c.req.raw.signal), 200),
  );
}
