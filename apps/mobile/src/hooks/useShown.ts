import { useNavigation } from '@react-navigation/native';
import type { Capture, Live, ProjectGroup, Release } from '@sitecairn/capture-core';
import type { CaptureState } from '@sitecairn/contracts';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useApp } from './useApp';

/** A draining queue changes many times a second. Rows follow at once; their order follows at this pace. */
const REGROUP_MS = 150;
/** Work on thousands of captures changes the totals far faster than anyone reads them. */
const RECOUNT_MS = 50;

type Subscribe = (onChange: () => void) => Release;

/** A hidden screen hears of no change, and catches up when it is shown again. */
function useWhileShown<T>(subscribe: Subscribe, read: () => T): T {
  // Not `useIsFocused`, which would redraw every row of two screens at each change of screen.
  const navigation = useNavigation();
  const whileShown = useCallback<Subscribe>(
    (notify) => {
      const releases = [
        subscribe(() => navigation.isFocused() && notify()),
        navigation.addListener('focus', notify),
      ];
      return () => releases.forEach((release) => release());
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(whileShown, read);
}

/** Reports all the changes within `ms` as one. */
function usePaced(subscribe: Subscribe, ms: number): Subscribe {
  return useCallback(
    (notify) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const release = subscribe(() => {
        timer ??= setTimeout(() => {
          timer = undefined;
          notify();
        }, ms);
      });
      return () => {
        clearTimeout(timer);
        release();
      };
    },
    [subscribe, ms],
  );
}

/** Zustand's `useStore`, for values that change too often to follow on a hidden screen. */
export function useShown<T, Part>(live: Live<T>, select: (value: T) => Part): Part {
  return useWhileShown(usePaced(live.subscribe, RECOUNT_MS), () => select(live.getState()));
}

/** One capture with its progress. No other capture's change redraws the caller. */
export function useCapture(id: string): Capture | undefined {
  const { library } = useApp().account;
  const subscribe = useCallback<Subscribe>((notify) => library.watch(id, notify), [library, id]);
  return useWhileShown(subscribe, () => library.get(id));
}

export type ReadGroups = (state?: CaptureState) => ProjectGroup[];

/** Runs `arrange` again when a capture is added or changes state or project, and not for progress. */
export function useArranged<T>(arrange: (groups: ReadGroups) => T): T {
  const { summary, groups } = useApp().account.library;
  const subscribe = usePaced(summary.subscribe, REGROUP_MS);
  const revision = useWhileShown(subscribe, () => summary.getState().revision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for what `groups` reads
  return useMemo(() => arrange(groups), [arrange, groups, revision]);
}

export function idsOf(projects: ProjectGroup[]): string[] {
  return projects.flatMap(({ days }) => days.flatMap(({ captureIds }) => captureIds));
}
