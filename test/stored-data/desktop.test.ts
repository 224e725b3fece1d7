import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { verifyFolder } from '@sitecairn/desktop';
import { expect, onTestFinished, test, vi } from 'vitest';
import { linkedProjects, openSession } from '../../apps/desktop/src/cli/session';
import { DAY, expectDayToHold, scratchFolder } from '../harness/companion-files';
import { useOffices } from '../harness/companion-office';

const openOffice = useOffices();
const PROJECT = { id: '43fa6494-8708-42b7-acb0-8db13635dda3', name: 'Café Süd' };

/** Written by the first release. Never update it: every later release has to open it. */
function copyOfSample() {
  const copy = scratchFolder();
  cpSync(new URL('samples/desktop-1', import.meta.url), copy, { recursive: true });
  return copy;
}

test("the first release's desktop settings open", async () => {
  vi.stubEnv('SITECAIRN_HOME', copyOfSample());
  onTestFinished(() => void vi.unstubAllEnvs());
  const { session } = await openSession();
  expect(session).toMatchObject({ server: 'https://sitecairn.example.com', token: 'ended' });
  expect(await linkedProjects(session)).toMatchObject([
    { ...PROJECT, folder: '/projects/Harbour' },
  ]);
});

test("the first release's project folder verifies and takes new captures", async () => {
  const folder = join(copyOfSample(), 'project');
  const dayFolder = join(folder, 'Site Media', DAY);
  const recordFile = join(dayFolder, 'records', '093512_photo_7f3a9c21.jpg.json');
  const earlier = JSON.parse(readFileSync(recordFile, 'utf8')).capture;
  expect(await verifyFolder(folder)).toEqual({ intact: 2, findings: [] });

  const office = await openOffice();
  await office.client.saveProject(PROJECT.id, PROJECT.name);
  const later = await office.stage(PROJECT.id);
  await office.collectHere({ projects: () => [{ ...PROJECT, folder }] });
  expectDayToHold(dayFolder, [earlier, later]);
});
