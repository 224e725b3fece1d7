import { OpenAPIHono } from '@hono/zod-openapi';
import { MAX_JSON_BYTES, MAX_THUMBNAIL_BYTES } from '@sitecairn/contracts';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { requestId } from 'hono/request-id';
import { matchedRoutes } from 'hono/route';
import { accountRoutes, signInRoutes } from '../features/accounts/routes';
import { requireSession } from '../features/accounts/sessions';
import { assistantRoutes } from '../features/assistant/routes';
import { backupRoutes, previewRoutes } from '../features/backup/routes';
import { calendarFeedRoutes, calendarRoutes } from '../features/calendar/routes';
import { feedRoutes } from '../features/captures/routes';
import { healthRoutes } from '../features/health/routes';
import { projectRoutes } from '../features/projects/routes';
import { relayRoutes } from '../features/relay/routes';
import { subscriptionRoutes } from '../features/subscription/routes';
import { uploadRoutes } from '../features/uploads/routes';
import type { Logger } from '../logging';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { answerErrors } from './errors';
import type { App, Env, RequestContext } from './routing';

/** The route's pattern. The real path and query may hold a signature, so they are never logged. */
function routeOf(c: RequestContext): string | undefined {
  return matchedRoutes(c).find(({ method }) => method !== 'ALL')?.path;
}

function logRequests(logger: Logger): MiddlewareHandler<Env> {
  return async (c, next) => {
    const startedAt = performance.now();
    await next();
    logger.info(
      {
        requestId: c.var.requestId,
        method: c.req.method,
        route: routeOf(c),
        status: c.res.status,
        ms: Math.round(performance.now() - startedAt),
      },
      'request',
    );
  };
}

const answerPreflight = cors({ maxAge: 86_400 });

/** Safe, because a browser never sends a bearer token on its own. */
const allowAnyOrigin: MiddlewareHandler<Env> = (c, next) => {
  // On other requests `cors` would turn each reply into a stream, which is slow.
  if (c.req.method === 'OPTIONS') return answerPreflight(c, next);
  c.header('Access-Control-Allow-Origin', '*');
  c.header('Access-Control-Expose-Headers', 'Content-Range,Retry-After,X-Request-Id');
  return next();
};

/** Nothing that the API serves may run as a page or rest in a shared cache. */
const inertReplies: MiddlewareHandler<Env> = (c, next) => {
  c.header('Content-Security-Policy', "default-src 'none'; sandbox");
  c.header('X-Content-Type-Options', 'nosniff');
  c.header('Cache-Control', 'no-store');
  return next();
};

const limitBodies: MiddlewareHandler<Env> = (c, next) => {
  const route = routeOf(c);
  // Parts are counted as they are read from the raw stream.
  if (route === '/uploads/:id/parts/:n') return next();
  const maxSize = route === '/backup/:captureId/thumbnail' ? MAX_THUMBNAIL_BYTES : MAX_JSON_BYTES;
  // Node holds a body to its declared length, so only the others need counting.
  if (Number(c.req.header('Content-Length')) <= maxSize) return next();
  const onError = (): never => {
    throw new Refusal('body_too_large', `This body may be at most ${maxSize / 1024} KiB.`);
  };
  return bodyLimit({ maxSize, onError })(c, next);
};

export function createApp(services: Services): App {
  const app = new OpenAPIHono<Env>({
    defaultHook(result) {
      if (!result.success) throw result.error;
    },
  });
  const answerError = answerErrors(services.logger);
  app.onError(answerError);
  app.notFound((c) => answerError(new Refusal('not_found', 'There is no such route.'), c));
  app.use(requestId(), logRequests(services.logger), allowAnyOrigin, inertReplies, limitBodies);

  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  app.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Sitecairn API', version: '1.0.0' },
    servers: [{ url: services.publicUrl }],
    security: [{ bearer: [] }],
  });
  healthRoutes(app, services);
  signInRoutes(app, services);
  previewRoutes(app, services);
  calendarFeedRoutes(app, services);

  // Every route below this line needs a token.
  app.use(requireSession(services));
  accountRoutes(app, services);
  projectRoutes(app, services);
  uploadRoutes(app, services);
  feedRoutes(app, services);
  relayRoutes(app, services);
  backupRoutes(app, services);
  subscriptionRoutes(app, services);
  assistantRoutes(app, services);
  calendarRoutes(app, services);
  return app;
}
