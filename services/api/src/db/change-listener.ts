import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from '../logging';
import { connectionOptions } from './database';

export const CHANGE_CHANNEL = 'capture_changes';

const RECONNECT_MS = 1000;
const EVERYONE = Symbol('everyone');

interface Wait<T> {
  accountId: string;
  seconds: number;
  signal: AbortSignal;
  look(): Promise<T[]>;
}

export interface ChangeListener {
  /** Looks again after each change to the account, on any node, until it finds rows or time is up. */
  waitForRows<T>(wait: Wait<T>): Promise<T[]>;
  /** Also ends every wait. */
  close(): Promise<void>;
}

export async function listenForChanges(
  databaseUrl: string,
  logger: Logger,
): Promise<ChangeListener> {
  const changes = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let reconnect: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    const attempt = (client = new pg.Client(connectionOptions(databaseUrl)));
    attempt.on('notification', ({ payload }) => changes.emit(`account:${payload}`));
    attempt.on('error', (failure) => logger.warn({ failure }, 'change listener lost'));
    attempt.once('end', () => {
      if (!closed) reconnect = setTimeout(connect, RECONNECT_MS);
    });
    try {
      await attempt.connect();
      await attempt.query(`listen ${CHANGE_CHANNEL}`);
      // Whatever changed while nobody listened was not announced.
      changes.emit(EVERYONE);
    } catch {
      await attempt.end();
    }
  }
  await connect();

  return {
    async waitForRows({ accountId, seconds, signal, look }) {
      const deadline = performance.now() + seconds * 1000;
      const topic = `account:${accountId}`;
      for (;;) {
        let wake = (): void => {};
        const woken = new Promise<void>((resolve) => (wake = resolve));
        // Listening starts before looking, so a change in between is not missed.
        changes.on(topic, wake).on(EVERYONE, wake);
        signal.addEventListener('abort', wake);
        const left = Math.max(0, deadline - performance.now());
        const timer = setTimeout(wake, left);
        try {
          const rows = await look();
          if (rows.length > 0 || left === 0 || closed || signal.aborted) return rows;
          await woken;
        } finally {
          clearTimeout(timer);
          changes.off(topic, wake).off(EVERYONE, wake);
          signal.removeEventListener('abort', wake);
        }
      }
    },
    async close() {
      closed = true;
      clearTimeout(reconnect);
      changes.emit(EVERYONE);
      await client.end();
    },
  };
}
