import { isUtf8 } from 'node:buffer';
import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join, relative, sep } from 'node:path';
import pLimit from 'p-limit';
import { isRemark, linesOf, parseChecksum } from '../folder/checksums';
import { hashFile, ifPresent } from '../folder/disk';
import { DAY_NAME, isListOrEditedCopy, MEDIA_FOLDER, SUMS_FILE } from '../folder/layout';
import { readEntry, recordedNames } from '../folder/records';
import { Problem, problemOf } from '../problems';

const FILES_AT_ONCE = 4;
/** What Finder, Explorer, Excel and LibreOffice leave in a folder that is only looked at. */
const SYSTEM_FILE = /^(\.DS_Store|\._.+|Thumbs\.db|desktop\.ini|~\$index\.csv|\.~lock\..+#)$/i;

interface Finding {
  kind: 'changed' | 'missing' | 'unlisted' | 'unreadable';
  /** Relative to the folder that was asked about. */
  path: string;
  detail?: string;
}

interface Verdict {
  /** Files that match their digest. Never 0 without a finding. */
  intact: number;
  findings: Finding[];
}

async function filesUnder(folder: string, prefix = ''): Promise<string[]> {
  const found: string[][] = [];
  for (const child of await readdir(join(folder, prefix), { withFileTypes: true })) {
    if (child.isDirectory()) found.push(await filesUnder(folder, `${prefix}${child.name}/`));
    else if (!SYSTEM_FILE.test(child.name)) found.push([prefix + child.name]);
  }
  return found.flat();
}

/** Every digest that SHA256SUMS gives for each path. */
async function readChecksums(day: string, findings: Finding[]): Promise<Map<string, string[]>> {
  const path = join(day, SUMS_FILE);
  const digests = new Map<string, string[]>();
  const bytes = await ifPresent(readFile(path));
  if (!bytes) {
    findings.push({ kind: 'missing', path });
  } else if (!isUtf8(bytes) || bytes.includes(0)) {
    findings.push({ kind: 'unreadable', path, detail: 'it is not saved as UTF-8 text' });
  } else {
    linesOf(new TextDecoder().decode(bytes)).forEach((line, index) => {
      const checksum = parseChecksum(line);
      if (checksum) {
        digests.set(checksum.path, [...(digests.get(checksum.path) ?? []), checksum.sha256]);
      } else if (!isRemark(line)) {
        const detail = `line ${index + 1} is not the checksum of a file in this folder`;
        findings.push({ kind: 'unreadable', path, detail });
      }
    });
  }
  return digests;
}

async function checkFile(path: string, digests: string[]): Promise<Finding | null> {
  try {
    const file = await ifPresent(stat(path));
    if (!file?.isFile()) return { kind: 'missing', path };
    const actual = await hashFile(path, file.size);
    return digests.every((digest) => digest === actual) ? null : { kind: 'changed', path };
  } catch (error) {
    return { kind: 'unreadable', path, detail: problemOf(error).message };
  }
}

async function checkDay(day: string, verdict: Verdict): Promise<void> {
  const files = await filesUnder(day);
  if (files.length === 0) return;
  const expected = await readChecksums(day, verdict.findings);
  for (const name of files) {
    if (expected.has(name) || isListOrEditedCopy(name)) continue;
    verdict.findings.push({ kind: 'unlisted', path: join(day, name) });
  }
  // The records hold the phone's digests, so a SHA256SUMS made anew over altered media still fails.
  for (const name of await recordedNames(day)) {
    const entry = await readEntry(day, name).catch(() => 'unreadable' as const);
    if (typeof entry !== 'object') continue;
    expected.set(name, [...(expected.get(name) ?? []), entry.record.capture.sha256]);
  }
  await pLimit(FILES_AT_ONCE).map(expected, async ([name, digests]) => {
    const finding = await checkFile(join(day, name), digests);
    if (finding) verdict.findings.push(finding);
    else verdict.intact++;
  });
}

async function isDayFolder(folder: string, names: string[]): Promise<boolean> {
  if (names.includes(SUMS_FILE) || DAY_NAME.test(basename(folder))) return true;
  return (await recordedNames(folder)).length > 0;
}

async function check(folder: string, verdict: Verdict): Promise<void> {
  const names = await ifPresent(readdir(folder));
  if (!names) throw new Problem('bad_input', `There is no folder at ${folder}.`);
  if (names.includes(MEDIA_FOLDER)) return check(join(folder, MEDIA_FOLDER), verdict);
  if (await isDayFolder(folder, names)) return checkDay(folder, verdict);
  if (basename(folder) !== MEDIA_FOLDER && !names.some((name) => DAY_NAME.test(name))) return;
  for (const name of names.filter((each) => !SYSTEM_FILE.test(each))) {
    const path = join(folder, name);
    if ((await ifPresent(stat(path)))?.isDirectory()) await checkDay(path, verdict);
    else verdict.findings.push({ kind: 'unlisted', path });
  }
}

/** Checks a project folder, its Site Media or one day. It needs no sign-in and changes nothing. */
export async function verifyFolder(folder: string): Promise<Verdict> {
  const verdict: Verdict = { intact: 0, findings: [] };
  await check(folder, verdict);
  if (verdict.intact + verdict.findings.length === 0) {
    throw new Problem(
      'bad_input',
      `Nothing was checked: ${folder} holds no delivered captures. ` +
        `Give a project folder, its ${MEDIA_FOLDER} folder or one day's folder.`,
    );
  }
  const findings = verdict.findings
    .map((finding) => ({ ...finding, path: relative(folder, finding.path).replaceAll(sep, '/') }))
    .sort((a, b) => a.path.localeCompare(b.path, 'en'));
  return { intact: verdict.intact, findings };
}
