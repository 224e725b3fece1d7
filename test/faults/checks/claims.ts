import type { Shown } from '../programs/serve';
import type { Scene } from '../scene';
import type { Version } from '../server-history';

type Witnessed = Pick<Scene, 'shown' | 'firstSentAt' | 'firstReceiptAt'>;

const isStaging =
  ({ expiresAt }: Shown) =>
  (version: Version) =>
    version.delivery === 'staged' && version.expiresAt?.toISOString() === expiresAt;

/** The most that the server has held since the attempt began, as it may empty an upload. */
function mostReceivedSince(startedAt: number, past: Version[]) {
  const first = past.findLastIndex(({ at }) => at < startedAt);
  // One more version counts, since a change is dated before its commit lets others see it.
  return Math.max(0, ...past.slice(Math.max(0, first - 1)).map((each) => each.receivedBytes));
}

function* untruths(now: Shown, earlier: Shown[], past: Version[], receiptAt: number) {
  const before = earlier.at(-1);
  if (before && before.sha256 !== now.sha256) yield 'a new digest';
  if (before?.state === 'delivered' && now.state !== 'delivered')
    yield `${now.state} after delivered`;

  if (now.state === 'delivered') {
    const isDelivered = past.some(({ delivery }) => delivery === 'delivered');
    if (!isDelivered || receiptAt > now.at) yield 'delivered before the computer had confirmed it';
  } else if (now.state === 'staged') {
    if (!past.some(isStaging(now))) yield 'staged before the server had staged it';
  } else if (now.uploadedBytes > (before?.uploadedBytes ?? 0)) {
    const attempt = earlier.find(({ uploadAttempts }) => uploadAttempts === now.uploadAttempts);
    const received = mostReceivedSince(attempt?.at ?? 0, past);
    if (now.uploadedBytes > received)
      yield `${now.uploadedBytes} bytes sent when the server had ${received}`;
  }

  if (
    before?.state === 'staged' &&
    now.state === 'failed' &&
    past.slice(-1).some(isStaging(before))
  ) {
    yield `${now.lastError} while the relay still held it`;
  }

  const isBackup = ({ backup, contentId }: Version) =>
    backup === 'stored' && contentId === now.backupKey;
  if (now.backupState === 'stored' && !past.some(isBackup)) {
    yield 'backed up before the server had stored it';
  }
}

/** Holds all that the phone ever showed against what was true at that moment. */
export function* checkClaims(
  { shown, firstSentAt, firstReceiptAt }: Witnessed,
  versions: Version[],
) {
  for (const id of new Set(shown.map((each) => each.id))) {
    const story = shown.filter((each) => each.id === id);
    const truth = versions.filter((each) => each.id === id);
    for (const [index, now] of story.entries()) {
      const past = truth.filter(({ at }) => at <= now.at);
      const receiptAt = firstReceiptAt.get(now.sha256) ?? Infinity;
      for (const untruth of untruths(now, story.slice(0, index), past, receiptAt)) {
        yield `${id} showed ${untruth}`;
      }
    }

    const filedAt = story[story.findLastIndex(({ state }) => state === 'held') + 1]?.at ?? Infinity;
    const leftAt = firstSentAt.get(id) ?? truth[0]?.at ?? Infinity;
    if (leftAt < filedAt) yield `${id} left the phone while it was held`;
  }
}
