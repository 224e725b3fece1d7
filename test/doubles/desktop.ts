import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import {
  type ConnectionOptions,
  createApiClient,
  createTransport,
  relayPath,
} from '@sitecairn/api-client';
import type { RelayItem } from '@sitecairn/contracts';

/** A desktop that takes one step when a test tells it to, and keeps no files. */
export function createDesktopDouble(connection: ConnectionOptions) {
  const api = createApiClient(connection);
  const transport = createTransport(connection);

  /** Everything that waits, oldest first: for these projects, or for all of the account's. */
  async function listRelay(projectId?: string[]) {
    const items: RelayItem[] = [];
    let after: string | undefined;
    do {
      const page = await api.listRelay({ projectId, after });
      items.push(...page.items);
      after = page.next ?? undefined;
    } while (after);
    return items;
  }

  /** The size and digest of what the relay serves. */
  async function download(item: RelayItem) {
    const reply = await transport.exchange({ url: relayPath(item.key), responseType: 'stream' });
    const body: Readable = reply.data;
    if (reply.status !== 200) {
      throw transport.failureOf(reply.status, await json(body).catch(() => null));
    }
    const hash = createHash('sha256');
    let sizeBytes = 0;
    for await (const chunk of body) {
      hash.update(chunk);
      sizeBytes += chunk.length;
    }
    return { sizeBytes, sha256: hash.digest('hex') };
  }

  function confirm(item: RelayItem, sha256 = item.capture.sha256) {
    return api.confirmReceipt(item.key, sha256);
  }

  async function receive(item: RelayItem) {
    const { sha256 } = await download(item);
    if (sha256 !== item.capture.sha256) {
      throw new Error(`The relay served ${sha256} for a capture of ${item.capture.sha256}.`);
    }
    await confirm(item, sha256);
  }

  async function receiveAll(projectId?: string[]) {
    const items = await listRelay(projectId);
    for (const item of items) await receive(item);
    return items;
  }

  return { listProjects: api.listProjects, listRelay, download, confirm, receive, receiveAll };
}
