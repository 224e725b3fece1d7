import type { Capture } from '../../db/schema';

export const EXPIRED: Partial<Capture> = { delivery: 'failed', lastError: 'expired' };

/** Past its time, whether or not the purge has come by yet. */
export function isOverdue({ delivery, expiresAt }: Capture, now: Date): boolean {
  return delivery === 'staged' && expiresAt !== null && expiresAt <= now;
}
