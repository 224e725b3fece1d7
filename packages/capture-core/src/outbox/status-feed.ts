import { isRefusal } from '@sitecairn/api-client';
import type { CaptureStatus } from '@sitecairn/contracts';
import * as z from 'zod';
import type { AccountParts } from '../account/parts';
import type { Capture } from '../captures/capture';
import { isRemoteError } from '../errors';
import type { RecordStore } from '../ports';
import { mapInBatches } from '../support/batches';
import { openStoredValue, recordSlot } from '../support/stored-value';
import { SECOND, sleep } from '../support/time';
import { createTurns } from '../support/turns';
import type { Outbox } from './outbox';
import { contradicts, eventsFor, hasStrayReservation } from './status-events';

const CURSOR_KEY = 'status-cursor';
const WAIT_SECONDS = 25;
const UNSETTLED_WAIT_SECONDS = 3;
/** Lets changes gather while many uploads run. */
const POLL_GAP_MS = 250;
const FAILURE_GAP_MS = 5 * SECOND;

/** Makes the next launch of the feed read everything again. */
export function rewindStatusFeed(records: RecordStore): Promise<void> {
  return records.removeMany([CURSOR_KEY]);
}

/**
 * Learns of deliveries, expiries and backups, for as long as the app is on screen and online.
 *
 * The feed and the replies to the phone's own calls can overtake each other. Where they differ, the
 * next page decides: it brings a newer status, or by its silence confirms the last one.
 */
export function followStatusFeed(parts: AccountParts, outbox: Outbox): void {
  const { api, clock, connection, foreground, library, records, scope } = parts;
  const inTurn = createTurns();
  /** Captures that changed here after the open request left, so its reply may be the older news. */
  const changedMeanwhile = new Set<string>();
  const lastHeard = new Map<string, CaptureStatus>();
  /** Captures whose last status a reply has contradicted, or still may. */
  const unsettled = new Set<string>();
  let readUpTo: string | undefined;
  let following = new AbortController();

  async function take(status: CaptureStatus, signal: AbortSignal): Promise<void> {
    const { id } = status;
    if (!library.get(id)) return;
    lastHeard.set(id, status);
    unsettled.add(id);
    const awaitsReply = outbox.isWorkingOn(id);
    // Applying no event waits for a change that is being stored.
    const before = await library.apply(id);
    if (changedMeanwhile.has(id) && contradicts(before, status)) return;
    const capture = await library.apply(id, ...eventsFor(before, status));
    if (hasStrayReservation(capture, status)) await api.cancelBackup(id, { signal });
    if (!awaitsReply && !contradicts(capture, status)) unsettled.delete(id);
  }

  async function readPage(signal: AbortSignal, wait: number): Promise<{ more: boolean }> {
    const cursor = await openStoredValue(recordSlot(records, CURSOR_KEY), z.string(), '');
    changedMeanwhile.clear();
    const page = await api.getStatusChanges(
      { since: (readUpTo ?? cursor.getState()) || undefined, wait },
      { signal },
    );
    outbox.noteServer(true);
    const standing = page.more ? [] : [...unsettled].flatMap((id) => lastHeard.get(id) ?? []);
    const news = new Map([...standing, ...page.captures].map((status) => [status.id, status]));
    await mapInBatches([...news.values()], (status) => take(status, signal));
    readUpTo = page.cursor;
    // The next launch has to hear again whatever is unsettled.
    if (unsettled.size === 0) await cursor.update(() => page.cursor);
    return page;
  }

  function noteChange(capture: Capture): void {
    changedMeanwhile.add(capture.id);
    const status = lastHeard.get(capture.id);
    if (status && contradicts(capture, status)) unsettled.add(capture.id);
  }

  async function follow(signal: AbortSignal): Promise<void> {
    // The first request asks for no wait, to learn at once whether the server answers.
    let wait = 0;
    while (!signal.aborted) {
      try {
        const { more } = await readPage(signal, wait);
        wait = unsettled.size > 0 ? UNSETTLED_WAIT_SECONDS : WAIT_SECONDS;
        if (!more) await sleep(clock, POLL_GAP_MS, signal);
      } catch (error) {
        if (signal.aborted) return;
        if (!isRemoteError(error)) parts.reportError(error);
        else if (isRefusal(error, 'invalid_request')) readUpTo = '';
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
  scope.own(library.watchAll(noteChange));
  restart();
}
