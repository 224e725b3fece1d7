import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { WATCH_INBOX_FOLDER, type WatchManifest } from '@sitecairn/capture-core';
import { sample } from '../harness/node-ports';
import type { HeadlessPhone } from '../harness/phone';
import { sha256Of } from './fixtures';

const tone = sample('tone.aac');

export function recordOnWatch(phone: HeadlessPhone) {
  const manifest: WatchManifest = {
    version: 1,
    captureId: randomUUID(),
    sha256: sha256Of(tone),
    mimeType: 'audio/aac',
    capturedAt: new Date(phone.clock.now()).toISOString().replace('Z', '+00:00'),
    durationMs: 3042,
    deviceModel: 'Watch',
    osVersion: 'watchOS 26',
  };
  phone.clock.advance(3042);

  async function send(bytes = tone) {
    const stem = join(phone.root, WATCH_INBOX_FOLDER, manifest.captureId);
    await mkdir(join(phone.root, WATCH_INBOX_FOLDER), { recursive: true });
    await writeFile(`${stem}.media`, bytes);
    await writeFile(`${stem}.draft`, JSON.stringify(manifest));
    await rename(`${stem}.draft`, `${stem}.json`);
    phone.watchNews.set(null);
  }
  return { id: manifest.captureId, manifest, send };
}
