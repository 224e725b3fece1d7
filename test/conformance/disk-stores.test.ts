import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createDiskFiles, createDiskRecords } from '../harness/disk-stores';
import { fileStoreCases } from './file-store';
import { recordStoreCases } from './record-store';

async function emptyFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'sitecairn-store-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

describe('files on disk', () => {
  test.for(fileStoreCases((body) => body as Buffer))('$name', async ({ run }) => {
    await expect(run(createDiskFiles(await emptyFolder()))).resolves.toBeUndefined();
  });
});

describe('records on disk', () => {
  test.for(recordStoreCases)('$name', async ({ run }) => {
    await expect(run(createDiskRecords(await emptyFolder()))).resolves.toBeUndefined();
  });
});
