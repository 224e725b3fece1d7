import { EventEmitter } from 'node:events';
import type { Exchange } from '../harness/link';

const ROUTES = {
  create: /^POST \/uploads$/,
  part: /^PUT \/uploads\//,
  check: /^GET \/uploads\//,
  complete: /^POST \/uploads\//,
  backup: /^\w+ \/backup/,
  download: /^GET \/relay\//,
  receipt: /^POST \/relay\//,
  news: /^GET \/(captures|relay)/,
  account: /./,
};
export type Route = keyof typeof ROUTES;

export const routeOf = ({ method, path }: Exchange) =>
  (Object.keys(ROUTES) as Route[]).find((route) => ROUTES[route].test(`${method} ${path}`))!;

/**
 * A run's measure of time. It counts the requests that move captures, so a schedule meets the
 * programs at much the same points on a fast machine and on a loaded one.
 */
export function watchTraffic() {
  const events = new EventEmitter().setMaxListeners(0);
  const underWay = new Set<Exchange>();
  let requests = 0;
  let quietTicks = 0;
  let over = false;

  const isBusy = () => [...underWay].some(({ open }) => open);

  function until(isDue: () => boolean) {
    return new Promise<void>((resolve) => {
      function check() {
        if (!over && !isDue()) return;
        events.off('change', check);
        resolve();
      }
      events.on('change', check);
      check();
    });
  }

  return {
    isBusy,
    requests: () => requests,
    see(exchange: Exchange) {
      const route = routeOf(exchange);
      if (route === 'news' || route === 'account') return;
      underWay.add(exchange);
      requests += 1;
      events.emit(route);
      events.emit('change');
    },
    /** A request that a fault holds is going nowhere, so time may pass over it. */
    setAside: (exchange: Exchange) => void underWay.delete(exchange),
    noteQuietTick() {
      quietTicks += 1;
      events.emit('change');
    },
    onNext: (route: Route, listener: () => void) => void events.once(route, listener),
    /** Resolves after that many beats: a request, or a tick in which nothing moves. */
    after(beats: number, orOnce = () => false) {
      const dueAt = requests + quietTicks + beats;
      return until(() => requests + quietTicks >= dueAt || orOnce());
    },
    /** Ends every wait, and drops the ambushes that are still set. */
    end() {
      over = true;
      events.emit('change');
      events.removeAllListeners();
    },
  };
}
