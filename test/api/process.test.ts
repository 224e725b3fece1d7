import { join } from 'node:path';
import { MAX_BODY_BYTES } from '@sitecairn/contracts';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { apiPartsFromSettings } from '../../services/api/src/settings';
import { settingsFor, spawnApi, startApiProcess } from '../harness/api-process';
import { createApiSite } from '../harness/api-site';
import { digestOf, ownerOf, PART, refused } from './support';

const site = await createApiSite();
afterAll(site.close);

test(
  'acknowledged bytes survive kill -9, and the purge command expires them',
  { timeout: 180_000 },
  async () => {
    let server = await startApiProcess(site);
    onTestFinished(async () => void (await server.kill()));
    const { client, user, shoot, startPut, finish, download } = await ownerOf(
      server.url,
      await site.signInAt(server.url),
    );
    const shot = shoot(3 * MAX_BODY_BYTES);
    const { id } = await client.createUpload(shot.record);
    const acknowledged = await client.putParts(id, 0, shot.bytes.subarray(0, MAX_BODY_BYTES));
    await startPut(id, 16, MAX_BODY_BYTES, Buffer.alloc(PART));
    await expect.poll(site.storedBytes).toBe(MAX_BODY_BYTES + PART);

    await server.kill();
    server = await startApiProcess(site, { PORT: new URL(server.url).port });
    expect(await client.getUpload(id)).toEqual(acknowledged);
    expect(await digestOf(await download(await finish(acknowledged, shot)))).toBe(
      shot.record.sha256,
    );

    const receipt = JSON.stringify({
      purchaseId: 'p',
      userId: user.id,
      expiresAt: '2999-01-01T00:00:00Z',
    });
    await refused(
      client.verifySubscription({ store: 'apple', receipt }),
      'invalid_receipt',
      'not set up',
    );
    expect((await server.kill('SIGTERM')).code).toBe(0);

    await site.query("update captures set expires_at = expires_at - interval '31 days'");
    const { DATABASE_URL, STORAGE_DIR } = settingsFor(site);
    expect((await spawnApi('src/purge.ts', { DATABASE_URL, STORAGE_DIR }).exited).code).toBe(0);
    expect(await site.blobFiles()).toEqual([]);
  },
);

test('a start that fails ends with one line that says what to check', async () => {
  const { exited } = spawnApi('src/main.ts', {
    ...settingsFor(site),
    DATABASE_URL: `${site.databaseUrl}_absent`,
  });
  expect(await exited).toEqual({
    code: 1,
    stderr: expect.stringMatching(/^Cannot use PostgreSQL .* Check DATABASE_URL\.\n$/),
  });
});

test.each([
  ...['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL', 'SIGNING_SECRET', 'STORAGE_DIR'].map(
    (name) => [`${name} is missing`, { [name]: '' }] as const,
  ),
  ...[
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'PUBLIC_URL',
    'SIGNING_SECRET',
    'PORT',
    'TRUSTED_PROXIES',
    'S3_URL',
    'APPLE_ENVIRONMENT',
  ].map((name) => [`${name} is not valid`, { [name]: 'hunter2' }] as const),
  ['PUBLIC_URL is not valid', { PUBLIC_URL: 'http://127.0.0.1/?hunter2' }],
  ['S3_REGION is missing', { S3_URL: 'http://127.0.0.1/bucket' }],
  ['SUBSCRIPTION_PRODUCT_ID is missing', { APPLE_BUNDLE_ID: 'app' }],
  [
    'APPLE_ROOT_CA_FILE is not valid',
    {
      SUBSCRIPTION_PRODUCT_ID: 'p',
      APPLE_BUNDLE_ID: 'app',
      APPLE_ROOT_CA_FILE: import.meta.filename,
    },
  ],
  [
    'GOOGLE_SERVICE_ACCOUNT_FILE is not valid',
    {
      SUBSCRIPTION_PRODUCT_ID: 'p',
      GOOGLE_PACKAGE_NAME: 'app',
      GOOGLE_SERVICE_ACCOUNT_FILE: join(site.storageDir, 'none'),
    },
  ],
])('settings: %s', (message, settings) => {
  onTestFinished(() => void vi.unstubAllEnvs());
  const noCluster = { S3_URL: '', S3_REGION: '', S3_ACCESS_KEY_ID: '', S3_SECRET_ACCESS_KEY: '' };
  for (const [name, value] of Object.entries({ ...settingsFor(site), ...noCluster, ...settings }))
    vi.stubEnv(name, value);
  expect(apiPartsFromSettings).toThrow(new RegExp(`^${message}: set it to (?!.*hunter2).*$`));
});
