import { randomUUID } from 'node:crypto';
import type { Capture } from '../../db/schema';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { later } from '../../time';
import { isSubscribed, subscriptionRequired } from '../accounts/account';
import { RETENTION_MS } from '../captures/claims';
import { type Ledger, withLedger } from '../captures/ledger';
import { withSameContent } from '../captures/lookups';
import { strikeOffAbsentBytes } from '../content/damage';
import { verifyContent } from '../content/verify';
import { loadUpload, requireOpen } from './uploads';

function incomplete(): Refusal {
  return new Refusal('incomplete', 'Some bytes are still missing. Send them, then complete again.');
}

function isComplete(capture: Capture, id: string): boolean {
  return id === capture.backupUploadId
    ? capture.backup === 'stored'
    : capture.delivery !== 'uploading';
}

/** Stages verified bytes and settles a reserved backup. Undefined if the bytes have gone since. */
async function accept(
  { find, change, account, now }: Ledger,
  verified: Capture,
  id: string,
): Promise<Capture | undefined> {
  const capture = await find(withSameContent(verified));
  if (!capture || isComplete(requireOpen(capture, id), id)) return capture;
  return change(capture, {
    ...(capture.backup === 'pending' && { backup: isSubscribed(account, now) ? 'stored' : 'none' }),
    ...(id === capture.uploadId && {
      delivery: 'staged',
      relayKey: randomUUID(),
      stagedAt: now,
      expiresAt: later(now, RETENTION_MS),
    }),
  });
}

/** The slow checks run with no lock held; `accept` then makes sure that they were of the same bytes. */
export async function completeUpload(
  services: Services,
  ownerId: string,
  id: string,
): Promise<Capture> {
  const capture = await loadUpload(services.db, ownerId, id);
  if (isComplete(capture, id)) return capture;
  if (capture.missing.length > 0) throw incomplete();

  const damage = (await strikeOffAbsentBytes(services, capture))
    ? 'vanished'
    : await verifyContent(services, capture);
  if (damage === 'integrity') {
    throw new Refusal(
      'integrity',
      'The bytes received do not match the digest. Send the file again.',
    );
  }
  const accepted =
    !damage && (await withLedger(services, ownerId, (ledger) => accept(ledger, capture, id)));
  if (accepted) {
    if (!isComplete(accepted, id)) throw subscriptionRequired();
    return accepted;
  }

  // Bytes also go when a repeat of this call staged them and the desktop has collected them.
  const current = await loadUpload(services.db, ownerId, id);
  if (!isComplete(current, id)) throw incomplete();
  return current;
}
