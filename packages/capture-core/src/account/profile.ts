import { type ConsentChange, type StoreReceipt, type User, userSchema } from '@sitecairn/contracts';
import type { Live } from '../support/live';
import { openStoredValue, recordSlot } from '../support/stored-value';
import { coalesced } from '../support/turns';
import type { AccountBase } from './parts';

/** The user as the server last described them. */
export interface Profile extends Live<User> {
  refresh(): Promise<void>;
  setConsent(change: ConsentChange): Promise<void>;
  verifyPurchase(receipt: StoreReceipt): Promise<void>;
}

export interface ProfileKeeper extends Profile {
  /** Takes the user from the reply to a change. */
  accept(user: User): Promise<void>;
}

export async function openProfile(
  { api, records, scope }: AccountBase,
  atSignIn: User,
): Promise<ProfileKeeper> {
  const { update, ...user } = await openStoredValue(
    recordSlot(records, 'user'),
    userSchema,
    atSignIn,
  );
  let changes = 0;

  function accept(changed: User): Promise<void> {
    changes += 1;
    return update(() => changed);
  }

  return {
    ...user,
    accept,
    refresh: coalesced(async () => {
      const changesBefore = changes;
      const latest = await api.getUser({ signal: scope.signal });
      // A slow reply must not undo a change that was made while it travelled.
      if (changes === changesBefore) await update(() => latest);
    }),
    setConsent: async (change) => accept(await api.setConsent(change)),
    verifyPurchase: async ({ store, receipt }) =>
      accept(await api.verifySubscription({ store, receipt })),
  };
}
