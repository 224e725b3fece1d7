import type { Capture } from '../../db/schema';
import type { Services } from '../../services';
import { reportDamage } from './damage';
import { type Damage, DamagedContent } from './reader';

/** Compares a whole capture's stored bytes with its digest, and acts on any damage that it returns. */
export async function verifyContent(services: Services, capture: Capture): Promise<Damage | null> {
  let damage: Damage | null;
  try {
    damage = (await services.hashes.digest(capture)) === capture.sha256 ? null : 'integrity';
  } catch (error) {
    if (!(error instanceof DamagedContent)) throw error;
    damage = error.damage;
  }
  services.hashes.forget(capture);
  if (damage) await reportDamage(services, capture, damage);
  return damage;
}
