import type { ChangeListener } from './db/change-listener';
import type { SendCode } from './features/accounts/code-mail';
import type { RunningHashes } from './features/content/running-hashes';
import type { ReceiptVerifiers } from './features/subscription/receipts';
import type { Signer } from './signer';
import type { Storage } from './storage';

/** What the routes work with. */
export interface Services extends Storage {
  changes: ChangeListener;
  hashes: RunningHashes;
  sendCode: SendCode;
  signer: Signer;
  receiptVerifiers: ReceiptVerifiers;
  publicUrl: string;
  trustedProxies: number;
  bodyIdleMs: number;
}
