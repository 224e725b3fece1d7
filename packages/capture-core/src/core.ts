import { openCredentials } from './account/credentials';
import {
  createSessionKeeper,
  type Session,
  type SessionActions,
  type SessionKeeper,
} from './account/session';
import type { SpaceStatus } from './intake/disk-space';
import type { Location } from './intake/location';
import { connectPhone, type Phone } from './phone';
import type { Ports } from './ports';
import { createLive, type Live } from './support/live';
import { createScope } from './support/scope';
import { coalesced } from './support/turns';

export interface Core
  extends SessionActions, Pick<Phone, 'clock' | 'connection' | 'foreground' | 'watchStatus'> {
  readonly session: Live<Session>;
  readonly location: Location;
  readonly space: Live<SpaceStatus>;
  /** Opens the saved sign-in. It needs no connection, and never rejects: `session` has the outcome. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createCore(ports: Ports): Core {
  const scope = createScope(ports);
  const phone = connectPhone(ports, scope);
  const session = createLive<Session>({ status: 'starting' });
  let keeper: SessionKeeper | null = null;

  function started(): SessionKeeper {
    if (!keeper) throw new Error('The core has not started.');
    return keeper;
  }

  return {
    session,
    clock: phone.clock,
    connection: phone.connection,
    foreground: phone.foreground,
    watchStatus: phone.watchStatus,
    location: phone.location,
    space: phone.diskSpace,

    start: coalesced(async () => {
      if (session.getState().status === 'signed_in') return;
      try {
        keeper ??= createSessionKeeper(phone, scope, await openCredentials(ports.secrets), session);
        await keeper.resume();
      } catch (error) {
        ports.reportError(error);
        session.set({ status: 'unavailable' });
      }
    }),
    async stop() {
      await keeper?.close();
      await scope.close();
    },

    requestCode: (email) => started().requestCode(email),
    signIn: (email, code) => started().signIn(email, code),
    signOut: () => started().signOut(),
    deleteAccount: (releasedIds) => started().deleteAccount(releasedIds),
  };
}
