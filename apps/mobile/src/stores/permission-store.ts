import type { Live } from '@sitecairn/capture-core';
import { createStore } from 'zustand/vanilla';
import type { PermissionName, Permissions } from '../services';

/** A permission is absent until the user has answered for it. */
type Answers = Partial<Record<PermissionName, 'granted' | 'denied'>>;

export interface PermissionStore extends Live<Answers> {
  /** Reads each permission afresh, and asks for those that were never asked for. */
  require(names: readonly PermissionName[]): Promise<void>;
}

export function createPermissionStore(
  permissions: Permissions,
  reportError: (error: unknown) => void,
): PermissionStore {
  const { setState, ...answers } = createStore<Answers>(() => ({}));
  // Android allows a second question after a refusal, and its own dialog sends the app to the
  // background and back. Asking on each return would never let the user say no.
  const asked = new Set<PermissionName>();
  let turn = Promise.resolve();

  async function settle(name: PermissionName): Promise<void> {
    let status = await permissions.check(name);
    if (status === 'unasked' && !asked.has(name)) {
      asked.add(name);
      status = await permissions.request(name);
    }
    setState({ [name]: status === 'granted' ? 'granted' : 'denied' });
  }

  return {
    ...answers,
    require(names) {
      for (const name of names) {
        turn = turn
          .then(() => settle(name))
          .catch((error: unknown) => {
            reportError(error);
            setState({ [name]: answers.getState()[name] ?? 'denied' });
          });
      }
      return turn;
    },
  };
}
