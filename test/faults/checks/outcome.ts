import { existsSync, readdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { createApiClient } from '@sitecairn/api-client';
import { type Capture, wireRecordOf } from '@sitecairn/capture-core';
import { STORAGE_QUOTA_BYTES } from '@sitecairn/contracts';
import { verifyFolder } from '@sitecairn/desktop';
import type { Scene } from '../scene';
import type { ServerView } from '../server-history';
import type { Shot, User } from '../user';
import { deliveredPathOf, readIfPresent, sha256Of } from './wire';

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

/** A capture that a kill or a full disk cut short is the start of its shot, and says so. */
const cameFrom = ({ bytes }: Shot, { sizeBytes, sha256, interrupted }: Capture) =>
  (interrupted || sizeBytes === bytes.length) && sha256Of(bytes.subarray(0, sizeBytes)) === sha256;

/** The library holds what the user captured, once each, where they filed it. */
export function* checkLibrary(scene: Scene, { shots }: User, captures: Capture[]) {
  for (const id of scene.onPhone.keys()) {
    if (!captures.some((capture) => capture.id === id)) yield `${id} is lost from the library`;
  }
  const unmatched = new Set(shots);
  for (const capture of captures) {
    const shot = shots.find((each) => cameFrom(each, capture));
    if (!shot) yield `${capture.id} is nothing that was captured`;
    else if (!unmatched.delete(shot)) yield `${capture.id} is in the library twice`;
    else if (!shot.projectIds.includes(capture.projectId))
      yield `${capture.id} is in the wrong project`;

    const local = readIfPresent(join(scene.phoneHome, 'library', capture.localPath));
    if (capture.localFile !== 'deleted' && sha256Of(local) !== capture.sha256) {
      yield `${capture.id} is missing or altered on the phone`;
    }
  }
}

function* checkDelivery(path: string, capture: Capture) {
  const [day, name] = [dirname(path), basename(path)];
  if (sha256Of(readIfPresent(path)) !== capture.sha256)
    yield 'is missing or altered on the computer';
  const record = readIfPresent(join(day, 'records', `${name}.json`)).toString() || '{}';
  if (!isDeepStrictEqual(JSON.parse(record).capture, wireRecordOf(capture))) {
    yield 'has another record on the computer';
  }
}

function* checkLists(day: string, names: string[]) {
  const linesOf = (list: string) => readIfPresent(join(day, list)).toString().trimEnd().split('\n');
  const [headings, ...rows] = linesOf('index.csv').map((row) => row.split(','));
  const indexed = rows.map((cells) => (cells.length === headings.length ? cells[0] : 'a torn row'));
  if (!isDeepStrictEqual(indexed.sort(), names))
    yield `${day}/index.csv lists ${indexed} for ${names}`;

  const summed = linesOf('SHA256SUMS').map((line) => line.replace(/^[0-9a-f]{64} {2}/, ''));
  const due = [...names, ...names.map((name) => `records/${name}.json`)];
  if (!isDeepStrictEqual(summed.sort(), due))
    yield `${day}/SHA256SUMS lists ${summed} for ${names}`;
}

/** The computer has each delivered capture once, and nothing else. */
export async function* checkFolders(scene: Scene, captures: Capture[]) {
  for (const { id, name, folder } of scene.projects) {
    const due = captures.filter(({ projectId }) => projectId === id);
    const paths = due.map((capture) => deliveredPathOf(scene, capture));
    for (const [index, capture] of due.entries()) {
      for (const problem of checkDelivery(paths[index], capture)) yield `${capture.id} ${problem}`;
    }

    const media = join(folder, 'Site Media');
    if (!existsSync(media)) continue;
    for (const day of readdirSync(media).map((each) => join(media, each))) {
      const names = paths.filter((path) => dirname(path) === day).map((path) => basename(path));
      yield* checkLists(day, names.sort());
    }
    const { findings } = await verifyFolder(folder);
    for (const { kind, path } of findings) yield `verifying ${name} finds ${path} ${kind}`;
  }
}

/** The store holds the backups and nothing else, and the account is charged for exactly those. */
export async function* checkStore({ site, usedAtStartBytes }: Scene, server: ServerView) {
  const backups = [...server.captures.values()].filter(({ backup }) => backup === 'stored');
  const backedUpBytes = sum(backups.map(({ sizeBytes }) => sizeBytes));
  const chargedBytes = server.usedBytes - usedAtStartBytes;
  const files = await site.blobFiles();
  const strays = files.filter((path) => !server.backupBlobs.has(basename(path)));

  if (strays.length > 0) yield `the relay still holds ${strays.length} files`;
  if (server.undeliveredBytes !== 0)
    yield `the relay still counts ${server.undeliveredBytes} bytes`;
  if (chargedBytes !== backedUpBytes)
    yield `${backedUpBytes} bytes are backed up, and ${chargedBytes} charged`;
}

export async function* checkBackups({ owner, apiUrl }: Scene, user: User, server: ServerView) {
  if (server.mostUsedBytes > STORAGE_QUOTA_BYTES) {
    yield `the quota was passed by ${server.mostUsedBytes - STORAGE_QUOTA_BYTES} bytes`;
  }
  if (!user.askedForBackup() && server.versions.some(({ backup }) => backup !== 'none')) {
    yield 'a backup was made although it was never switched on';
  }
  const client = createApiClient({ baseUrl: apiUrl()!, token: owner.token });
  for (const { capture, previewUrl } of (await client.listCloudFiles({})).files) {
    const bytes = await (await fetch(previewUrl)).bytes();
    if (sha256Of(bytes) !== capture.sha256) yield `the backup of ${capture.captureId} is altered`;
  }
}
