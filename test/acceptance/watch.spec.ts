import { expect, test } from '../browser/harness/fixtures';
import {
  button,
  dialog,
  group,
  openCapture,
  pickProject,
  shownDigest,
} from '../browser/harness/steps';

test('check 8: a watch recording can be refiled until its first upload', async ({
  page,
  phone,
  desktop,
  projects: [active, other],
}) => {
  await phone.open({ project: active, conditions: { watchConnected: false } });
  await phone.recordOnWatch();
  const [{ sha256 }] = await phone.watchRecordings();
  expect(await phone.captures()).toEqual([]);

  await phone.set({ watchConnected: true });
  const prompt = dialog(page, 'Watch recording received');
  await expect(prompt).toContainText(active.name);
  await button(prompt, 'Change project').click();
  await pickProject(page, other.name);

  await openCapture(page, 'Audio', 'Staged');
  await expect(group(page, 'Project')).toContainText(other.name);
  await expect(button(page, 'Refile')).toBeDisabled();
  expect(await shownDigest(page)).toBe(sha256);
  expect(await desktop.listRelay()).toMatchObject([
    { capture: { projectId: other.id, sha256, source: 'watch', deviceModel: 'Browser watch' } },
  ]);
  expect(await phone.watchRecordings()).toEqual([]);
});
