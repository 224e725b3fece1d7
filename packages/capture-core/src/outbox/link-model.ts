import { TransportError } from '@sitecairn/api-client';
import { MAX_BODY_BYTES, PART_SIZE_BYTES } from '@sitecairn/contracts';
import type { Clock } from '../ports';
import { SECOND } from '../support/time';
import { isProxyLimit, isTimeout } from './failure';

/** Rates are bytes a millisecond. */
const FIRST_GUESS_RATE = (4 * PART_SIZE_BYTES) / SECOND;
/** Below this, two requests side by side could both miss their deadline. */
const CRAWL_RATE = 8192 / SECOND;
const FRUITLESS_CUT_SLOWDOWN = 4;

/** How much sending time is kept in flight: enough to fill the link, little to lose in a cut. */
const MIN_HORIZON_MS = 1.2 * SECOND;
const MAX_HORIZON_MS = 4 * SECOND;
const HORIZON_ROUND_TRIPS = 2.5;
/** Few, because a cut loses the unfinished part of each. */
const REQUESTS_A_WINDOW = 3;

const MIN_DEADLINE_MS = 15 * SECOND;
const MAX_DEADLINE_MS = 45 * SECOND;

/** What the phone has learnt of its connection, and how much to send over it. */
export interface LinkModel {
  /** Bytes to keep in flight. */
  windowBytes(): number;
  requestBytes(): number;
  /** How long these bytes take at the pace at which replies now come back. */
  paceMs(bytes: number): number;
  /** So slow that requests must go strictly one at a time. */
  isCrawling(): boolean;
  deadlineMs(bytesInFlight: number): number;
  /** Runs a request that carries this many file bytes, and learns from how it ends. */
  observe<T>(bytes: number, request: () => Promise<T>): Promise<T>;
  acknowledgedBytes(): number;
  /** For another connection, of which nothing is known. */
  reset(): void;
}

const clamp = (value: number, low: number, high: number): number =>
  Math.max(low, Math.min(value, high));

export function createLinkModel(clock: Clock, slots: number): LinkModel {
  const unknown = {
    rate: null as number | null,
    roundTripMs: null as number | null,
    lastReplyMs: 0,
    /** A part has arrived since the last cut. */
    hasCarried: false,
    /** Halves when a request breaks, and creeps back up. */
    cautionBytes: MAX_BODY_BYTES,
    proxyLimitBytes: MAX_BODY_BYTES,
  };
  let link = { ...unknown };
  let acknowledged = 0;

  const rate = (): number => link.rate ?? FIRST_GUESS_RATE;
  const horizonMs = (): number =>
    clamp(HORIZON_ROUND_TRIPS * (link.roundTripMs ?? 0), MIN_HORIZON_MS, MAX_HORIZON_MS);
  const isCrawling = (): boolean =>
    rate() < CRAWL_RATE ||
    (link.cautionBytes < MAX_BODY_BYTES && rate() * horizonMs() < PART_SIZE_BYTES);
  const windowBytes = (): number =>
    isCrawling()
      ? PART_SIZE_BYTES
      : clamp(rate() * horizonMs(), 2 * PART_SIZE_BYTES, slots * MAX_BODY_BYTES);

  function learnRate(bytesMeanwhile: number, elapsedMs: number): void {
    const sample = bytesMeanwhile / elapsedMs;
    // A quick answer with a low rate only shows that there was little to send.
    const slowedDown = sample < rate() && elapsedMs > horizonMs();
    link.rate = slowedDown ? sample : Math.max(sample, rate());
    link.lastReplyMs = elapsedMs;
    link.hasCarried = true;
    link.cautionBytes = Math.min(link.cautionBytes + PART_SIZE_BYTES, MAX_BODY_BYTES);
  }

  function learnFailure(
    error: unknown,
    bytes: number,
    bytesMeanwhile: number,
    untriedRate: number | null,
  ): void {
    if (isProxyLimit(error)) {
      link.proxyLimitBytes = Math.min(link.proxyLimitBytes, bytes / 2);
    } else if (isTimeout(error)) {
      if (bytesMeanwhile === 0) link.rate = 0;
    } else if (error instanceof TransportError && error.code === 'unreachable') {
      // Some proxies hang up on a large body without a word.
      link.cautionBytes = Math.min(link.cautionBytes, bytes / 2);
      // Requests that share a slow link can all be cut before any has brought a whole part.
      if (untriedRate && bytesMeanwhile === 0) link.rate = untriedRate / FRUITLESS_CUT_SLOWDOWN;
      link.hasCarried = false;
    }
  }

  return {
    windowBytes,
    isCrawling,
    acknowledgedBytes: () => acknowledged,
    reset: () => void (link = { ...unknown }),

    requestBytes() {
      const share = windowBytes() / Math.min(REQUESTS_A_WINDOW, slots);
      const parts = Math.floor(
        Math.min(share, link.cautionBytes, link.proxyLimitBytes) / PART_SIZE_BYTES,
      );
      return Math.max(1, parts) * PART_SIZE_BYTES;
    },

    paceMs: (bytes) => Math.min(link.lastReplyMs, horizonMs()) * Math.min(1, bytes / windowBytes()),

    deadlineMs: (bytesInFlight) =>
      link.rate
        ? Math.min(MIN_DEADLINE_MS + (4 * bytesInFlight) / link.rate, MAX_DEADLINE_MS)
        : MAX_DEADLINE_MS,

    async observe(bytes, request) {
      const startedAt = clock.uptime();
      const acknowledgedBefore = acknowledged;
      const untriedRate = link.hasCarried ? null : rate();
      try {
        const reply = await request();
        const elapsedMs = Math.max(1, clock.uptime() - startedAt);
        acknowledged += bytes;
        if (bytes > 0) learnRate(acknowledged - acknowledgedBefore, elapsedMs);
        link.roundTripMs = Math.min(link.roundTripMs ?? Infinity, elapsedMs);
        return reply;
      } catch (error) {
        if (bytes > 0) learnFailure(error, bytes, acknowledged - acknowledgedBefore, untriedRate);
        throw error;
      }
    },
  };
}
