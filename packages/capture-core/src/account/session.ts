import { type ApiClient, createApiClient, isRefusal, TransportError } from '@sitecairn/api-client';
import type { SignInReply } from '@sitecairn/contracts';
import { CoreError } from '../errors';
import type { Phone } from '../phone';
import type { LiveSource } from '../support/live';
import type { Scope } from '../support/scope';
import { coalesced, createTurns } from '../support/turns';
import { type Account, type OpenAccount, openAccount } from './account';
import { eraseAccountStorage } from './account-storage';
import type { CredentialStore } from './credentials';

export type Session =
  | { status: 'starting' }
  /** The phone's storage could not be opened. `start` tries again. */
  | { status: 'unavailable' }
  | { status: 'signed_out'; cause: SignOutCause | null; email: string | null }
  | { status: 'signed_in'; account: Account };

/** `ended` means that the server no longer accepts the sign-in. */
type SignOutCause = 'ended' | 'account_deleted';

export interface SessionActions {
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Deletes nothing. With no connection, the token is revoked once there is one. */
  signOut(): Promise<void>;
  /**
   * Deletes the server's data, and then this phone's. Rejects with `undelivered_captures` unless
   * `releasedIds` names each capture that was never delivered: shared out, or expressly discarded.
   * Rejects with `unsaved_captures` while one is being recorded, saved or recovered.
   */
  deleteAccount(releasedIds: ReadonlySet<string>): Promise<void>;
}

export interface SessionKeeper extends SessionActions {
  resume(): Promise<void>;
  close(): Promise<void>;
}

export function createSessionKeeper(
  phone: Phone,
  scope: Scope,
  credentials: CredentialStore,
  session: LiveSource<Session>,
): SessionKeeper {
  const inTurn = createTurns();
  let current: (OpenAccount & SignInReply) | null = null;

  const clientFor = (token?: string): ApiClient => createApiClient({ ...phone.server, token });

  async function open({ token, user }: SignInReply): Promise<void> {
    const onUnauthorized = (): void =>
      scope.run(() =>
        inTurn(async () => {
          if (current?.token !== token) return;
          await leave('ended', user.email);
          await credentials.update((saved) => ({ ...saved, signIn: null }));
        }),
      );
    const api = createApiClient({ ...phone.server, token, onUnauthorized });
    current = { ...(await openAccount(phone, api, user)), token, user };
    session.set({ status: 'signed_in', account: current.account });
  }

  async function close(): Promise<void> {
    await current?.close();
    current = null;
  }

  async function leave(cause: SignOutCause | null, email: string | null = null): Promise<void> {
    await close();
    session.set({ status: 'signed_out', cause, email });
  }

  /** Each launch tries again, so a file that will not go keeps nobody from the camera. */
  async function finishErasing(): Promise<void> {
    const { userIdToErase } = credentials.getState();
    if (!userIdToErase) return;
    await eraseAccountStorage(userIdToErase, phone);
    await phone.filingLog.forget(userIdToErase);
    await credentials.update((saved) => ({ ...saved, userIdToErase: null }));
  }

  const revokeTokens = coalesced(async () => {
    if (!phone.connection.getState().online) return;
    for (const token of credentials.getState().tokensToRevoke) {
      await clientFor(token).signOut({ signal: scope.signal }).catch(ignoreEndedSignIn);
      await credentials.update((saved) => ({
        ...saved,
        tokensToRevoke: saved.tokensToRevoke.filter((other) => other !== token),
      }));
    }
  });
  scope.own(phone.connection.subscribe(() => scope.run(revokeTokens)));

  return {
    resume: () =>
      inTurn(async () => {
        await finishErasing().catch(phone.reportError);
        const { signIn } = credentials.getState();
        await (signIn ? open(signIn) : leave(null));
        scope.run(revokeTokens);
      }),
    close: () => inTurn(close),

    requestCode: (email) => clientFor().requestCode(email),

    async signIn(email, code) {
      const signIn = await clientFor().signIn(email, code);
      await inTurn(async () => {
        await credentials.update((saved) => ({ ...saved, signIn }));
        await close();
        await open(signIn);
      });
    },

    signOut: () =>
      inTurn(async () => {
        if (!current) return;
        const { token } = current;
        await credentials.update((saved) => ({
          ...saved,
          signIn: null,
          tokensToRevoke: [...saved.tokensToRevoke, token],
        }));
        await leave(null);
        scope.run(revokeTokens);
      }),

    deleteAccount: (releasedIds) =>
      inTurn(async () => {
        if (!current) return;
        const { account, token, user, freeze } = current;
        await freeze(async () => {
          const captures = account.library.list();
          if (captures.some(({ id, state }) => state !== 'delivered' && !releasedIds.has(id)))
            throw new CoreError('undelivered_captures');
          await deleteOnServer(clientFor(token));
          await credentials.update((saved) => ({ ...saved, signIn: null, userIdToErase: user.id }));
        });
        await close();
        await finishErasing().catch(phone.reportError);
        await leave('account_deleted');
      }),
  };
}

function ignoreEndedSignIn(error: unknown): void {
  if (!isRefusal(error, 'unauthorized')) throw error;
}

async function deleteOnServer(api: ApiClient): Promise<void> {
  // With the token just shown to be good, its refusal after a lost reply means that the account is gone.
  await api.getUser();
  try {
    await api.deleteUser();
  } catch (error) {
    if (!(error instanceof TransportError)) throw error;
    await api.deleteUser().catch(ignoreEndedSignIn);
  }
}
