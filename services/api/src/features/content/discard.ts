import { setTimeout as delay } from 'node:timers/promises';
import pMap from 'p-map';
import type { Vault } from '../../blobs/vault';

const PATIENCE_MS = 5000;

/** Deletes bytes that no row names. A long deletion goes on after the caller has its answer. */
export async function discardContents(vault: Vault, contentIds: string[]): Promise<void> {
  if (contentIds.length === 0) return;
  await Promise.race([
    pMap(contentIds, (contentId) => vault.discard(contentId), { concurrency: 8 }),
    delay(PATIENCE_MS, undefined, { ref: false }),
  ]);
}
