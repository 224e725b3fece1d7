import { createRoute } from '@hono/zod-openapi';
import { calendarSchema } from '@sitecairn/contracts';
import * as z from 'zod';
import { type App, fileReply, jsonReply } from '../../http/routing';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { requireSubscription } from '../accounts/account';
import { feedUrl, renderFeed } from './feed';
import { listSiteDays } from './site-days';

export function calendarFeedRoutes(app: App, services: Services): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/calendar/{feedId}/{signature}/site-days.ics',
      summary: 'Read the private iCalendar feed',
      security: [],
      request: { params: z.object({ feedId: z.string(), signature: z.string() }) },
      responses: fileReply,
    }),
    async (c) => {
      const { feedId, signature } = c.req.valid('param');
      const feed = await renderFeed(services, feedId, signature);
      return c.body(feed, 200, { 'Content-Type': 'text/calendar; charset=utf-8' });
    },
  );
}

export function calendarRoutes(app: App, services: Services): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/calendar',
      summary: 'List site days, newest first',
      responses: jsonReply(calendarSchema),
    }),
    async (c) => {
      const { account } = c.var;
      requireSubscription(account, services.clock.now());
      if (!account.calendarFeedId)
        throw new Refusal('consent_required', 'Turn the calendar on first.');
      const events = await listSiteDays(services.db, account.id);
      return c.json({ events, feedUrl: feedUrl(services, account.calendarFeedId) }, 200);
    },
  );
}
