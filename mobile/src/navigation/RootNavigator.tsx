import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSession } from '../hooks/useSession';
import { CallDetailScreen } from '../screens/CallDetail/CallDetailScreen';
import { CodeEntryScreen } from '../screens/CodeEntry/CodeEntryScreen';
import { ContactHistoryScreen } from '../screens/ContactHistory/ContactHistoryScreen';
import { EventEditorScreen } from '../screens/EventEditor/EventEditorScreen';
import { ExcludedNumbersScreen } from '../screens/ExcludedNumbers/ExcludedNumbersScreen';
import { ImportRecordingScreen } from '../screens/ImportRecording/ImportRecordingScreen';
import { RestoringScreen } from '../screens/Restoring/RestoringScreen';
import { InitialSetupScreen, SetupScreen } from '../screens/Setup/SetupScreen';
import { TaskEditorScreen } from '../screens/TaskEditor/TaskEditorScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import type { Session } from '../services/types';
import { useTheme } from '../theme';
import { getLinkAction } from './links';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Only the screens of the session's state exist, so Back cannot return to those of another. */
function renderScreens(session: Session) {
  if (session.status === 'restoring') {
    return <Stack.Screen name="Restoring" component={RestoringScreen} />;
  }
  if (session.status !== 'signedIn') {
    return (
      <>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      </>
    );
  }
  if (session.needsSetup) {
    return <Stack.Screen name="InitialSetup" component={InitialSetupScreen} />;
  }
  return (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="EventEditor" component={EventEditorScreen} />
      <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
      <Stack.Screen name="CallDetail" component={CallDetailScreen} />
      <Stack.Screen name="ContactHistory" component={ContactHistoryScreen} />
      <Stack.Screen name="ImportRecording" component={ImportRecordingScreen} />
      <Stack.Screen name="Setup" component={SetupScreen} />
      <Stack.Screen name="ExcludedNumbers" component={ExcludedNumbersScreen} />
    </>
  );
}

function useNavigationTheme() {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
}

interface RootNavigatorProps {
  /** Opened as soon as the tabs are mounted, which may be after sign-in. */
  pendingLink: string | null;
  onLinkOpened(): void;
}

export function RootNavigator({ pendingLink, onLinkOpened }: RootNavigatorProps) {
  const session = useSession();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const [hasTabs, setHasTabs] = useState(false);

  function updateHasTabs() {
    setHasTabs(navigation.getRootState()?.routes[0]?.name === 'Tabs');
  }

  useEffect(() => {
    if (!pendingLink || !hasTabs) return;
    const action = getLinkAction(pendingLink);
    if (action) navigation.dispatch(action);
    onLinkOpened();
  }, [pendingLink, hasTabs, navigation, onLinkOpened]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      onReady={updateHasTabs}
      onStateChange={updateHasTabs}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {renderScreens(session)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
