import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Capture, TEMPORARY_PROJECT_ID } from '@sitecairn/capture-core';
import { STORAGE_QUOTA_BYTES } from '@sitecairn/contracts';
import type { PhoneView } from '../programs/phone';
import type { Scene } from '../scene';
import type { ServerView } from '../server-history';

function owesBackup(capture: Capture, { settings, user }: PhoneView, server: ServerView) {
  const { backupState, localFile, sizeBytes, state } = capture;
  const isWanted =
    settings.cloudBackup && user.subscriptionActive && state !== 'held' && localFile === 'present';
  const fits = server.usedBytes + sizeBytes <= STORAGE_QUOTA_BYTES;
  return isWanted && (backupState === 'none' || (backupState === 'storage_full' && fits));
}

export const asksForRelaunch = ({ notices }: PhoneView) =>
  notices.some(({ kind }) => kind === 'recovery_incomplete');

/** What the three programs still have to do, or to agree on. */
export function* unfinishedWork(
  { mediaWritten, projects }: Scene,
  phone: PhoneView,
  server: ServerView,
) {
  for (const path of mediaWritten) {
    if (!phone.captures.some(({ localPath }) => localPath === path))
      yield `${path} is not in the library`;
  }
  if (asksForRelaunch(phone)) yield 'recovery is incomplete';

  for (const capture of phone.captures) {
    const { id, state, lastError, backupState } = capture;
    const { delivery = 'unknown', backup = 'none', contentId } = server.captures.get(id) ?? {};
    const hasArrived =
      capture.projectId === TEMPORARY_PROJECT_ID
        ? state === 'held'
        : state === 'delivered' && delivery === 'delivered';
    if (!hasArrived) {
      yield `${id} is ${state}${lastError ? ` (${lastError})` : ''} on the phone and ${delivery} on the server`;
    }

    const isAgreed = capture.backupKey === (backup === 'stored' ? contentId : null);
    const isPending = backupState === 'pending' || backup === 'pending';
    if (!isAgreed || isPending || owesBackup(capture, phone, server)) {
      yield `the backup of ${id} is ${backupState} on the phone and ${backup} on the server`;
    }
  }

  if (phone.user.storageUsedBytes !== server.usedBytes) {
    yield `the phone shows ${phone.user.storageUsedBytes} bytes in use, and the server ${server.usedBytes}`;
  }
  for (const { id, folder } of projects) {
    const names = readdirSync(join(folder, '.sitecairn', id));
    for (const name of names) if (name.endsWith('.part')) yield `the computer still has ${name}`;
  }
}
