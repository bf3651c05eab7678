import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ui';
import { AppContext, useAppContext, type AppContextValue } from './hooks/useAppContext';
import { useSettings } from './hooks/useSettings';
import { RootNavigator } from './navigation/RootNavigator';
import { usePendingLink } from './navigation/usePendingLink';
import type { Platform } from './platform';
import { ErrorBoundary } from './screens/Recovery/ErrorBoundary';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';
import type { Services } from './services/types';
import { connectStores, createStores } from './store/createStores';
import { ThemeProvider, useTheme } from './theme';
import { logError } from './utils/logError';

interface AppProps {
  platform: Platform;
  /** Called again when the user retries after it rejected. */
  loadServices(): Promise<Services>;
}

export function App(props: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppLoader {...props} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

async function loadAppContext({ platform, loadServices }: AppProps): Promise<AppContextValue> {
  const services = await loadServices();
  return { platform, services, stores: await createStores(services, platform) };
}

/** Renders nothing while the database opens, which leaves the launch background visible. */
function AppLoader({ platform, loadServices }: AppProps) {
  const [context, setContext] = useState<AppContextValue | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    loadAppContext({ platform, loadServices }).then(setContext, (error) => {
      logError('The app could not start', error, 'error');
      setHasFailed(true);
    });
  }, [platform, loadServices, hasFailed]);

  if (hasFailed) {
    return (
      <ThemeProvider>
        <ThemedStatusBar />
        <RecoveryScreen onRetry={() => setHasFailed(false)} />
      </ThemeProvider>
    );
  }
  return (
    context && (
      <AppContext value={context}>
        <LoadedApp />
      </AppContext>
    )
  );
}

function LoadedApp() {
  const { platform, services, stores } = useAppContext();
  const { theme, textScale } = useSettings();
  // Held above the error boundary, so that a retry does not reopen a link whose screen crashed.
  const [pendingLink, clearPendingLink] = usePendingLink();

  useEffect(() => connectStores(stores, services, platform), [stores, services, platform]);
  useEffect(() => services.start(), [services]);
  useEffect(() => platform.setColorScheme(theme), [platform, theme]);

  return (
    <ThemeProvider preference={theme} textScale={textScale}>
      <ThemedStatusBar />
      <ErrorBoundary>
        <RootNavigator pendingLink={pendingLink} onLinkOpened={clearPendingLink} />
        <ToastHost />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function ThemedStatusBar() {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}
