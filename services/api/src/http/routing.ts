import type { HttpBindings } from '@hono/node-server';
import type { OpenAPIHono } from '@hono/zod-openapi';
import { errorBodySchema, idSchema, MAX_RELAY_WAIT_SECONDS } from '@sitecairn/contracts';
import type { Context } from 'hono';
import * as z from 'zod';
import type { Account } from '../db/schema';

export interface Env {
  Bindings: HttpBindings;
  Variables: { requestId: string; account: Account; tokenHash: string };
}
export type App = OpenAPIHono<Env>;
export type RequestContext = Context<Env>;

interface Json<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

function json<Schema>(schema: Schema, description: string): Json<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

const refusals = {
  '4XX': json(errorBodySchema, 'The request was refused.'),
  '5XX': json(errorBodySchema, 'The server cannot do this now.'),
};

export function jsonBody<Schema>(schema: Schema): Json<Schema> & { required: true } {
  return { ...json(schema, 'At most 64 KiB.'), required: true };
}

export function jsonReply<Schema>(schema: Schema): typeof refusals & { 200: Json<Schema> } {
  return { 200: json(schema, 'Done.'), ...refusals };
}

export const emptyReply = { 204: { description: 'Done.' }, ...refusals };
export const fileReply = { 200: { description: 'The file.' }, ...refusals };
export const rangedFileReply = { 206: { description: 'The range asked for.' }, ...fileReply };
export const binary = { schema: { type: 'string', format: 'binary' } } as const;

export const idParams = z.object({ id: idSchema });

export const waitSchema = z.coerce
  .number()
  .min(0)
  .default(0)
  .transform((seconds) => Math.min(seconds, MAX_RELAY_WAIT_SECONDS))
  .meta({ description: `Seconds to wait for the first row, cut to ${MAX_RELAY_WAIT_SECONDS}.` });

export const NOT_A_CURSOR = 'must be a cursor from an earlier reply';
export const changeCursorSchema = z
  .string()
  .regex(/^\d{0,15}$/, NOT_A_CURSOR)
  .default('0')
  .transform(Number);

/** `?day=` asks the same as no `day` at all. */
export function optionalQuery<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema> | undefined> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}
