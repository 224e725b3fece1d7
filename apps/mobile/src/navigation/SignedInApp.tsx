import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import type { Account } from '@sitecairn/capture-core';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../components/Dialog';
import { layout } from '../components/layout';
import { Toast } from '../components/Toast';
import { useApp } from '../hooks/useApp';
import { useLocalHour } from '../hooks/useLocalHour';
import { useIsFilming } from '../hooks/useRecording';
import { RecoveryReport } from '../screens/recovery/RecoveryReport';
import { AppContext, createAppParts, type Shell } from '../stores/app-parts';
import { RootStack } from './RootStack';

export function SignedInApp({ shell, account }: { shell: Shell; account: Account }): ReactNode {
  const parts = useMemo(() => createAppParts(shell, account), [shell, account]);
  const localHour = useLocalHour(shell.core);
  const current = useMemo(() => ({ ...parts, localHour }), [parts, localHour]);

  useEffect(() => {
    const { core, purchases, queries, toasts } = parts;
    const stopPurchases = purchases.follow();
    const stopRefetching = core.connection.subscribe(({ online }) => {
      if (online)
        void queries.refetchQueries({ predicate: ({ state }) => state.status === 'error' });
    });
    return () => {
      stopPurchases();
      stopRefetching();
      // The next account must see nothing of this one.
      queries.clear();
      toasts.clear();
    };
  }, [parts]);

  return (
    <AppContext value={current}>
      <Layers />
    </AppContext>
  );
}

/** The screens, at most one dialog over them, and the toast. */
function Layers(): ReactNode {
  const { account, dialogs } = useApp();
  const navigation = useNavigationContainerRef();
  const [onCamera, setOnCamera] = useState(true);
  const question = useStore(dialogs);
  const filming = useIsFilming();
  const reporting = useStore(account.recovery, (entries) => entries.length > 0) && !filming;
  const covered = reporting || question !== null;

  return (
    <>
      <View aria-hidden={covered} collapsable={false} style={layout.fill}>
        <NavigationContainer
          ref={navigation}
          documentTitle={{ enabled: false }}
          onStateChange={() =>
            setOnCamera(String(navigation.getCurrentRoute()?.name) === 'Capture')
          }
        >
          <RootStack />
        </NavigationContainer>
      </View>
      {question && <ConfirmDialog question={question} onAnswer={dialogs.answer} />}
      {reporting && !question && (
        <RecoveryReport
          onDismissed={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
        />
      )}
      <Toast overCamera={onCamera} />
    </>
  );
}
