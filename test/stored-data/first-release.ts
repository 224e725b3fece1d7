import { cp, readFile } from 'node:fs/promises';
import type { Capture } from '@sitecairn/capture-core';
import { onTestFinished } from 'vitest';
import { startTestApi } from '../harness/api';
import { createPhone } from '../harness/phone';

// One account, as the first release left it on a phone and on the server at the same moment.
// Never update these samples: every later release has to open them.

const at = (path: string) => new URL(`samples/${path}`, import.meta.url);
const textOf = (path: string) => readFile(at(path), 'utf8');

interface Facts {
  savedAt: string;
  email: string;
  /** A sign-in that only the sample database knows. */
  token: string;
  project: { id: string; name: string };
  captures: Record<
    'delivered' | 'backedUp' | 'staged' | 'unfinished' | 'queued' | 'held',
    Pick<
      Capture,
      | 'id'
      | 'projectId'
      | 'type'
      | 'sizeBytes'
      | 'sha256'
      | 'capturedAt'
      | 'lat'
      | 'state'
      | 'backupState'
      | 'localFile'
    >
  >;
  /** Up to its last whole frame. The file in the sample goes on into the next. */
  cutRecording: Pick<Capture, 'id' | 'sizeBytes' | 'sha256'>;
  watchRecording: Pick<Capture, 'id' | 'sha256'>;
}

export const facts: Facts = JSON.parse(await textOf('facts-1.json'));

/** Today's API, started on the sample's database and blobs at the time when they were saved. */
export async function openSampleServer() {
  const api = await startTestApi();
  onTestFinished(() => api.close());
  await api.stop();
  await api.query('drop schema public, drizzle cascade; create schema public');
  await api.query(await textOf('server-1/database.sql'));
  await cp(at('server-1/store'), api.storageDir, { recursive: true });
  api.clock.advance(Date.parse(facts.savedAt) - api.clock.now().getTime());
  await api.restart();
  return api;
}

/** An offline phone that holds the sample, with its app not yet launched. */
export async function samplePhone(baseUrl = 'http://127.0.0.1:0') {
  const phone = createPhone({ baseUrl });
  onTestFinished(() => phone.close());
  phone.setOnline(false);
  phone.clock.set(Date.parse(facts.savedAt));
  await cp(at('phone-1/library'), phone.root, { recursive: true });
  await phone.ports.secrets.write(await textOf('phone-1/keychain.txt'));
  const rows: Record<string, string> = JSON.parse(await textOf('phone-1/index.json'));
  for (const [key, row] of Object.entries(rows)) await phone.ports.records.set(key, row);
  return phone;
}
