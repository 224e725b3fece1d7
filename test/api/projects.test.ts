import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS } from '../harness/api';
import { blobsOf, newOwner, PART, refused, useApi } from './support';

const api = useApi();

test('projects are kept by id, so two may share a name, and any text stays text', async () => {
  const { client, project } = await newOwner(api);
  const name = `Café '); drop table projects; -- 工地`;
  const twin = await client.saveProject(randomUUID(), ` ${name} `);
  await client.saveProject(project.id.toUpperCase(), name);
  expect((await client.listProjects()).map((listed) => [listed.id, listed.name])).toEqual(
    [project.id, twin.id].sort().map((id) => [id, name]),
  );
});

test('a removed project is hidden, takes no uploads and is not revived by a late rename', async () => {
  const { client, project, shoot } = await newOwner(api);
  await client.removeProject(project.id);
  await client.removeProject(project.id);
  await refused(client.saveProject(project.id, 'Late'), 'project_not_found');
  await refused(client.createUpload(shoot().record), 'project_not_found');
  await refused(
    client.createUpload(shoot(1, { projectId: randomUUID() }).record),
    'project_not_found',
  );
  expect(await client.listProjects()).toEqual([]);
});

test('its undelivered captures go back to the phone, and move without being sent again', async () => {
  const { client, project, shoot, stage, deliver, statusOf } = await newOwner(api);
  const [staged, partial, delivered] = [shoot(), shoot(2 * PART), shoot()];
  const { relayKey } = await stage(staged);
  await deliver(delivered);
  const { id } = await client.createUpload(partial.record);
  await client.putParts(id, 0, partial.bytes.subarray(0, PART));
  const { cursor } = await client.getStatusChanges({});

  await client.removeProject(project.id);
  const returned = { state: 'failed', lastError: 'project_removed' };
  expect((await client.getStatusChanges({ since: cursor })).captures).toMatchObject([
    returned,
    returned,
  ]);
  expect((await client.listRelay({})).items).toEqual([]);
  await refused(client.completeUpload(id), 'project_not_found');
  expect((await client.createUpload(delivered.record)).state).toBe('delivered');
  await api.purge();

  const projectId = (await client.saveProject(randomUUID(), 'Second')).id;
  expect((await client.createUpload({ ...partial.record, projectId })).receivedBytes).toBe(PART);
  const moved = await client.createUpload({ ...staged.record, projectId });
  await refused(client.confirmReceipt(relayKey!, staged.record.sha256), 'not_found');
  await client.completeUpload(moved.id);
  expect(await statusOf(staged)).toMatchObject({ state: 'staged', projectId });
});

test("a removed project's staged bytes stay until they would have expired", async () => {
  const { client, project, shoot, stage } = await newOwner(api);
  const shot = shoot();
  await stage(shot);
  const [blob] = await blobsOf(api, shot);
  api.clock.advance(29 * DAY_MS);
  await client.removeProject(project.id);
  await api.purge();
  expect(await api.blobFiles()).toContain(blob);
  api.clock.advance(DAY_MS);
  await api.purge();
  expect(await api.blobFiles()).not.toContain(blob);
});

test('a capture moves between live projects until it is staged', async () => {
  const { client, shoot, stage } = await newOwner(api);
  const shot = shoot();
  const projectId = (await client.saveProject(randomUUID(), 'Second')).id;
  await client.createUpload(shot.record);
  await stage({ ...shot, record: { ...shot.record, projectId } });
  await refused(client.createUpload(shot.record), 'project_conflict');
  expect((await client.listRelay({})).items).toMatchObject([{ capture: { projectId } }]);
});
