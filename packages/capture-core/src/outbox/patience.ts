import { isRefusal, TransportError } from '@sitecairn/api-client';
import type { Clock } from '../ports';
import { sleep } from '../support/time';
import { isTimeout } from './failure';

/** The wait before each repeat since the last progress. Once they are used up, the attempt fails. */
const PAUSES_MS = [0, 200, 1000];
/** A time-out has cost the user a long wait already. */
const STRIKES_A_TIMEOUT = 2;

/** Tells a broken request, which is simply repeated, from an attempt that has stopped progressing. */
export interface Patience {
  /**
   * Called as a request leaves. The function that it gives takes that request's error, and either
   * resolves when it is time for a repeat or rejects to end the attempt.
   */
  expect(): (error: unknown) => Promise<void>;
  progressed(): void;
}

export function createPatience(clock: Clock, signal: AbortSignal): Patience {
  let round = 0;
  let strikes = 0;

  return {
    progressed: () => void (strikes = 0),
    expect() {
      const sentInRound = round;
      return async (error) => {
        const mayPass =
          error instanceof TransportError || isRefusal(error, 'unavailable', 'internal');
        if (signal.aborted || !mayPass) throw error;
        // One cut breaks every open request, and counts once.
        if (sentInRound === round) {
          round += 1;
          strikes += isTimeout(error) ? STRIKES_A_TIMEOUT : 1;
        }
        if (strikes > PAUSES_MS.length) throw error;
        const pauseMs = PAUSES_MS[strikes - 1];
        if (pauseMs) await sleep(clock, pauseMs, signal);
      };
    },
  };
}
