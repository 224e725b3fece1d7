import { createRoute } from '@hono/zod-openapi';
import { assistantReplySchema, assistantRequestSchema } from '@sitecairn/contracts';
import { type App, jsonBody, jsonReply } from '../../http/routing';
import type { Services } from '../../services';
import { askAssistant } from './requests';

export function assistantRoutes(app: App, services: Services): void {
  app.openapi(
    createRoute({
      method: 'post',
      path: '/assistant/requests',
      summary: "Ask a question about the account's records",
      request: { body: jsonBody(assistantRequestSchema) },
      responses: jsonReply(assistantReplySchema),
    }),
    async (c) => c.json(await askAssistant(services, c.var.account.id, c.req.valid('json')), 200),
  );
}
