import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { verifyFolder } from '@sitecairn/desktop';
import { expect, test } from 'vitest';
import { createDay } from '../harness/companion-day';
import { DAY, scratchFolder, sha256Of } from '../harness/companion-files';

async function findingsIn(folder: string) {
  return (await verifyFolder(folder)).findings.map(({ kind, path }) => `${kind} ${path}`).sort();
}

test('a project folder, Site Media, a day and renamed copies of them all verify', async () => {
  const day = await createDay();
  await day.add();
  const [dayCopy, mediaCopy] = [scratchFolder(), scratchFolder()];
  cpSync(day.folder, dayCopy, { recursive: true });
  cpSync(dirname(day.folder), mediaCopy, { recursive: true });
  for (const folder of [day.project.folder, dirname(day.folder), day.folder, dayCopy, mediaCopy]) {
    expect(await verifyFolder(folder)).toEqual({ intact: 2, findings: [] });
  }
});

test('changed, missing and unlisted files are each named', async () => {
  const day = await createDay();
  const [changed, missing] = [await day.add(), await day.add()];
  writeFileSync(day.path(changed.fileName), 'retouched');
  day.edit(`records/${missing.fileName}.json`, (text) => text.replace('09:35', '11:35'));
  rmSync(day.path(missing.fileName));
  writeFileSync(day.path('extra.jpg'), 'added');
  writeFileSync(day.path('../loose.jpg'), 'added');
  expect(await findingsIn(dirname(day.folder))).toEqual([
    `changed ${DAY}/${changed.fileName}`,
    `changed ${DAY}/records/${missing.fileName}.json`,
    `missing ${DAY}/${missing.fileName}`,
    `unlisted ${DAY}/extra.jpg`,
    'unlisted loose.jpg',
  ]);
});

test("a change or a deletion hidden in SHA256SUMS still shows against the capture's record", async () => {
  const day = await createDay();
  const [changed, deleted] = [await day.add(), await day.add()];
  const retouched = Buffer.from('retouched');
  writeFileSync(day.path(changed.fileName), retouched);
  rmSync(day.path(deleted.fileName));
  day.edit('SHA256SUMS', (text) =>
    text
      .replace(changed.record.capture.sha256, sha256Of(retouched))
      .replace(`${deleted.record.capture.sha256}  ${deleted.fileName}\n`, ''),
  );
  expect(await findingsIn(day.folder)).toEqual([
    `changed ${changed.fileName}`,
    `missing ${deleted.fileName}`,
  ]);
});

test('what Notepad, Excel, Finder and Explorer leave behind is no finding', async () => {
  const day = await createDay();
  const { fileName } = await day.add();
  day.edit('SHA256SUMS', (text) => `\uFEFF${text.replaceAll('\n', ' \r\n')}\r\n`);
  day.edit('index.csv', (text) => text.replaceAll(',', ';'));
  for (const name of ['.DS_Store', `._${fileName}`, 'Thumbs.db', '~$index.csv', '../desktop.ini']) {
    writeFileSync(day.path(name), 'x');
  }
  expect(await verifyFolder(day.project.folder)).toEqual({ intact: 2, findings: [] });
});

test('a day with no SHA256SUMS, or an emptied one, fails', async () => {
  const day = await createDay();
  const { fileName } = await day.add();
  const unlisted = [`unlisted ${fileName}`, `unlisted records/${fileName}.json`];
  day.edit('SHA256SUMS', () => '');
  expect(await findingsIn(day.folder)).toEqual(unlisted);
  rmSync(day.path('SHA256SUMS'));
  expect(await findingsIn(day.folder)).toEqual(['missing SHA256SUMS', ...unlisted]);
});

test.each(['a1b2', `${'0'.repeat(64)}  ../outside.jpg`, `${'0'.repeat(64)}  /outside.jpg`])(
  'the line "%s" is reported by its number',
  async (line) => {
    const day = await createDay();
    await day.add();
    day.edit('SHA256SUMS', (text) => text + line);
    expect((await verifyFolder(day.folder)).findings).toEqual([
      { kind: 'unreadable', path: 'SHA256SUMS', detail: expect.stringContaining('line 3') },
    ]);
  },
);

test('a folder in which nothing was checked never passes', async () => {
  const folder = scratchFolder();
  await expect(verifyFolder(join(folder, 'absent'))).rejects.toThrow('There is no folder');
  await expect(verifyFolder(folder)).rejects.toThrow('Nothing was checked');
  mkdirSync(join(folder, 'Site Media', DAY), { recursive: true });
  writeFileSync(join(folder, 'Site Media', DAY, 'SHA256SUMS'), '');
  await expect(verifyFolder(folder)).rejects.toThrow('Nothing was checked');
});
