import { execFileSync } from 'node:child_process';
import { Readable } from 'node:stream';
import { createApiClient } from '@sitecairn/api-client';
import { MAX_BODY_BYTES } from '@sitecairn/contracts';
import { expect, onTestFinished, test } from 'vitest';
import { digestOf, ownerOf, PART } from '../api/support';
import { startApiProcess } from '../harness/api-process';
import { createApiSite } from '../harness/api-site';
import { s3Settings, s3Store } from './s3-settings';

test('an upload that alternates between two nodes survives the death of one', async () => {
  execFileSync('npm', ['run', 'build', '-w', '@sitecairn/api']);
  const site = await createApiSite();
  onTestFinished(site.close);
  async function startNode() {
    const node = await startApiProcess(site, s3Settings, 'dist/main.js');
    onTestFinished(async () => void (await node.kill()));
    return node;
  }
  // Both start at once on an empty database, so they also race to migrate it.
  const [steady, doomed] = await Promise.all([startNode(), startNode()]);
  const owner = await ownerOf(steady.url, await site.signInAt(steady.url));
  const clientOf = ({ url }: { url: string }) =>
    createApiClient({ baseUrl: url, token: owner.token, http: { timeout: 60_000 } });

  const shot = owner.shoot(20 * MAX_BODY_BYTES + 123);
  const { id } = await clientOf(doomed).createUpload(shot.record);
  const mebibyte = (n: number) => shot.bytes.subarray(n * MAX_BODY_BYTES, (n + 1) * MAX_BODY_BYTES);
  const alternate = (from: number, to: number, other: { url: string }) =>
    Promise.all(
      Array.from({ length: to - from }, (_n, i) =>
        clientOf(i % 2 ? steady : other).putParts(id, (from + i) * 16, mebibyte(from + i)),
      ),
    );

  await alternate(0, 10, doomed);
  await owner.startPut(id, 10 * 16, MAX_BODY_BYTES, mebibyte(10).subarray(0, 3 * PART), doomed.url);
  // A later request that has had its answer shows that the node is at work on that one.
  await clientOf(doomed).getUpload(id);
  await doomed.kill();
  expect((await owner.client.getUpload(id)).receivedBytes).toBe(10 * MAX_BODY_BYTES);

  const replacement = await startNode();
  const waiting = owner.client.listRelay({ wait: 55 }, { timeout: 50_000 });
  await alternate(10, 21, replacement);
  const staged = await clientOf(replacement).completeUpload(id);
  expect((await waiting).items).toMatchObject([{ key: staged.relayKey }]);
  expect(await digestOf(await owner.download(staged))).toBe(shot.record.sha256);

  const [installation] = await site.query('table installation');
  const folders = () => Readable.from(s3Store().list(installation!.store_root)).toArray();
  expect(await folders()).toHaveLength(1);
  await owner.client.confirmReceipt(staged.relayKey!, shot.record.sha256);
  await expect.poll(folders).toEqual([]);
  expect(await site.blobFiles()).toEqual([]);
});
