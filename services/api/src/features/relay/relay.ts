import { idSchema, type KeyedReceipt, type RelayItem, type RelayPage } from '@sitecairn/contracts';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { type Account, type Capture, captures } from '../../db/schema';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { resumeFrom } from '../captures/feed';
import { withLedger } from '../captures/ledger';
import { byRelayKey, lockByRelayKeys } from '../captures/lookups';
import { recordView } from '../captures/views';
import { verifyContent } from '../content/verify';
import { noteDesktopOnline, requireOwnProject } from '../projects/projects';
import { isOverdue } from './expiry';

const PAGE_SIZE = 100;
const DELIVERED: Partial<Capture> = { delivery: 'delivered', lastError: null, keepUntil: null };

function notInRelay(): Refusal {
  return new Refusal(
    'not_found',
    'This file is not in the relay: it was received, or has expired.',
  );
}

/** Keys are opaque to clients, so one of the wrong shape is unknown rather than malformed. */
function relayKeyOf(key: string): string | null {
  return idSchema.safeParse(key).data ?? null;
}

function isWaiting(now: Date): SQL | undefined {
  return and(eq(captures.delivery, 'staged'), gt(captures.expiresAt, now));
}

function itemView(capture: Capture): RelayItem {
  const { relayKey, stagedAt, expiresAt } = capture;
  if (!relayKey || !stagedAt || !expiresAt) throw new Error('The capture was never staged.');
  return {
    key: relayKey,
    capture: recordView(capture),
    createdAt: stagedAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}

export async function listRelay(
  services: Services,
  account: Account,
  { projectId: projectIds, after, wait }: { projectId?: string[]; after: number; wait: number },
  signal: AbortSignal,
): Promise<RelayPage> {
  const { db, changes, clock } = services;
  if (projectIds) await requireOwnProject(db, account.id, projectIds);
  await noteDesktopOnline(services, account.id, projectIds);
  const wanted = and(
    eq(captures.ownerId, account.id),
    gt(captures.stagedChange, resumeFrom(after, account)),
    projectIds && inArray(captures.projectId, projectIds),
  );
  const rows = await changes.waitForRows({
    accountId: account.id,
    seconds: wait,
    signal,
    look: () =>
      db
        .select()
        .from(captures)
        .where(and(wanted, isWaiting(clock.now())))
        .orderBy(captures.stagedChange)
        .limit(PAGE_SIZE),
  });
  return { items: rows.map(itemView), next: rows.at(-1)?.stagedChange.toString() ?? null };
}

export async function loadRelayItem(
  { db, clock }: Services,
  ownerId: string,
  key: string,
): Promise<Capture> {
  const relayKey = relayKeyOf(key);
  const capture = relayKey ? await byRelayKey(relayKey)(db, ownerId) : undefined;
  if (capture?.delivery !== 'staged' || isOverdue(capture, clock.now())) throw notInRelay();
  return capture;
}

async function refuseDigest(services: Services, capture: Capture): Promise<never> {
  // This node may still hold a hash from the upload, which says nothing about the store today.
  services.hashes.forget(capture);
  const damage = capture.delivery === 'staged' && (await verifyContent(services, capture));
  throw new Refusal(
    'integrity',
    damage
      ? "The server's copy was damaged. The phone has been asked to send it again."
      : "The saved file does not match the capture's digest. Download it again.",
  );
}

/**
 * Each matching receipt counts, even if its item expired during the download: the computer has the
 * file. The first that does not match is then refused.
 */
export async function confirmReceipts(
  services: Services,
  ownerId: string,
  receipts: KeyedReceipt[],
): Promise<void> {
  const keys = receipts.map(({ key }) => relayKeyOf(key));
  const [refused] = await withLedger(services, ownerId, async ({ tx, change, now }) => {
    const rows = await lockByRelayKeys(
      tx,
      ownerId,
      keys.filter((key) => key !== null),
    );
    const byKey = new Map(rows.map((capture) => [capture.relayKey, capture]));
    const unmatched: (Capture | 'unknown')[] = [];
    for (const { key, sha256 } of receipts) {
      const capture = byKey.get(relayKeyOf(key));
      if (capture?.sha256 !== sha256) unmatched.push(capture ?? 'unknown');
      else if (capture.delivery !== 'delivered') {
        byKey.set(capture.relayKey, await change(capture, { ...DELIVERED, deliveredAt: now }));
      }
    }
    return unmatched;
  });
  if (refused === 'unknown') throw notInRelay();
  if (refused) await refuseDigest(services, refused);
}
