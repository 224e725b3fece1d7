import { createStackNavigator } from '@react-navigation/stack';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../components/layout';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { CloudDayScreen } from '../screens/cloud/CloudDayScreen';
import { CloudFilesScreen } from '../screens/cloud/CloudFilesScreen';
import { CloudPreviewScreen } from '../screens/cloud/CloudPreviewScreen';
import { ConsentScreen } from '../screens/consent/ConsentScreen';
import { DeleteAccountScreen } from '../screens/delete-account/DeleteAccountScreen';
import { CaptureDetailScreen } from '../screens/detail/CaptureDetailScreen';
import { PhotoViewerScreen } from '../screens/photo-viewer/PhotoViewerScreen';
import { ProjectPickerScreen } from '../screens/picker/ProjectPickerScreen';
import { SubscriptionScreen } from '../screens/subscription/SubscriptionScreen';
import { OUT_OF_SIGHT, useIsCovered } from './covering';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackRoutes>();

function Frame({ children }: { children: ReactNode }): ReactNode {
  return <View style={[layout.fill, useIsCovered() && OUT_OF_SIGHT]}>{children}</View>;
}

export const RootStack = memo(function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: layout.fill, detachPreviousScreen: false }}
      screenLayout={({ children }) => <Frame>{children}</Frame>}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="ProjectPicker"
        component={ProjectPickerScreen}
        // The sheet has a drag of its own.
        options={{
          presentation: 'transparentModal',
          cardOverlayEnabled: false,
          gestureEnabled: false,
        }}
      />
      <Stack.Screen name="CaptureDetail" component={CaptureDetailScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="CloudFiles" component={CloudFilesScreen} />
      <Stack.Screen name="CloudDay" component={CloudDayScreen} />
      <Stack.Screen name="CloudPreview" component={CloudPreviewScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="Consent" component={ConsentScreen} />
      <Stack.Screen name="Assistant" component={AssistantScreen} />
      <Stack.Screen name="Calendar" component={CalendarScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
});
