import { ERROR_STATUS, type ErrorBody } from '@sitecairn/contracts';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import * as z from 'zod';
import { isDatabaseOutage } from '../db/database';
import type { Logger } from '../logging';
import { Refusal } from '../refusal';
import type { Env, RequestContext } from './routing';

function refusalFor(error: Error, c: RequestContext): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof z.ZodError) {
    const faults = error.issues.map(
      ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
    );
    return new Refusal('invalid_request', `${faults.slice(0, 20).join('; ')}.`);
  }
  if (error instanceof HTTPException && error.status < 500) {
    return new Refusal('invalid_request', 'body: must be valid JSON, sent as application/json.');
  }
  if (isDatabaseOutage(error)) {
    return new Refusal('unavailable', "The server's database cannot be reached. Try again soon.");
  }
  if (c.env.incoming.destroyed && !c.env.incoming.complete) {
    return new Refusal('invalid_request', 'body: was cut short.');
  }
  return new Refusal('internal', `The server failed on request ${c.var.requestId}.`);
}

export function answerErrors(logger: Logger): ErrorHandler<Env> {
  return (failure, c) => {
    const { code, message, retryAt } = refusalFor(failure, c);
    const status = ERROR_STATUS[code];
    if (status >= 500) logger.error({ requestId: c.var.requestId, failure }, code);
    if (status === 401) c.header('WWW-Authenticate', 'Bearer');
    if (retryAt) c.header('Retry-After', retryAt.toUTCString());
    const body: ErrorBody = { error: code, message, retryAt: retryAt?.toISOString() };
    return c.json(body, status);
  };
}
