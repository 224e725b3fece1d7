import { isPart } from '../harness/link';
import { expect, test } from './harness/fixtures';

test('airplane mode cuts open requests and lets no other leave', async ({
  phone,
  link,
  projects,
  page,
}) => {
  await phone.open({ project: projects[0], serverUrl: link.url });
  const stalled = link.once(isPart, { request: { kind: 'stall', atByte: 1 } });
  await phone.evaluate(({ account }) => account().intake.takePhoto());
  await stalled;

  const cut = page.waitForEvent('requestfailed', (request) => request.method() === 'PUT');
  await phone.set({ airplaneMode: true });
  await cut;
  await expect.poll(phone.captures).toMatchObject([{ state: 'queued' }]);
  const outcomes = await phone.evaluate(
    ({ core }, src) =>
      Promise.allSettled([
        core().requestCode('nobody@example.com'),
        Object.assign(new Image(), { src }).decode(),
      ]).then((all) => all.map(({ status }) => status)),
    `${link.url}/health`,
  );
  expect(outcomes).toEqual(['rejected', 'rejected']);
  expect(link.exchanges.filter(({ path }) => /health|auth/.test(path))).toEqual([]);

  await phone.set({ airplaneMode: false });
  await expect.poll(phone.captures).toMatchObject([{ state: 'staged' }]);
});

test('the watch keeps a recording across a restart, until the phone acknowledges its digest', async ({
  phone,
}) => {
  await phone.open({ signedIn: false, conditions: { watchConnected: false } });
  await phone.recordOnWatch();
  await phone.relaunch();
  const [{ captureId, sha256 }] = await phone.watchRecordings();
  const acknowledge = (digest: string) =>
    phone.evaluate(
      ({ ports }, [id, hash]) => ports.watchLink.acknowledge(id, hash),
      [captureId, digest],
    );

  await acknowledge(sha256);
  expect(await phone.watchRecordings(), 'out of reach').toHaveLength(1);
  await phone.set({ watchConnected: true });
  await acknowledge('0'.repeat(64));
  expect(await phone.watchRecordings(), 'another digest').toHaveLength(1);
  await acknowledge(sha256);
  expect(await phone.watchRecordings()).toEqual([]);
});
