import { createApiClient } from '@sitecairn/api-client';
import { PART_SIZE_BYTES } from '@sitecairn/contracts';
import { expect, test } from 'vitest';
import { digestOf, sha256 } from '../api/support';
import { createDesktopDouble } from '../doubles/desktop';
import { sample } from '../harness/node-ports';
import { facts, openSampleServer } from './first-release';

const { delivered, backedUp, staged, unfinished } = facts.captures;

test("the first release's database and blobs open, and a purge finds them whole", async () => {
  const api = await openSampleServer();
  expect(await api.purge()).toMatchObject({ expired: 0, abandoned: 0, vanished: 0, orphans: 0 });

  const connection = { baseUrl: api.url, token: facts.token, http: { timeout: 60_000 } };
  const client = createApiClient(connection);
  expect(await client.getUser()).toMatchObject({
    email: facts.email,
    subscriptionActive: true,
    creditsMonth: 1,
    storageUsedBytes: backedUp.sizeBytes,
    assistantConsent: true,
    calendarConsent: true,
  });
  expect(await client.listProjects()).toMatchObject([facts.project]);
  expect((await client.getStatusChanges({})).captures).toMatchObject([
    { id: delivered.id, state: 'delivered', backupKey: null },
    { id: backedUp.id, state: 'delivered', backupKey: expect.any(String) },
    { id: staged.id, state: 'staged' },
    { id: unfinished.id, state: 'uploading' },
  ]);

  const { capture, previewUrl, thumbnailUrl } = await client.getCloudFile(backedUp.id);
  expect(capture).toMatchObject({ capturedAt: backedUp.capturedAt, lat: backedUp.lat });
  expect(await digestOf(await fetch(previewUrl))).toBe(backedUp.sha256);
  expect(await digestOf(await fetch(thumbnailUrl!))).toBe(sha256(sample('photo.jpg')));

  const resumed = await client.createUpload({
    ...capture,
    captureId: unfinished.id,
    sizeBytes: unfinished.sizeBytes,
    sha256: unfinished.sha256,
  });
  expect(resumed.missing).toEqual([[0, PART_SIZE_BYTES]]);

  expect(await createDesktopDouble(connection).receiveAll()).toMatchObject([
    { capture: { captureId: staged.id, sha256: staged.sha256, lat: staged.lat } },
  ]);
});
