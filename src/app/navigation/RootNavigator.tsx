import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { AboutScreen } from '../../screens/about/AboutScreen';
import { AttachmentViewerScreen } from '../../screens/attachmentViewer/AttachmentViewerScreen';
import { ExportsScreen } from '../../screens/exports/ExportsScreen';
import { FollowUpScreen } from '../../screens/followUp/FollowUpScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { LargestAttachmentsScreen } from '../../screens/largestAttachments/LargestAttachmentsScreen';
import { MoveEditScreen } from '../../screens/moveEdit/MoveEditScreen';
import { RefundsScreen } from '../../screens/refunds/RefundsScreen';
import { ReportPreviewScreen } from '../../screens/reportPreview/ReportPreviewScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TaskDetailScreen } from '../../screens/taskDetail/TaskDetailScreen';
import { TaskEditScreen } from '../../screens/taskEdit/TaskEditScreen';
import { TaskSelectionScreen } from '../../screens/taskSelection/TaskSelectionScreen';
import { TaskTemplatesScreen } from '../../screens/taskTemplates/TaskTemplatesScreen';
import { useTheme } from '../../theme';
import { ReminderPressHandler } from './ReminderPressHandler';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

// No screen uses a modal presentation, which would draw above LockOverlay.
const SCREEN_OPTIONS = { headerShown: false };
const FORM_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen
          name="TaskEdit"
          component={TaskEditScreen}
          options={FORM_OPTIONS}
        />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="TaskTemplates" component={TaskTemplatesScreen} />
        <Stack.Screen
          name="AttachmentViewer"
          component={AttachmentViewerScreen}
        />
        <Stack.Screen
          name="FollowUp"
          component={FollowUpScreen}
          options={FORM_OPTIONS}
        />
        <Stack.Screen name="Refunds" component={RefundsScreen} />
        <Stack.Screen name="Exports" component={ExportsScreen} />
        <Stack.Screen
          name="LargestAttachments"
          component={LargestAttachmentsScreen}
        />
        <Stack.Screen name="TaskSelection" component={TaskSelectionScreen} />
        <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="MoveEdit"
          component={MoveEditScreen}
          options={FORM_OPTIONS}
        />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      {isReady && <ReminderPressHandler />}
    </NavigationContainer>
  );
}
