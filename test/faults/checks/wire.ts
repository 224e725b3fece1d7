import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { dayOf, fileNameOf } from '@sitecairn/contracts';
import type { Exchange } from '../../harness/link';
import type { Shown } from '../programs/serve';
import type { Scene } from '../scene';
import { routeOf } from '../traffic';

const ANY_ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export const sha256Of = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

export const readIfPresent = (path: string) =>
  existsSync(path) ? readFileSync(path) : Buffer.alloc(0);

export function deliveredPathOf({ projects }: Scene, capture: Omit<Shown, 'at'>) {
  const { folder = '' } = projects.find(({ id }) => id === capture.projectId) ?? {};
  const name = fileNameOf({ ...capture, captureId: capture.id });
  return join(folder, 'Site Media', dayOf(capture.capturedAt), name);
}

/** Sees each request before the server does. A receipt must find its file on the disk by then. */
export function witnessRequest(scene: Scene, exchange: Exchange, body: Buffer) {
  const { firstSentAt } = scene;
  const route = routeOf(exchange);
  if (route === 'part') return;
  for (const id of `${exchange.path} ${body}`.match(ANY_ID) ?? []) {
    if (!firstSentAt.has(id)) firstSentAt.set(id, Date.now());
  }
  if (route !== 'receipt') return;

  const sent = JSON.parse(body.toString());
  for (const { sha256 } of sent.receipts ?? [sent]) witnessReceipt(scene, sha256);
}

function witnessReceipt(scene: Scene, sha256: string) {
  const { firstReceiptAt } = scene;
  if (!firstReceiptAt.has(sha256)) firstReceiptAt.set(sha256, Date.now());
  const capture = [...scene.onPhone.values()].find((each) => each.sha256 === sha256);
  if (!capture) return;
  const path = deliveredPathOf(scene, capture);
  const isListed = readIfPresent(join(dirname(path), 'SHA256SUMS')).includes(
    `${sha256}  ${basename(path)}\n`,
  );
  if (!isListed || sha256Of(readIfPresent(path)) !== sha256) {
    scene.problems.push(
      `${capture.id} was confirmed before it was intact and listed on the computer`,
    );
  }
}
