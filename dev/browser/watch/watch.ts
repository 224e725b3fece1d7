import type { Recording, RecordingEnd, WatchManifest } from '@sitecairn/capture-core';
import moment from 'moment';
import { createRecordStore } from '../files/record-store';
import { watchFiles } from '../files/volumes';
import { createRecorder } from '../media/recorder';
import { openSound } from '../media/sound';
import { clock } from '../world/clock';
import { signal } from '../world/signals';
import { BROWSER_VERSION } from '../world/system';

// The watch has storage of its own: a file and an entry for each recording, both named by its id.

/** An entry has no digest until its recording has ended. */
type Entry = Omit<WatchManifest, 'sha256'> & { sha256?: string };

const entries = createRecordStore('watch');
const recorder = createRecorder(watchFiles, 'audio/mp4', openSound);

const save = (entry: Entry): Promise<void> => entries.set(entry.captureId, JSON.stringify(entry));

async function readEntries(): Promise<Entry[]> {
  const texts = await entries.getMany(await entries.keys());
  return texts.flatMap((text) => (text ? [JSON.parse(text)] : []));
}

async function erase(captureId: string): Promise<void> {
  await entries.removeMany([captureId]);
  await watchFiles.remove(captureId);
  signal('watchChanged');
}

async function seal(entry: Entry, { durationMs, stoppedBy }: RecordingEnd): Promise<void> {
  if (!(await watchFiles.stat(entry.captureId))?.sizeBytes) return erase(entry.captureId);
  const sha256 = await watchFiles.sha256(entry.captureId);
  await save({ ...entry, sha256, durationMs, interruptReason: stoppedBy });
  signal('watchChanged');
}

/** Held, in any tab, from the start of a recording until it is sealed. */
const RECORDING = 'watch-recording';

/** `ended` resolves once the recording is hashed and waits for the phone. */
export async function startWatchRecording(): Promise<Recording> {
  const entry: Entry = {
    version: 1,
    captureId: crypto.randomUUID(),
    mimeType: recorder.mimeType,
    capturedAt: moment(clock.now()).toISOString(true),
    deviceModel: 'Browser watch',
    osVersion: BROWSER_VERSION,
  };
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(RECORDING, { mode: 'shared' }, async () => {
        await save(entry);
        const { stop, ended } = await recorder.start(entry.captureId, () => {});
        const sealed = ended.then((end) => seal(entry, end).then(() => end));
        resolve({ stop, ended: sealed });
        await sealed;
      })
      .catch(reject);
  });
}

/** What waits for the phone, including what a reload cut short. */
export async function pendingRecordings(): Promise<WatchManifest[]> {
  await navigator.locks.request(RECORDING, { ifAvailable: true }, async (idle) => {
    if (!idle) return;
    for (const entry of await readEntries()) {
      if (!entry.sha256) await seal(entry, { durationMs: null, stoppedBy: 'system' });
    }
  });
  return (await readEntries()).filter((entry): entry is WatchManifest => Boolean(entry.sha256));
}

/** The only way that a recording leaves the watch. */
export async function releaseRecording(captureId: string, sha256: string): Promise<void> {
  const entry = (await readEntries()).find((other) => other.captureId === captureId);
  if (entry?.sha256 === sha256) await erase(captureId);
}
