import { ERROR_STATUS, errorBodySchema } from '@sitecairn/contracts';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { ApiError, TransportError } from './errors';

export const DEFAULT_TIMEOUT_MS = 10_000;

export interface ConnectionOptions {
  baseUrl: string;
  token?: string;
  /** Called when the API itself says that the sign-in has ended. */
  onUnauthorized?: () => void;
  /** For a host's own axios settings, such as Node's keep-alive agents. */
  http?: AxiosRequestConfig;
}

export interface Transport {
  /** Any answer at all, unchecked. */
  exchange(request: AxiosRequestConfig): Promise<AxiosResponse>;
  /** The error that an unexpected answer stands for. */
  failureOf(status: number, body: unknown): Error;
  json<Schema extends z.ZodType>(
    schema: Schema,
    request: AxiosRequestConfig,
  ): Promise<z.output<Schema>>;
  empty(request: AxiosRequestConfig): Promise<void>;
}

export function createTransport(options: ConnectionOptions): Transport {
  const http = axios.create({
    baseURL: options.baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    // The API never redirects, and following one makes Node keep a copy of each body.
    maxRedirects: 0,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
    ...options.http,
  });

  async function exchange(request: AxiosRequestConfig): Promise<AxiosResponse> {
    try {
      return await http.request(request);
    } catch (error) {
      // The axios error is left behind: it carries the token and the body.
      if (axios.isCancel(error)) throw new TransportError('aborted');
      if (!axios.isAxiosError(error)) throw error;
      throw new TransportError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
    }
  }

  function failureOf(status: number, body: unknown): Error {
    const { data: refusal } = errorBodySchema.safeParse(body);
    if (!refusal || ERROR_STATUS[refusal.error] !== status) {
      return new TransportError('foreign_reply', status);
    }
    if (refusal.error === 'unauthorized') options.onUnauthorized?.();
    return new ApiError(refusal);
  }

  return {
    exchange,
    failureOf,
    async json(schema, request) {
      const { status, data } = await exchange(request);
      const reply = status === 200 ? schema.safeParse(data) : null;
      if (!reply?.success) throw failureOf(status, data);
      return reply.data;
    },
    async empty(request) {
      const { status, data } = await exchange(request);
      if (status !== 204) throw failureOf(status, data);
    },
  };
}
