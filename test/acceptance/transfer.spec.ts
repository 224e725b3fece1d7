import { expect, test } from '../browser/harness/fixtures';
import {
  button,
  chooseProject,
  expectHistory,
  group,
  libraryRow,
  openCapture,
  openTab,
  shownDigest,
  signIn,
  takePhoto,
} from '../browser/harness/steps';
import { DAY_MS } from '../harness/api';
import { isPart } from '../harness/link';

const VIDEO_BYTES = 200 * 1024 * 1024;

test('check 2: a 200 MB upload cut at 40% resumes from there', async ({
  page,
  context,
  phone,
  link,
  desktop,
  projects: [project],
}) => {
  test.slow();
  const patiently = expect.configure({ timeout: 150_000 });
  let allowedBytes = 0;
  const letPartsThrough = link.always((exchange) => {
    if (!isPart(exchange)) return;
    if (allowedBytes >= 0.4 * VIDEO_BYTES) return { request: { kind: 'stall', atByte: 1000 } };
    allowedBytes += exchange.sizeBytes;
  });
  await phone.open({ project, serverUrl: link.url });
  await openTab(page, 'Transfers');
  const video = await phone.addLargeVideo();
  const progress = page.getByRole('progressbar', { name: 'Video upload' });
  await patiently(progress).toHaveAttribute('aria-valuenow', '40');

  link.setDown(true);
  await context.setOffline(true);
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await phone.skipTime(60_000);
  await expect(progress).toHaveAttribute('aria-valuenow', '40');
  const sentBefore = link.partBytes();
  const percentsShown = await page.evaluateHandle(() => {
    const percents: number[] = [];
    new MutationObserver(() => {
      for (const bar of document.querySelectorAll('[role=progressbar][aria-label="Video upload"]'))
        percents.push(Number(bar.ariaValueNow));
    }).observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['aria-valuenow'],
    });
    return percents;
  });

  letPartsThrough();
  link.setDown(false);
  await context.setOffline(false);
  await patiently(page.getByText('Ready to collect (1)')).toBeVisible();

  expect(Math.min(...(await percentsShown.jsonValue()))).toBe(40);
  expect(sentBefore).toBeGreaterThanOrEqual(0.4 * VIDEO_BYTES);
  expect(link.partBytes() - sentBefore).toBeLessThanOrEqual(0.6 * VIDEO_BYTES);
  const [item] = await desktop.listRelay();
  expect(await desktop.download(item)).toEqual({ sizeBytes: VIDEO_BYTES, sha256: video.sha256 });
});

test('check 3: the desktop’s receipt makes a capture Delivered and empties the relay', async ({
  page,
  phone,
  api,
  account,
  desktop,
  projects: [project],
}) => {
  const email = account.user.email!;
  await phone.open({ signedIn: false });
  await signIn(page, email, () => api.latestCode(email));
  await chooseProject(page, project.name);
  await phone.set({ airplaneMode: true });
  await takePhoto(page);
  await openCapture(page, 'Photo', 'Queued');
  await phone.set({ airplaneMode: false });
  await expect(group(page, 'State')).toContainText('Staged');

  const [item] = await desktop.listRelay([project.id]);
  expect(item.capture.sha256).toBe(await shownDigest(page));
  expect(await api.storedBytes()).toBe(item.capture.sizeBytes);
  await desktop.receive(item);

  await expect(group(page, 'State')).toContainText('Delivered');
  await expectHistory(page, ['Queued', 'Uploading', 'Staged', 'Delivered']);
  await expect(desktop.download(item)).rejects.toMatchObject({ code: 'not_found' });
  await expect.poll(api.blobFiles).toEqual([]);
});

test('check 4: the purge deletes what nobody collected in 30 days, and the capture says so', async ({
  page,
  phone,
  api,
  desktop,
  projects: [project],
}) => {
  await phone.open({ project });
  await takePhoto(page);
  await openTab(page, 'Library');
  await expect(libraryRow(page, 'Photo', 'Staged')).toBeVisible();

  await phone.skipTime(29 * DAY_MS);
  await api.purge();
  expect(await desktop.listRelay()).toHaveLength(1);
  await phone.skipTime(DAY_MS);
  await api.purge();
  expect(await desktop.listRelay()).toEqual([]);
  expect(await api.blobFiles()).toEqual([]);

  await libraryRow(page, 'Photo', 'Failed').click();
  await expect(group(page, 'State')).toContainText(/Failed.*expired/);
  await button(page, 'Retry').click();
  await expect(group(page, 'State')).toContainText('Staged');
});
