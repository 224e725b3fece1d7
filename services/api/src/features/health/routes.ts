import { createRoute } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { type App, jsonReply } from '../../http/routing';
import type { Services } from '../../services';

export function healthRoutes(app: App, { db, vault }: Services): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/health',
      summary: 'Test the database and the file store',
      security: [],
      responses: jsonReply(z.object({ status: z.literal('ok') })),
    }),
    async (c) => {
      await Promise.all([db.execute(sql`select 1`), vault.check()]);
      return c.json({ status: 'ok' as const }, 200);
    },
  );
}
