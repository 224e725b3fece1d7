import { isRefusal } from '@sitecairn/api-client';
import type { CaptureStatus } from '@sitecairn/contracts';
import { z } from 'zod';
import type { AccountParts } from '../account/parts';
import { isRemoteError } from '../errors';
import type { RecordStore } from '../ports';
import { mapInBatches } from '../support/batches';
import { openStoredValue, recordSlot } from '../support/stored-value';
import { SECOND, sleep } from '../support/time';
import { createTurns } from '../support/turns';
import type { Outbox } from './outbox';
import { contradicts, eventsFor } from './status-events';

const CURSOR_KEY = 'status-cursor';
const WAIT_SECONDS = 25;
/** Lets changes gather while many uploads run. */
const POLL_GAP_MS = 250;
const FAILURE_GAP_MS = 5 * SECOND;

/** Makes the next launch of the feed read everything again. */
export function rewindStatusFeed(records: RecordStore): Promise<void> {
  return records.removeMany([CURSOR_KEY]);
}

/** Learns of deliveries, expiries and backups, for as long as the app is on screen and online. */
export function followStatusFeed(parts: AccountParts, outbox: Outbox): void {
  const { api, clock, connection, foreground, library, records, scope } = parts;
  const inTurn = createTurns();
  /** Captures that changed here after the open request left, so its reply may be the older news. */
  const changedMeanwhile = new Set<string>();
  let following = new AbortController();

  /** False if the status was set aside, and has to be asked for again. */
  async function take(status: CaptureStatus): Promise<boolean> {
    // Applying no event waits for a change that is being stored.
    const capture = library.get(status.id) && (await library.apply(status.id));
    if (!capture) return true;
    if (changedMeanwhile.has(status.id) && contradicts(capture, status)) return false;
    await library.apply(status.id, ...eventsFor(capture, status));
    // The attempt may be about to hear "staged" for a copy that has since been lost.
    if (status.state === 'failed' && capture.state === 'uploading') outbox.restart(status.id);
    return true;
  }

  async function readPage(signal: AbortSignal, wait: number): Promise<{ more: boolean }> {
    const cursor = await openStoredValue(recordSlot(records, CURSOR_KEY), z.string(), '');
    changedMeanwhile.clear();
    const page = await api.getStatusChanges(
      { since: cursor.getState() || undefined, wait },
      { signal },
    );
    outbox.noteServer(true);
    const taken = await mapInBatches(page.captures, take);
    if (taken.every(Boolean)) await cursor.update(() => page.cursor);
    return page;
  }

  async function follow(signal: AbortSignal): Promise<void> {
    // The first request asks for no wait, to learn at once whether the server answers.
    let wait = 0;
    while (!signal.aborted) {
      try {
        const { more } = await readPage(signal, wait);
        wait = WAIT_SECONDS;
        if (!more) await sleep(clock, POLL_GAP_MS, signal);
      } catch (error) {
        if (signal.aborted) return;
        if (!isRemoteError(error)) parts.reportError(error);
        else if (isRefusal(error, 'invalid_request')) await rewindStatusFeed(records);
        // Networks cut idle connections, so a broken wait alone proves nothing.
        else if (wait === 0) outbox.noteServer(false);
        await sleep(clock, wait === 0 ? FAILURE_GAP_MS : POLL_GAP_MS, signal);
        wait = 0;
      }
    }
  }

  function restart(): void {
    following.abort();
    if (!connection.getState().online || !foreground.getState()) return;
    following = new AbortController();
    const { signal } = following;
    scope.run(() => inTurn(() => follow(signal)));
  }

  scope.own(() => following.abort());
  scope.own(connection.subscribe(restart));
  scope.own(foreground.subscribe(restart));
  scope.own(library.watchAll(({ id }) => void changedMeanwhile.add(id)));
  restart();
}
