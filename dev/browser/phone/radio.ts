import type { Network } from '@sitecairn/capture-core';
import axios, { type AxiosAdapter, AxiosError } from 'axios';
import { conditions, watchConditions } from '../world/conditions';
import { RADIO_OFF } from '../world/locks';
import { pause } from '../world/pause';

const SLOW_LINK = { bytesPerMs: 125, roundTripMs: 300 };
const FLAKY_LINK = { lostRequests: 0.15, lostReplies: 0.15 };

const send = axios.getAdapter('xhr');
let connection = new AbortController();
let busyUntil = 0;

export const isOnline = (): boolean => navigator.onLine && !conditions.getState().airplaneMode;

export const network: Network = {
  // Browsers allow six connections a host, and the status feed holds one.
  uploadSlots: 4,
  watch(onChange) {
    const report = (): void =>
      onChange({ online: isOnline(), wifi: isOnline() && conditions.getState().wifi });
    const listening = new AbortController();
    const unwatch = watchConditions(['airplaneMode', 'wifi'], report);
    addEventListener('online', report, listening);
    addEventListener('offline', report, listening);
    report();
    return () => {
      unwatch();
      listening.abort();
    };
  },
};

// Losing or swapping the connection cuts every request that is open.
network.watch(({ online }) => {
  connection.abort();
  connection = new AbortController();
  busyUntil = 0;
  if (online) return;
  const changed = new Promise((resolve) => (connection.signal.onabort = resolve));
  void navigator.locks.request(RADIO_OFF, () => changed);
});

function slowLinkDelayMs(body: unknown): number {
  const now = performance.now();
  busyUntil =
    Math.max(busyUntil, now) + (body instanceof Blob ? body.size / SLOW_LINK.bytesPerMs : 0);
  return busyUntil - now + SLOW_LINK.roundTripMs;
}

const isLost = (share: number): boolean => conditions.getState().flakyLink && Math.random() < share;

/** Sends the app's requests under the present conditions. */
export const radioAdapter: AxiosAdapter = async (request) => {
  const cut = connection.signal;
  const signal =
    request.signal instanceof AbortSignal ? AbortSignal.any([cut, request.signal]) : cut;
  const noSignal = (): AxiosError => new AxiosError('No signal', AxiosError.ERR_NETWORK, request);

  if (conditions.getState().slowLink) await pause(slowLinkDelayMs(request.data), signal);
  if (!isOnline() || isLost(FLAKY_LINK.lostRequests)) throw noSignal();
  const reply = await send({ ...request, signal }).catch((error) => {
    throw cut.aborted ? noSignal() : error;
  });
  if (isLost(FLAKY_LINK.lostReplies)) throw noSignal();
  return reply;
};
