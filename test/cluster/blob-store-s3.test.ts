import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { behavesAsBlobStore } from '../conformance/blob-store';
import { s3Settings, s3Store } from './s3-settings';

behavesAsBlobStore(s3Store());

test('a wrong key or bucket is never taken for a store that has lost its blobs', async () => {
  const root = randomUUID();
  await s3Store().createRoot(root);
  await expect(s3Store({ secretAccessKey: 'wrong' }).get(`${root}/a/1`)).rejects.toThrow('403');
  expect(
    await s3Store({ url: `${s3Settings.S3_URL}-absent` })
      .hasRoot(root)
      .catch(() => false),
  ).toBe(false);
});
