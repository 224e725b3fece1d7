import { once } from 'node:events';
import { Agent, createServer, type IncomingMessage, request, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Writable } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';

export interface Exchange {
  method: string;
  /** With its query. */
  path: string;
  headers: IncomingMessage['headers'];
  /** The length that the request announced. */
  sizeBytes: number;
  /** Body bytes that have crossed the link so far, each way. */
  requestBytes: number;
  replyBytes: number;
  open: boolean;
}

/** `stall` leaves both ends open and silent; `flip` damages one byte. */
interface BodyFault {
  kind: 'cut' | 'stall' | 'flip';
  atByte: number;
}

export interface Fault {
  request?: BodyFault;
  /** A cut at byte 0 loses the reply to a call that took effect. */
  reply?: BodyFault;
  /** Keeps the server's reply back until this settles. */
  holdReply?: Promise<unknown>;
  /** Answers with an HTML page in the server's place, as proxies and Wi-Fi logins do. */
  pageStatus?: number;
}

export const LOST_REPLY: Fault = { reply: { kind: 'cut', atByte: 0 } };

export const isPart = ({ method, path }: Exchange) => method === 'PUT' && path.includes('/parts/');

export type Link = Awaited<ReturnType<typeof startLink>>;

/** A loopback HTTP proxy that counts what crosses it, and breaks it on request. */
export async function startLink(targetUrl: string) {
  const agent = new Agent({ keepAlive: true });
  const exchanges: Exchange[] = [];
  const rules = new Set<(exchange: Exchange) => Fault | false | undefined>();
  let down = false;
  let bytesPerSecond = Infinity;
  let busyUntil = 0;

  async function pace(bytes: number) {
    if (bytesPerSecond === Infinity) return;
    busyUntil = Math.max(busyUntil, performance.now()) + (bytes * 1000) / bytesPerSecond;
    await delay(busyUntil - performance.now());
  }

  /** Gives the kind of fault that ended the copy early, if one did. */
  async function copy(
    from: IncomingMessage,
    to: Writable,
    fault: BodyFault | undefined,
    count: (bytes: number) => void,
  ) {
    const endsAt = fault && fault.kind !== 'flip' ? fault.atByte : Infinity;
    if (endsAt === 0) return fault?.kind;
    let offset = 0;
    for await (const whole of from.iterator({ destroyOnReturn: false })) {
      const chunk = (whole as Buffer).subarray(0, endsAt - offset);
      if (
        fault?.kind === 'flip' &&
        fault.atByte >= offset &&
        fault.atByte < offset + chunk.length
      ) {
        chunk[fault.atByte - offset] ^= 0xff;
      }
      await pace(chunk.length);
      await new Promise((resolve, reject) =>
        to.write(chunk, (error) => (error ? reject(error) : resolve(null))),
      );
      count(chunk.length);
      offset += chunk.length;
      if (offset >= endsAt) return fault?.kind;
    }
    to.end();
  }

  function forward(
    incoming: IncomingMessage,
    outgoing: ServerResponse,
    exchange: Exchange,
    fault: Fault,
  ) {
    const { method, path, headers } = exchange;
    const upstream = request(new URL(path, targetUrl), { method, headers, agent });
    const cut = () => {
      upstream.destroy();
      outgoing.destroy();
    };
    const cutIfAsked = (kind: BodyFault['kind'] | undefined) => kind === 'cut' && cut();

    upstream.on('error', cut);
    outgoing.on('close', () => {
      // On a half-open connection, the server never hears that the client has gone.
      if (!outgoing.writableFinished && fault.request?.kind !== 'stall') upstream.destroy();
    });
    upstream.on('response', async (reply) => {
      await fault.holdReply;
      outgoing.writeHead(reply.statusCode ?? 502, reply.headers);
      await copy(reply, outgoing, fault.reply, (bytes) => (exchange.replyBytes += bytes)).then(
        cutIfAsked,
        cut,
      );
    });
    void copy(incoming, upstream, fault.request, (bytes) => (exchange.requestBytes += bytes)).then(
      cutIfAsked,
      cut,
    );
  }

  const server = createServer((incoming, outgoing) => {
    if (down) return void outgoing.destroy();
    const exchange: Exchange = {
      method: incoming.method ?? '',
      path: incoming.url ?? '',
      headers: incoming.headers,
      sizeBytes: Number(incoming.headers['content-length'] ?? 0),
      requestBytes: 0,
      replyBytes: 0,
      open: true,
    };
    exchanges.push(exchange);
    outgoing.on('close', () => (exchange.open = false));

    const fault: Fault = Object.assign({}, ...[...rules].map((rule) => rule(exchange)));
    if (!fault.pageStatus) return forward(incoming, outgoing, exchange, fault);
    incoming.resume().on('end', () => {
      outgoing.writeHead(fault.pageStatus ?? 200, { 'Content-Type': 'text/html' });
      outgoing.end('<html><body><h1>This is not the page that you asked for</h1></body></html>');
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function always(rule: (exchange: Exchange) => Fault | false | undefined) {
    rules.add(rule);
    return () => void rules.delete(rule);
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    exchanges,
    /** File bytes that have crossed towards the server, repeats included. */
    partBytes: () =>
      exchanges.filter(isPart).reduce((sum, { requestBytes }) => sum + requestBytes, 0),
    /** Asks the rule about every request, until the function that it returns is called. */
    always,
    /** Breaks the next request that matches, and resolves as that request arrives. */
    once: (matches: (exchange: Exchange) => boolean, fault: Fault) =>
      new Promise<Exchange>((resolve) => {
        const lift = always((exchange) => {
          if (!matches(exchange)) return false;
          lift();
          resolve(exchange);
          return fault;
        });
      }),
    limitTo: (rate: number) => void (bytesPerSecond = rate),
    cutAll: () => server.closeAllConnections(),
    setDown(isDown: boolean) {
      down = isDown;
      if (down) server.closeAllConnections();
    },
    async close() {
      server.close();
      server.closeAllConnections();
      agent.destroy();
      await once(server, 'close');
    },
  };
}
