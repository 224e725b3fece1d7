import { createWriteStream } from 'node:fs';
import { stat, statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import { addAbortSignal, finished as onceEnded, type Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { relayPath, type Transport, TransportError } from '@sitecairn/api-client';
import { MAX_JSON_BYTES, type RelayItem } from '@sitecairn/contracts';
import pMemoize from 'p-memoize';
import { CHUNK_BYTES, ifPresent, withFile } from '../folder/disk';
import { diskFull } from '../problems';
import type { Run } from './options';

type Reply = Awaited<ReturnType<Transport['exchange']>>;

/** Null on the network drives that give no figures. Downloads that start together ask once. */
const driveOf = pMemoize((folder: string) => statfs(folder).catch(() => null), { cache: false });

/** A video that cannot fit must not fill the drive and keep out the photos that can. */
async function assertRoom(folder: string, bytes: number): Promise<void> {
  const drive = await driveOf(folder);
  if (drive && drive.blocks > 0 && drive.bavail * drive.bsize < bytes) throw diskFull();
}

/** The byte of the capture that a reply starts at. Null if it is anything else, like a login page. */
function startOf({ status, headers }: Reply, asked: number, size: number): number | null {
  if (String(headers['content-type']).startsWith('text/')) return null;
  if (status === 200) return Number(headers['content-length'] ?? size) === size ? 0 : null;
  const isRest = headers['content-range'] === `bytes ${asked}-${size - 1}/${size}`;
  return status === 206 && isRest ? asked : null;
}

async function* atMost(limit: number, body: Readable): AsyncGenerator<Buffer> {
  let left = limit;
  for await (const chunk of body) {
    left -= chunk.length;
    if (left < 0) throw new TransportError('foreign_reply');
    yield chunk;
  }
}

/** Brings the file at `path` up to the item's full size, flushed. A cut keeps what has arrived. */
export async function download(
  { transport, signal, stallMs }: Run,
  item: RelayItem,
  path: string,
  onProgress: (receivedBytes: number) => void,
): Promise<void> {
  const size = item.capture.sizeBytes;
  const saved = (await ifPresent(stat(path)))?.size ?? 0;
  if (saved === size) return withFile(path, 'r+', (file) => file.sync());
  const asked = saved < size ? saved : 0;
  await assertRoom(dirname(path), size - asked);

  signal.throwIfAborted();
  const request = new AbortController();
  const giveUp = (): void => request.abort();
  const stall = setTimeout(giveUp, stallMs);
  signal.addEventListener('abort', giveUp);
  const cutShort = (): Error =>
    new TransportError(request.signal.aborted ? 'timeout' : 'unreachable');

  let body: Readable | undefined;
  try {
    const reply = await transport
      .exchange({
        url: relayPath(item.key),
        headers: { 'Accept-Encoding': 'identity', ...(asked > 0 && { Range: `bytes=${asked}-` }) },
        responseType: 'stream',
        signal: request.signal,
        timeout: 0,
      })
      .catch(() => Promise.reject(cutShort()));
    const stream = (body = addAbortSignal(request.signal, reply.data as Readable));
    const start = startOf(reply, asked, size);
    if (start === null) {
      const refusal = await json(atMost(MAX_JSON_BYTES, stream)).catch(() => null);
      throw transport.failureOf(reply.status, refusal);
    }

    const file = createWriteStream(path, {
      flags: start > 0 ? 'r+' : 'w',
      start,
      flush: true,
      highWaterMark: CHUNK_BYTES,
    });
    let received = start;
    stream.on('data', (chunk: Buffer) => {
      stall.refresh();
      received += chunk.length;
      if (received > size) stream.destroy();
      else onProgress(received);
    });
    // Not `pipeline`, which at a cut would drop the bytes that the file has yet to take.
    onceEnded(stream, () => {
      stream.unpipe(file);
      file.end();
    });
    await finished(stream.pipe(file, { end: false }));
    if (received !== size) throw cutShort();
  } finally {
    clearTimeout(stall);
    signal.removeEventListener('abort', giveUp);
    body?.destroy();
  }
}
