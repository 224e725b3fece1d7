import { mkdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createDay } from '../harness/companion-day';
import { DAY, expectDayToHold } from '../harness/companion-files';

const lastLine = (text: string) =>
  text
    .replace(/\r?\n$/, '')
    .split('\n')
    .at(-1);

describe('index.csv', () => {
  test('Chinese opens right in Excel', async () => {
    const day = await createDay('深圳工厂');
    await day.add();
    expect([...readFileSync(day.path('index.csv')).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(day.read('index.csv')).toContain(',深圳工厂,');
  });

  test('text is never a formula or a second row, and a southern latitude stays a number', async () => {
    const day = await createDay('=SUM(A1:A9)');
    await day.add({
      deviceModel: '@Phone',
      osVersion: '+1;-2',
      interruptReason: '\u0007-call\r\n"ended"',
      lat: -33.8568,
    });
    expect(day.read('index.csv').split('\r\n')).toHaveLength(3);
    expect(day.read('index.csv')).toContain(
      `,'=SUM(A1:A9),surveyor@example.com,-33.8568,,,'@Phone,"'+1;-2",phone,,no,"'-call  ""ended""",`,
    );
  });

  test('a file saved with semicolons goes on with semicolons and decimal commas', async () => {
    const day = await createDay();
    await day.add();
    day.edit('index.csv', (text) => text.replaceAll(',', ';'));
    await day.add({ lat: 52.52 });
    expect(lastLine(day.read('index.csv'))).toContain(';surveyor@example.com;"52,52";');
    expectDayToHold(day.folder, day.captures);
  });

  test("a user's title, notes and column order are kept, and new rows follow them", async () => {
    const day = await createDay();
    const first = await day.add();
    const saved = `\uFEFFStock count,,\r\nNotes,Type,FILE\r\n"Crack\nin wall",photo,${first.fileName}\r\n`;
    day.edit('index.csv', () => saved);
    const second = await day.add();
    expect(day.read('index.csv')).toBe(`${saved},photo,${second.fileName}\r\n`);
  });

  test('rows come back after a spreadsheet saves an older copy over them', async () => {
    const day = await createDay();
    await day.add();
    const opened = day.read('index.csv');
    await day.add();
    expect(await day.ledger.changedDays()).toEqual([]);

    day.edit('index.csv', () => opened);
    expect(await day.ledger.changedDays()).toEqual([DAY]);
    await day.ledger.commit(DAY);
    expectDayToHold(day.folder, day.captures);
    expect(await day.ledger.changedDays()).toEqual([]);
  });

  test('a file that cannot be written holds up no delivery, and is completed later', async () => {
    const day = await createDay();
    await day.add();
    // A folder in its place refuses even root, on every system, as Excel's lock does on Windows.
    renameSync(day.path('index.csv'), day.path('../open.csv'));
    mkdirSync(day.path('index.csv'));
    await day.add();
    const { fileName } = await day.add();
    expect(day.warnings).toEqual(['index_locked']);
    expect(day.read('SHA256SUMS')).toContain(fileName);

    rmSync(day.path('index.csv'), { recursive: true });
    renameSync(day.path('../open.csv'), day.path('index.csv'));
    expect(await day.ledger.changedDays()).toEqual([DAY]);
    await day.ledger.commit(DAY);
    expectDayToHold(day.folder, day.captures);
  });
});

describe('SHA256SUMS', () => {
  test('a typed note is kept as a remark', async () => {
    const day = await createDay();
    await day.add();
    day.edit('SHA256SUMS', (text) => `${text}checked on Monday`);
    await day.add();
    expect(day.read('SHA256SUMS').split('\n')[2]).toBe('# checked on Monday');
  });

  test('it is rebuilt from the records, never from media that may have been altered', async () => {
    const day = await createDay();
    const { fileName } = await day.add();
    const original = day.read('SHA256SUMS');
    writeFileSync(day.path(fileName), 'retouched');
    rmSync(day.path('SHA256SUMS'));
    await day.ledger.commit(DAY);
    expect(day.read('SHA256SUMS')).toBe(original);
  });
});

describe.each(['index.csv', 'SHA256SUMS'])('%s', (name) => {
  const withoutMark = (text: string) => text.replace(/^\uFEFF/, '');

  test.each<[string, (text: string) => string]>([
    [
      'a byte order mark and CRLF',
      (text) => `\uFEFF${withoutMark(text).replace(/\r?\n/g, '\r\n')}`,
    ],
    ['no byte order mark and LF', (text) => withoutMark(text).replaceAll('\r\n', '\n')],
    ['no line break at its end', (text) => text.trimEnd()],
    ['nothing in it', () => ''],
  ])('saved with %s, it loses and repeats no line', async (_, save) => {
    const day = await createDay();
    await day.add();
    const repeated = await day.add();
    day.edit(name, save);
    await day.add();
    await day.ledger.commit(DAY, repeated);
    expectDayToHold(day.folder, day.captures);
    expect(day.read('SHA256SUMS')).not.toMatch(/[\r\uFEFF]/);
  });

  test.each(['utf16le', 'latin1'] as const)(
    'saved as %s, it is kept beside a new one',
    async (encoding) => {
      const day = await createDay();
      await day.add();
      const saved = Buffer.from(`${withoutMark(day.read(name))}geprüft\r\n`, encoding);
      day.edit(name, () => saved);
      await day.add();
      expect(readFileSync(day.path(`edited-1-${name}`))).toEqual(saved);
      rmSync(day.path(`edited-1-${name}`));
      expectDayToHold(day.folder, day.captures);
    },
  );

  test('cut at any byte, it comes back whole', async () => {
    const day = await createDay('深圳工厂, "Süd"');
    for (const second of [1, 2, 3]) await day.add({ capturedAt: `${DAY}T09:00:0${second}Z` });
    const whole = readFileSync(day.path(name));
    await fc.assert(
      fc.asyncProperty(fc.nat(whole.length), fc.constantFrom(0, 64), async (cut, padding) => {
        day.edit(name, () => Buffer.concat([whole.subarray(0, cut), Buffer.alloc(padding)]));
        await day.openLedger().commit(DAY);
        expect(day.read(name)).toBe(whole.toString());
      }),
      { seed: 14, numRuns: 150, examples: [1, 2, 3, 4, whole.length - 1].map((cut) => [cut, 0]) },
    );
  });

  test('a new capture is appended, with no rewrite of the lines before it', async () => {
    const day = await createDay();
    await day.add();
    const { ino } = statSync(day.path(name));
    await day.add();
    expect(statSync(day.path(name)).ino).toBe(ino);
  });
});
