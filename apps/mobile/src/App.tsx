import type { Account, Core } from '@sitecairn/capture-core';
import { colors } from '@sitecairn/design-tokens';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './components/ErrorBoundary';
import { SignedInApp } from './navigation/SignedInApp';
import { LaunchScreen, UnavailableScreen } from './screens/launch/LaunchScreen';
import { SignInScreen } from './screens/sign-in/SignInScreen';
import type { Services } from './services';
import { createShell, type Shell } from './stores/app-parts';

export function App({ core, services }: { core: Core; services: Services }): ReactNode {
  const [shell] = useState(() => createShell(core, services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={shell.i18n}>
          <QueryClientProvider client={shell.queries}>
            <StatusBar barStyle="dark-content" />
            <ErrorBoundary onError={services.reportError}>
              <SessionScreens shell={shell} />
            </ErrorBoundary>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SessionScreens({ shell }: { shell: Shell }): ReactNode {
  const { core } = shell;
  const session = useStore(core.session);
  const [lastNotices, setLastNotices] = useState<Account['notices']>();
  if (session.status === 'signed_in' && session.account.notices !== lastNotices)
    setLastNotices(session.account.notices);

  switch (session.status) {
    case 'starting':
      return <LaunchScreen />;
    case 'unavailable':
      return <UnavailableScreen onRetry={core.start} />;
    case 'signed_out':
      return <SignInScreen core={core} session={session} unread={lastNotices?.getState() ?? []} />;
    case 'signed_in':
      return <SignedInApp shell={shell} account={session.account} />;
  }
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
});
