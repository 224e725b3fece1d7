import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import {
  type CaptureRecord,
  MAX_BODY_BYTES,
  PART_SIZE_BYTES,
  type Upload,
} from '@sitecairn/contracts';
import { afterAll, beforeAll, expect } from 'vitest';
import { startTestApi, type TestAccount, type TestApi, type TestApiOptions } from '../harness/api';

export const PART = PART_SIZE_BYTES;
export const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9]);

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
export const digestOf = async (reply: Response) =>
  sha256(new Uint8Array(await reply.arrayBuffer()));
export const refused = (call: Promise<unknown>, code: string, message: string | RegExp = '') =>
  expect(call).rejects.toMatchObject({ code, message: expect.stringMatching(message) });

/** One API for a whole test file. Tests keep apart by each using an account of their own. */
export function useApi(options?: TestApiOptions) {
  const api = {} as TestApi;
  beforeAll(async () => void Object.assign(api, await startTestApi(options)));
  afterAll(() => api.close());
  return api;
}

export type Shot = { bytes: Buffer; record: CaptureRecord };
export type Owner = Awaited<ReturnType<typeof ownerOf>>;

export const newOwner = async (api: TestApi) => ownerOf(api.url, await api.signIn());

export async function newSubscriber(api: TestApi, days = 365) {
  const owner = await newOwner(api);
  await api.subscribe(owner, days);
  return owner;
}

/** The blob files of one capture. */
export async function blobsOf(api: TestApi, { record }: Shot) {
  const [row] = await api.query('select content_id from captures where capture_id = $1', [
    record.captureId,
  ]);
  return (await api.blobFiles()).filter((path) => path.includes(row!.content_id));
}

/** An account with one project, and the steps that a phone and a desktop take. */
export async function ownerOf(url: string, account: TestAccount) {
  const { client, token } = account;
  const project = await client.saveProject(randomUUID(), 'Harbour Depot');

  function shoot(size = 1000, fields: Partial<CaptureRecord> = {}): Shot {
    const bytes = randomBytes(size);
    const record: CaptureRecord = {
      captureId: randomUUID(),
      projectId: project.id,
      sizeBytes: size,
      sha256: sha256(bytes),
      type: 'photo',
      mimeType: 'image/jpeg',
      capturedAt: '2027-07-01T01:23:45+10:00',
      lat: -33.861234,
      lon: 151.214321,
      accuracyM: 4,
      deviceModel: 'Pixel 9',
      osVersion: 'Android 16',
      source: 'phone',
      durationMs: null,
      interrupted: false,
      interruptReason: null,
      ...fields,
    };
    return { bytes, record };
  }

  async function sendMissing(upload: Upload, { bytes }: Shot) {
    for (const [start, end] of upload.missing) {
      for (let at = start; at < end; at += MAX_BODY_BYTES) {
        await client.putParts(
          upload.id,
          at / PART,
          bytes.subarray(at, Math.min(end, at + MAX_BODY_BYTES)),
        );
      }
    }
  }

  async function finish(upload: Upload, shot: Shot) {
    await sendMissing(upload, shot);
    return client.completeUpload(upload.id);
  }

  const stage = async (shot: Shot) => finish(await client.createUpload(shot.record), shot);
  const request = (path: string, init: RequestInit = {}) =>
    fetch(url + path, { ...init, headers: { Authorization: `Bearer ${token}`, ...init.headers } });

  return {
    ...account,
    project,
    shoot,
    sendMissing,
    finish,
    stage,
    request,
    download: ({ relayKey }: Upload, headers = {}) => request(`/relay/${relayKey}`, { headers }),
    async deliver(shot: Shot) {
      await client.confirmReceipt((await stage(shot)).relayKey!, shot.record.sha256);
    },
    async statusOf({ record }: Shot) {
      return (await client.getStatusChanges({})).captures.find(({ id }) => id === record.captureId);
    },
    /** A PUT on a bare socket that has promised `length` bytes and sent only `sent`. */
    async startPut(uploadId: string, part: number, length: number, sent: Buffer, at = url) {
      const socket = connect(Number(new URL(at).port), '127.0.0.1').on('error', () => {});
      await once(socket, 'connect');
      socket.write(
        `PUT /uploads/${uploadId}/parts/${part} HTTP/1.1\r\nHost: 127.0.0.1\r\n` +
          `Authorization: Bearer ${token}\r\nContent-Length: ${length}\r\n\r\n`,
      );
      await new Promise((resolve) => socket.write(sent, resolve));
      return socket;
    },
  };
}
