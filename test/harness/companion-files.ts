import { execFileSync } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type CaptureRecord, captureRecordSchema } from '@sitecairn/contracts';
import { expect, onTestFinished } from 'vitest';

export const DAY = '2027-03-14';

export function scratchFolder() {
  const folder = realpathSync(mkdtempSync(join(tmpdir(), 'sitecairn-desktop-')));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function sha256Of(bytes: Buffer) {
  return createHash('sha256').update(bytes).digest('hex');
}

export function captureOf(bytes: Buffer, fields: Partial<CaptureRecord> = {}) {
  return captureRecordSchema.parse({
    captureId: randomUUID(),
    projectId: randomUUID(),
    sizeBytes: bytes.length,
    sha256: sha256Of(bytes),
    type: 'photo',
    mimeType: 'image/jpeg',
    capturedAt: `${DAY}T09:35:12+01:00`,
    deviceModel: 'Pixel 9',
    osVersion: 'Android 16',
    source: 'phone',
    interrupted: false,
    ...fields,
  });
}

/** The day holds these captures once each, with one record, row and checksum, and nothing else. */
export function expectDayToHold(dayFolder: string, captures: CaptureRecord[]) {
  const read = (path: string) => readFileSync(join(dayFolder, path));
  const lines = (path: string) => read(path).toString().trimEnd().split(/\r?\n/);
  const recordNames = readdirSync(join(dayFolder, 'records')).sort();
  const names = recordNames.map((name) => name.replace(/\.json$/, ''));

  const held = names.map((name) => ({
    ...JSON.parse(read(`records/${name}.json`).toString()).capture,
    sha256: sha256Of(read(name)),
  }));
  const byId = (a: CaptureRecord, b: CaptureRecord) => a.captureId.localeCompare(b.captureId);
  expect(held.sort(byId)).toEqual([...captures].sort(byId));
  expect(readdirSync(dayFolder).sort()).toEqual([...names, 'SHA256SUMS', 'index.csv', 'records']);

  const rows = lines('index.csv').slice(1);
  expect(rows.map((row) => row.split(/[,;\t]/)[0]).sort()).toEqual(names);
  const summed = lines('SHA256SUMS').map((line) => line.slice(66));
  expect(summed.sort()).toEqual([...names, ...recordNames.map((name) => `records/${name}`)]);
  execFileSync('sha256sum', ['-c', '--strict', '--quiet', 'SHA256SUMS'], { cwd: dayFolder });
}
