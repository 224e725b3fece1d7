import type { Hash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { MAX_BODY_BYTES } from '@sitecairn/contracts';

export interface PartBody extends AsyncIterable<Buffer> {
  /** Final once the body has been read. */
  receivedBytes: number;
}

async function* untilCut(incoming: IncomingMessage, idleMs: number): AsyncIterable<Buffer> {
  const silence = setTimeout(() => incoming.destroy(), idleMs);
  try {
    for await (const chunk of incoming.iterator({ destroyOnReturn: false })) {
      silence.refresh();
      yield chunk;
    }
  } catch {
    // The iterator gives up on what had arrived but was not yet read.
    const rest: Buffer | null = incoming.read();
    if (rest) yield rest;
  } finally {
    clearTimeout(silence);
  }
}

/**
 * A request's raw bytes. It simply ends when the connection is cut, falls silent or sends too much,
 * so that what did arrive can be kept.
 */
export function readPartBody(
  incoming: IncomingMessage,
  idleMs: number,
  hash: Hash | null,
): PartBody {
  return {
    receivedBytes: 0,
    async *[Symbol.asyncIterator]() {
      for await (const chunk of untilCut(incoming, idleMs)) {
        this.receivedBytes += chunk.length;
        if (this.receivedBytes > MAX_BODY_BYTES) return;
        hash?.update(chunk);
        yield chunk;
      }
    },
  };
}
