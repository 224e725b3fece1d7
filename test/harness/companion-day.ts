import { randomBytes, randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type CaptureRecord, fileNameOf } from '@sitecairn/contracts';
import { markProjectFolder } from '@sitecairn/desktop';
import { createLedger } from '../../apps/desktop/src/folder/ledger';
import { writeEntry } from '../../apps/desktop/src/folder/records';
import { captureOf, DAY, scratchFolder } from './companion-files';

/** One day's folder, filled by the companion's own writers with no server behind them. */
export async function createDay(projectName = 'Harbour audit') {
  const project = { id: randomUUID(), name: projectName, folder: scratchFolder() };
  await markProjectFolder(project);
  const folder = join(project.folder, 'Site Media', DAY);
  mkdirSync(join(folder, 'records'), { recursive: true });
  const warnings: string[] = [];
  const openLedger = () => createLedger(project, ({ code }) => warnings.push(code));
  const ledger = openLedger();
  const captures: CaptureRecord[] = [];

  async function add(fields: Partial<CaptureRecord> = {}) {
    const bytes = randomBytes(64);
    const capture = captureOf(bytes, fields);
    const fileName = fileNameOf(capture);
    writeFileSync(join(folder, fileName), bytes);
    const record = {
      version: 1 as const,
      capture,
      account: { id: randomUUID(), email: 'surveyor@example.com' },
      project: { id: project.id, name: project.name },
      stagedAt: `${DAY}T08:36:00.000Z`,
      receivedAt: `${DAY}T08:37:00.000Z`,
    };
    const entry = await writeEntry(folder, fileName, record, join(project.folder, 'draft'));
    await ledger.commit(DAY, entry);
    captures.push(capture);
    return entry;
  }

  const path = (name: string) => join(folder, name);
  const read = (name: string) => readFileSync(path(name), 'utf8');
  const edit = (name: string, change: (text: string) => string | Buffer) =>
    writeFileSync(path(name), change(read(name)));
  return { project, folder, ledger, openLedger, warnings, captures, add, path, read, edit };
}
