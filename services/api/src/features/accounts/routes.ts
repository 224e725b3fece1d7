import { createRoute } from '@hono/zod-openapi';
import {
  codeRequestSchema,
  consentChangeSchema,
  signInReplySchema,
  signInRequestSchema,
  userSchema,
} from '@sitecairn/contracts';
import { type App, emptyReply, jsonBody, jsonReply } from '../../http/routing';
import type { Services } from '../../services';
import { userView } from './account';
import { changeConsent, eraseAccount } from './privacy';
import { clientOf } from './rate-limits';
import { endSession } from './sessions';
import { mailCode, signIn } from './sign-in';

export function signInRoutes(app: App, services: Services): void {
  app.openapi(
    createRoute({
      method: 'post',
      path: '/auth/code',
      summary: 'Mail a sign-in code',
      security: [],
      request: { body: jsonBody(codeRequestSchema) },
      responses: emptyReply,
    }),
    async (c) => {
      await mailCode(services, c.req.valid('json').email, clientOf(c, services.trustedProxies));
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/auth/signin',
      summary: 'Trade a code for a token',
      security: [],
      request: { body: jsonBody(signInRequestSchema) },
      responses: jsonReply(signInReplySchema),
    }),
    async (c) => {
      const client = clientOf(c, services.trustedProxies);
      return c.json(await signIn(services, c.req.valid('json'), client), 200);
    },
  );
}

export function accountRoutes(app: App, services: Services): void {
  app.openapi(
    createRoute({
      method: 'post',
      path: '/auth/signout',
      summary: 'Revoke this token',
      responses: emptyReply,
    }),
    async (c) => {
      await endSession(services.db, c.var.tokenHash);
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/me',
      summary: 'Read the account',
      responses: jsonReply(userSchema),
    }),
    (c) => c.json(userView(c.var.account, services.clock.now()), 200),
  );

  app.openapi(
    createRoute({
      method: 'patch',
      path: '/me',
      summary: 'Give or withdraw consent',
      request: { body: jsonBody(consentChangeSchema) },
      responses: jsonReply(userSchema),
    }),
    async (c) => {
      const account = await changeConsent(services, c.var.account.id, c.req.valid('json'));
      return c.json(userView(account, services.clock.now()), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'delete',
      path: '/me',
      summary: 'Erase the account and all its files',
      responses: emptyReply,
    }),
    async (c) => {
      await eraseAccount(services, c.var.account);
      return c.body(null, 204);
    },
  );
}
