import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import pMap from 'p-map';
import * as z from 'zod';
import type { BlobStore } from './blob-store';

export interface S3Options {
  /** Includes the bucket. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const TIMEOUT_MS = 30_000;

const xml = new XMLParser({
  parseTagValue: false,
  isArray: (tag) => tag === 'Contents' || tag === 'CommonPrefixes',
});

const listingSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string() })).default([]),
    CommonPrefixes: z.array(z.object({ Prefix: z.string() })).default([]),
    NextContinuationToken: z.string().optional(),
  }),
});

export function createS3Store({ url, ...credentials }: S3Options): BlobStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const bucket = url.replace(/\/+$/, '');

  /** The reply's body, or null for a 404. */
  async function send(path: string, init: RequestInit = {}): Promise<Buffer | null> {
    const reply = await client.fetch(`${bucket}/${path}`, {
      ...init,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = Buffer.from(await reply.arrayBuffer());
    if (reply.ok) return body;
    if (reply.status === 404) return null;
    const failure = new Error(`The S3 store answered ${reply.status}.`);
    throw reply.status === 507 ? Object.assign(failure, { code: 'ENOSPC' }) : failure;
  }

  async function sendToBucket(path: string, init?: RequestInit): Promise<Buffer> {
    const body = await send(path, init);
    if (!body) throw new Error('The S3 bucket does not exist.');
    return body;
  }

  async function upload(key: string, body: Buffer): Promise<void> {
    // With this header the store refuses bytes that were damaged on the way to it.
    const headers = { 'Content-MD5': createHash('md5').update(body).digest('base64') };
    await sendToBucket(key, { method: 'PUT', headers, body: body as Buffer<ArrayBuffer> });
  }

  async function* list(path: string): AsyncIterable<string> {
    const prefix = `${path}/`;
    const query = new URLSearchParams({ 'list-type': '2', delimiter: '/', prefix });
    for (;;) {
      const page = listingSchema.parse(xml.parse(await sendToBucket(`?${query}`))).ListBucketResult;
      yield* page.Contents.map(({ Key }) => Key.slice(prefix.length)).filter(Boolean);
      yield* page.CommonPrefixes.map(({ Prefix }) => Prefix.slice(prefix.length, -1));
      if (!page.NextContinuationToken) return;
      query.set('continuation-token', page.NextContinuationToken);
    }
  }

  async function remove(key: string): Promise<void> {
    await send(key, { method: 'DELETE' });
  }

  return {
    list,
    remove,
    createRoot: (root) => upload(`${root}.root`, Buffer.alloc(0)),
    hasRoot: async (root) => (await send(`${root}.root`, { method: 'HEAD' })) !== null,
    put: async (key, source) => upload(key, await buffer(source)),
    get: (key) => send(key),
    async removeFolder(path) {
      await pMap(list(path), (name) => remove(`${path}/${name}`), { concurrency: 8 });
      // Stores with real folders, such as SeaweedFS, go on listing an empty one.
      await remove(`${path}/`);
    },
  };
}
