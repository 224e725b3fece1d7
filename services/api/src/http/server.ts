import { once } from 'node:events';
import { createServer } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { MINUTE_MS } from '../time';
import type { App } from './routing';

interface HttpServer {
  url: string;
  close(graceMs: number): Promise<void>;
}

export async function startServer(
  host: string,
  port: number,
  appAt: (url: string) => App,
): Promise<HttpServer> {
  // Longer than a proxy's usual 60 s, so the proxy never reuses a connection that is closing.
  const server = createServer({ keepAliveTimeout: 65_000 }).setTimeout(5 * MINUTE_MS);
  await once(server.listen(port, host), 'listening');
  const url = `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;

  const { fetch } = appAt(url);
  const underWay = new Set<Promise<Response>>();
  const listener = getRequestListener((request, bindings) => {
    const reply = Promise.resolve(fetch(request, bindings));
    underWay.add(reply);
    return reply.finally(() => underWay.delete(reply));
  });
  server.on('request', listener);

  return {
    url,
    async close(graceMs) {
      // Node closes only the connections that are idle at this moment; the others become so later.
      const sweep = setInterval(() => server.closeIdleConnections(), 20);
      const cutOff = setTimeout(() => server.closeAllConnections(), graceMs);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(sweep);
      clearTimeout(cutOff);
      await Promise.allSettled(underWay);
    },
  };
}
