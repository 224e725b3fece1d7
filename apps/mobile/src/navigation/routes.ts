import type { NavigationProp, NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { CaptureState, CloudFolder } from '@sitecairn/contracts';

export type TabRoutes = {
  Capture: undefined;
  Library: { filter?: CaptureState } | undefined;
  Transfers: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Moves the captures of `refile`. Without them, it sets the active project. */
  ProjectPicker: { refile: readonly string[] } | undefined;
  CaptureDetail: { id: string };
  PhotoViewer: { uri: string };
  CloudFiles: undefined;
  CloudDay: Pick<CloudFolder, 'projectId' | 'projectName' | 'day'>;
  CloudPreview: { id: string; projectName: string };
  Subscription: undefined;
  Consent: undefined;
  Assistant: undefined;
  Calendar: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export interface TabProps<Name extends keyof TabRoutes> {
  navigation: NavigationProp<TabRoutes, Name>;
  route: RouteProp<TabRoutes, Name>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
