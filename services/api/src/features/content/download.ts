import { type ByteRange, fileNameOf, isKnownMediaType } from '@sitecairn/contracts';
import parseRange from 'range-parser';
import type { Capture } from '../../db/schema';
import type { RequestContext } from '../../http/routing';
import { Refusal } from '../../refusal';
import type { Storage } from '../../storage';
import { reportDamage } from './damage';
import { DamagedContent, readContent } from './reader';

/** The one range asked for. Null means the whole file, which HTTP allows for any other form. */
function requestedRange(c: RequestContext, sizeBytes: number, etag: string): ByteRange | null {
  const header = c.req.header('Range');
  if (!header?.startsWith('bytes=') || (c.req.header('If-Range') ?? etag) !== etag) return null;
  // range-parser refuses a suffix longer than the file, where HTTP asks for all of it.
  if (Number(/^bytes=-(\d+)$/.exec(header)?.[1]) > sizeBytes) return [0, sizeBytes];
  const ranges = parseRange(sizeBytes, header, { combine: true });
  if (typeof ranges === 'number') {
    c.header('Content-Range', `bytes */${sizeBytes}`);
    throw new Refusal('range_not_satisfiable', `Range: the file has ${sizeBytes} bytes.`);
  }
  const [range, another] = ranges;
  return range && !another ? [range.start, range.end + 1] : null;
}

/** Streams a capture's bytes, honouring `Range`. */
export async function sendContent(
  c: RequestContext,
  storage: Storage,
  capture: Capture,
): Promise<Response> {
  const etag = `"${capture.sha256}"`;
  const range = requestedRange(c, capture.sizeBytes, etag);
  const [start, end] = range ?? [0, capture.sizeBytes];
  const pieces = readContent(storage, capture.contentId, [start, end])[Symbol.asyncIterator]();

  async function nextPiece(): Promise<IteratorResult<Buffer>> {
    try {
      return await pieces.next();
    } catch (error) {
      if (!(error instanceof DamagedContent)) throw error;
      await reportDamage(storage, capture, error.damage);
      throw new Refusal('not_found', 'The server no longer has this file.');
    }
  }

  // Read before the headers leave, while a failure can still be an error reply.
  const first = await nextPiece();
  const body = new ReadableStream<Uint8Array>({
    start: (stream) => stream.enqueue(first.value),
    async pull(stream) {
      const piece = await nextPiece().catch((failure: unknown) => {
        storage.logger.warn({ requestId: c.var.requestId, failure }, 'download cut short');
        c.env.outgoing.destroy();
      });
      if (piece && !piece.done) stream.enqueue(piece.value);
      else stream.close();
    },
  });

  const playable = isKnownMediaType(capture.mimeType);
  return c.body(body, range ? 206 : 200, {
    'Content-Type': playable ? capture.mimeType : 'application/octet-stream',
    'Content-Disposition': `${playable ? 'inline' : 'attachment'}; filename="${fileNameOf(capture)}"`,
    'Content-Length': String(end - start),
    'Accept-Ranges': 'bytes',
    ETag: etag,
    ...(range && { 'Content-Range': `bytes ${start}-${end - 1}/${capture.sizeBytes}` }),
  });
}
