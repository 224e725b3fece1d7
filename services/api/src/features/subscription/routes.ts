import { createRoute } from '@hono/zod-openapi';
import { storeReceiptSchema, userSchema } from '@sitecairn/contracts';
import { type App, jsonBody, jsonReply } from '../../http/routing';
import type { Services } from '../../services';
import { userView } from '../accounts/account';
import { subscribe } from './subscribe';

export function subscriptionRoutes(app: App, services: Services): void {
  app.openapi(
    createRoute({
      method: 'post',
      path: '/subscription/verify',
      summary: "Subscribe with an app store's receipt",
      request: { body: jsonBody(storeReceiptSchema) },
      responses: jsonReply(userSchema),
    }),
    async (c) => {
      const account = await subscribe(services, c.var.account, c.req.valid('json'));
      return c.json(userView(account, services.clock.now()), 200);
    },
  );
}
