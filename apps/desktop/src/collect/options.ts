import { setTimeout as sleep } from 'node:timers/promises';
import type { ConnectionOptions, Transport } from '@sitecairn/api-client';
import type { RelayItem } from '@sitecairn/contracts';
import type { ProjectFolder } from '../folder/layout';
import type { DeliveryRecord } from '../folder/records';
import type { Problem } from '../problems';
import type { Receipts } from './receipts';

export type CollectEvent =
  /** The server has answered, for the first time or after a failure. */
  | { type: 'connected' }
  | { type: 'progress'; project: ProjectFolder; item: RelayItem; receivedBytes: number }
  | { type: 'delivered'; project: ProjectFolder; item: RelayItem; path: string }
  /** The relay no longer holds it: it expired, was withdrawn or was collected elsewhere. */
  | { type: 'gone'; project: ProjectFolder; item: RelayItem }
  | { type: 'problem'; problem: Problem; project?: ProjectFolder; item?: RelayItem };

interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** The pause before a retry. It must settle, either way, when the signal aborts. */
  sleep(ms: number, signal: AbortSignal): Promise<void>;
}

export interface CollectOptions {
  connection: ConnectionOptions;
  account: DeliveryRecord['account'];
  /** Asked again as collecting goes on, so that a project added or moved meanwhile is served. */
  projects(): ProjectFolder[] | Promise<ProjectFolder[]>;
  /** End when nothing more can be collected, instead of waiting for new captures. */
  once?: boolean;
  signal?: AbortSignal;
  onEvent?(event: CollectEvent): void;
  clock?: Clock;
  /** How long a connection may stay silent before it is given up. */
  stallMs?: number;
  /** How long the server is asked to hold a request open for a new capture. */
  waitSeconds?: number;
}

export interface CollectOutcome {
  /** `finished` and `unreachable` end only a run with `once`. */
  ended: 'finished' | 'unreachable' | 'signed_out' | 'stopped';
  delivered: number;
  /** Captures that were seen waiting and were not confirmed. */
  uncollected: number;
}

/** What the parts of one run share. */
export interface Run {
  transport: Transport;
  account: DeliveryRecord['account'];
  clock: Clock;
  stallMs: number;
  signal: AbortSignal;
  receipts: Receipts;
  emit(event: CollectEvent): void;
}

export const systemClock: Clock = {
  now: Date.now,
  sleep: (ms, signal) => sleep(ms, undefined, { signal }),
};
