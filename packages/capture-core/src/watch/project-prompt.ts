import type { AccountParts } from '../account/parts';
import type { Release } from '../ports';
import { mapInBatches } from '../support/batches';
import { createLive, type Live } from '../support/live';
import { SECOND } from '../support/time';

const WINDOW_SECONDS = 60;

export interface WatchPromptStatus {
  /** Watch recordings whose first upload waits. Refiling one also ends its wait. */
  captureIds: string[];
  secondsLeft: number;
}

export interface WatchPrompt extends Live<WatchPromptStatus> {
  /** Held while the prompt is visible. Only that time counts, and only with the app on screen. */
  showing(): Release;
  confirm(): Promise<void>;
}

export function createWatchPrompt({
  clock,
  foreground,
  library,
  scope,
}: AccountParts): WatchPrompt {
  const { set, ...status } = createLive<WatchPromptStatus>({
    captureIds: [],
    secondsLeft: WINDOW_SECONDS,
  });
  let viewers = 0;
  let cancelTick: Release | undefined;

  async function confirm(): Promise<void> {
    await mapInBatches(status.getState().captureIds, (id) =>
      library.apply(id, { type: 'project_confirmed' }),
    );
  }

  function scheduleTick(): void {
    cancelTick?.();
    const { captureIds, secondsLeft } = status.getState();
    if (scope.signal.aborted || viewers === 0 || !foreground.getState() || captureIds.length === 0)
      return;
    if (secondsLeft === 0) return scope.run(confirm);
    cancelTick = clock.after(SECOND, () => set({ captureIds, secondsLeft: secondsLeft - 1 }));
  }

  scope.own(scheduleTick);
  scope.own(status.subscribe(scheduleTick));
  scope.own(foreground.subscribe(scheduleTick));
  scope.own(
    library.watchAll(({ id, awaitsProjectCheck }, before) => {
      if (awaitsProjectCheck === (before?.awaitsProjectCheck ?? false)) return;
      const { captureIds, secondsLeft } = status.getState();
      set(
        awaitsProjectCheck
          ? { captureIds: [...captureIds, id], secondsLeft: WINDOW_SECONDS }
          : { captureIds: captureIds.filter((other) => other !== id), secondsLeft },
      );
    }),
  );

  return {
    ...status,
    confirm,
    showing() {
      viewers += 1;
      scheduleTick();
      return () => {
        viewers -= 1;
        scheduleTick();
      };
    },
  };
}
