import { WATCH_INBOX_FOLDER, type WatchLink, type WatchManifest } from '@sitecairn/capture-core';
import { appFiles, watchFiles } from '../files/volumes';
import { conditions, watchConditions } from '../world/conditions';
import { onSignal } from '../world/signals';
import { pendingRecordings, releaseRecording } from './watch';

const listeners = new Set<() => void>();

const isConnected = (): boolean => conditions.getState().watchConnected;

async function deliver(manifest: WatchManifest): Promise<void> {
  const path = `${WATCH_INBOX_FOLDER}/${manifest.captureId}`;
  if (await appFiles.stat(`${path}.json`)) return;
  await appFiles.makeFolder(WATCH_INBOX_FOLDER);
  await appFiles.write(`${path}.media`, await watchFiles.open(manifest.captureId));
  await appFiles.write(`${path}.json`, new Blob([JSON.stringify(manifest)]));
}

/** One exchange at a time. While the watch is out of reach, nothing crosses either way. */
async function overTheAir(exchange: () => Promise<void>): Promise<void> {
  await navigator.locks.request('watch-link', async () => {
    if (isConnected()) await exchange();
  });
}

async function transfer(): Promise<void> {
  await overTheAir(async () => {
    for (const manifest of await pendingRecordings()) await deliver(manifest);
  });
  listeners.forEach((notify) => notify());
}

watchConditions(['watchConnected'], transfer);
onSignal('watchChanged', transfer);
void transfer();

export const watchLink: WatchLink = {
  status: async () => (isConnected() ? 'connected' : 'disconnected'),
  watch(onChange) {
    listeners.add(onChange);
    return () => void listeners.delete(onChange);
  },
  acknowledge: (captureId, sha256) => overTheAir(() => releaseRecording(captureId, sha256)),
  requestAgain: transfer,
};
