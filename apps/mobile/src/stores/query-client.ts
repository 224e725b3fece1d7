import { failureCodeOf } from '@sitecairn/capture-core';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { failureSentence } from '../i18n/failure';
import type { ToastStore } from './toast-store';

/** For a mutation whose screen shows the failure itself. Any other failure becomes a toast. */
export const SHOWS_OWN_FAILURE = { showsOwnFailure: true };

/** For a query to the app store, which fails whenever the phone is offline. That is no fault. */
export const FAILS_OFFLINE = { failsOffline: true };

export function createQueryClient(
  t: TFunction,
  toasts: ToastStore,
  reportError: (error: unknown) => void,
): QueryClient {
  function reportUnexpected(error: unknown): void {
    if (failureCodeOf(error) === 'unexpected') reportError(error);
  }

  return new QueryClient({
    // Most actions need no connection, and those that do should say so at once instead of waiting.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error, { meta }) {
        if (!meta?.failsOffline) reportUnexpected(error);
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _input, _context, { meta }) {
        reportUnexpected(error);
        if (!meta?.showsOwnFailure) toasts.show(failureSentence(t, error), 'problem');
      },
    }),
  });
}
