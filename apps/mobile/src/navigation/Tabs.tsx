import {
  createNavigatorFactory,
  type NavigatorTypeBagBase,
  TabActions,
  TabRouter,
  type TypedNavigator,
  useNavigationBuilder,
  useNavigationState,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { layout } from '../components/layout';
import { useApp } from '../hooks/useApp';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TransfersScreen } from '../screens/transfers/TransfersScreen';
import { OUT_OF_SIGHT, useIsCovered } from './covering';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

/** A tab mounts when it is first opened, and then keeps its place. */
function TabNavigator({ children }: { children: ReactNode }): ReactNode {
  const { services } = useApp();
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    children,
  });
  const current = state.routeNames[state.index] as keyof TabRoutes;
  const [opened, setOpened] = useState<string[]>([current]);
  if (!opened.includes(current)) setOpened([...opened, current]);

  return (
    <NavigationContent>
      <View style={layout.fill}>
        {state.routes
          .filter(({ name }) => opened.includes(name))
          .map(({ key, name }) => (
            <View
              key={key}
              aria-hidden={name !== current}
              style={[StyleSheet.absoluteFill, name !== current && styles.hidden]}
            >
              <ErrorBoundary onError={services.reportError}>
                {descriptors[key]?.render()}
              </ErrorBoundary>
            </View>
          ))}
        <TabBar
          current={current}
          onOpen={(name) => navigation.dispatch({ ...TabActions.jumpTo(name), target: state.key })}
        />
      </View>
    </NavigationContent>
  );
}

const Tab: TypedNavigator<
  Omit<NavigatorTypeBagBase, 'ParamList' | 'Navigator'> & {
    ParamList: TabRoutes;
    Navigator: typeof TabNavigator;
  },
  undefined
> = createNavigatorFactory(TabNavigator)();

export function Tabs(): ReactNode {
  const uncovered = !useIsCovered();
  return (
    <Tab.Navigator>
      <Tab.Screen name="Capture">{() => <CaptureTab uncovered={uncovered} />}</Tab.Screen>
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Transfers" component={TransfersScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

/** The camera runs on behind the project sheet, so it is ready as soon as the sheet closes. */
function CaptureTab({ uncovered }: { uncovered: boolean }): ReactNode {
  const current = useNavigationState(({ routeNames, index }) => routeNames[index] === 'Capture');
  return <CaptureScreen inSight={current && uncovered} />;
}

const styles = StyleSheet.create({
  hidden: { ...OUT_OF_SIGHT, opacity: 0, pointerEvents: 'none' },
});
