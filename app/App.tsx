import '@/locales';

import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { ThemeProvider, useTheme } from '@/config/theme';
import { setColorScheme } from '@/device/colorScheme';
import { AppDependenciesContext, type AppDependencies } from '@/hooks/useAppDependencies';
import { useStoreSubscriptions } from '@/hooks/useStoreSubscriptions';
import { SessionGate } from '@/navigation/SessionGate';
import { ErrorBoundary } from '@/screens/Crash/ErrorBoundary';
import { createAppStore } from '@/store/createAppStore';
import { createPersistor } from '@/store/createPersistor';
import { useAppSelector } from '@/store/hooks';
import { selectThemePreference } from '@/store/preferencesSlice';

function ThemedStatusBar(): ReactElement {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}

function RehydratedApp(): ReactElement {
  const themePreference = useAppSelector(selectThemePreference);
  useEffect(() => setColorScheme(themePreference), [themePreference]);
  useStoreSubscriptions();

  return (
    <ThemeProvider preference={themePreference}>
      <ThemedStatusBar />
      <SafeAreaProvider>
        <ErrorBoundary>
          <SessionGate />
        </ErrorBoundary>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}

export function App(dependencies: AppDependencies): ReactElement {
  const [store] = useState(() => createAppStore(dependencies.apiUrl, dependencies.httpAdapter));
  const [persistor] = useState(() => createPersistor(store));

  return (
    <AppDependenciesContext value={dependencies}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <RehydratedApp />
        </PersistGate>
      </Provider>
    </AppDependenciesContext>
  );
}
