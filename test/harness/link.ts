import { once } from 'node:events';
import { Agent, createServer, type IncomingMessage, request, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable, type Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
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
  /** Called if the body gets that far. */
  onHit?(): void;
}

export interface Fault {
  request?: BodyFault;
  /** A cut at byte 0 loses the reply to a call that took effect. */
  reply?: BodyFault;
  /** Keeps the server's reply back until this settles. A function is called as the reply comes. */
  holdReply?: Promise<unknown> | (() => Promise<unknown>);
  /** Answers with an HTML page in the server's place, as proxies and Wi-Fi logins do. */
  pageStatus?: number;
  /** Asks the server for this path instead. */
  path?: string;
  /** Is shown the request's whole body before any of it is passed on. */
  onBody?(body: Buffer): void;
}

export const LOST_REPLY: Fault = { reply: { kind: 'cut', atByte: 0 } };

export const isPart = ({ method, path }: Exchange) => method === 'PUT' && path.includes('/parts/');

export type Link = Awaited<ReturnType<typeof startLink>>;

/**
 * A loopback HTTP proxy that counts what crosses it, and breaks it on request. For a server that
 * moves, `target` gives its present address, or nothing while it is away.
 */
export async function startLink(target: string | (() => string | undefined)) {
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
    from: Readable,
    to: Writable,
    fault: BodyFault | undefined,
    count: (bytes: number) => void,
  ) {
    const endsAt = fault && fault.kind !== 'flip' ? fault.atByte : Infinity;
    const hit = () => {
      fault?.onHit?.();
      return fault?.kind;
    };
    if (endsAt === 0) return hit();
    let offset = 0;
    for await (const whole of from.iterator({ destroyOnReturn: false })) {
      const chunk = (whole as Buffer).subarray(0, endsAt - offset);
      if (
        fault?.kind === 'flip' &&
        fault.atByte >= offset &&
        fault.atByte < offset + chunk.length
      ) {
        chunk[fault.atByte - offset] ^= 0xff;
        hit();
      }
      await pace(chunk.length);
      await new Promise((resolve, reject) =>
        to.write(chunk, (error) => (error ? reject(error) : resolve(null))),
      );
      count(chunk.length);
      offset += chunk.length;
      if (offset >= endsAt) return hit();
    }
    to.end();
  }

  function openUpstream({ method, path, headers }: Exchange) {
    const url = typeof target === 'string' ? target : target();
    return url ? request(new URL(path, url), { method, headers, agent }) : null;
  }

  function forward(incoming: Readable, outgoing: ServerResponse, exchange: Exchange, fault: Fault) {
    const upstream = openUpstream({ ...exchange, path: fault.path ?? exchange.path });
    if (!upstream) return void outgoing.destroy();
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
      await (typeof fault.holdReply === 'function' ? fault.holdReply() : fault.holdReply);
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
    function answer(body: Readable) {
      if (!fault.pageStatus) return forward(body, outgoing, exchange, fault);
      body.resume().on('end', () => {
        outgoing.writeHead(fault.pageStatus ?? 200, { 'Content-Type': 'text/html' });
        outgoing.end('<html><body><h1>This is not the page that you asked for</h1></body></html>');
      });
    }

    const { onBody } = fault;
    if (!onBody) return answer(incoming);
    buffer(incoming).then(
      (body) => {
        onBody(body);
        answer(Readable.from(Buffer.from(body)));
      },
      () => outgoing.destroy(),
    );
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
    /** Brings a request to the server again, or late, with nobody waiting for its reply. */
    resend: (exchange: Exchange, body: Buffer) =>
      new Promise<boolean>((resolve) => {
        const upstream = openUpstream(exchange);
        if (!upstream) return resolve(false);
        upstream.on('response', (reply) => reply.resume().on('close', () => resolve(true)));
        upstream.on('error', () => resolve(false));
        upstream.end(body);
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
