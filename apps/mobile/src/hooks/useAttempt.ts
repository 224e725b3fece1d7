import { useMutation } from '@tanstack/react-query';

/** Runs an action that needs no busy state. A failure shows as a toast. */
export function useAttempt(): (action: () => Promise<unknown>) => void {
  return useMutation({ mutationFn: (action: () => Promise<unknown>) => action() }).mutate;
}
