import { Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

/** What JavaScript gets when a native module rejects. */
export const rejection = (code: string, message = code) =>
  Object.assign(new Error(message), { code });

/** Lets the other thread answer. */
export const nextTurn = () => new Promise<void>((resolve) => setImmediate(resolve));

/** Waits until `check` stops throwing. */
export async function eventually(check: () => unknown) {
  for (const deadline = Date.now() + 60_000; ; await nextTurn()) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

/** An event of a TurboModule or of a Nitro object. */
export function createEvent<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    listeners,
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  };
}

const resets: (() => void)[] = [];

/** State that tests read and change, and that each test gets afresh. */
export function freshEachTest<State extends object>(initial: () => State): State {
  const state = initial();
  resets.push(() => Object.assign(state, initial()));
  return state;
}

export const resetStates = () => resets.forEach((reset) => reset());
