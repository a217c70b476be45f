import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/Toast/ToastHost';
import type { Theme } from '@/config/colors';
import { useTheme } from '@/config/theme';
import { useAccountRefresh } from '@/hooks/useAccountRefresh';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useLayout } from '@/hooks/useLayout';
import { usePushRegistration } from '@/hooks/usePushRegistration';

import { createLinking } from './linking';
import { navigationRef } from './navigationRef';
import { getRoleRoutes } from './routes';
import { Sidebar } from './Sidebar';
import { TabNavigator } from './TabNavigator';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

function createNavigationTheme({ isDark, colors, tones }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, border, text } = colors;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: tones.primary.foreground, card: background, background, border, text },
  };
}

export function SignedInApp(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { isWide } = useLayout();
  const { role } = useCurrentUser();
  const routes = useMemo(() => getRoleRoutes(role), [role]);
  const linking = useMemo(() => createLinking(routes), [routes]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  // Overlays navigate from their effects, which fails before the container is ready.
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const hasTabs = routes.tabs.length > 0;

  useAccountRefresh();
  usePushRegistration();

  return (
    <GestureHandlerRootView>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        linking={linking}
        onReady={() => setIsNavigationReady(true)}
        documentTitle={{
          formatter: (options) =>
            options?.title ? t('navigation.pageTitle', { title: options.title }) : t('common.appName'),
        }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          // The sidebar is outside the stack, so that it stays beside pushed screens.
          layout={({ children, state }) => (
            <View style={styles.row}>
              {isWide && hasTabs && <Sidebar tabs={routes.tabs} stackState={state} />}
              <View role="main" style={styles.fill}>
                {routes.banners.map((Banner, index) => (
                  <Banner key={index} />
                ))}
                {/* Measures the insets that remain below the banners and beside the sidebar. */}
                <SafeAreaProvider>{children}</SafeAreaProvider>
              </View>
              {isNavigationReady && routes.overlays.map((Overlay, index) => <Overlay key={index} />)}
            </View>
          )}
        >
          {hasTabs && <Stack.Screen name="Tabs">{() => <TabNavigator tabs={routes.tabs} />}</Stack.Screen>}
          {routes.screens.map(({ name, component, titleKey }) => (
            <Stack.Screen key={name} name={name} component={component} options={{ title: t(titleKey) }} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
});
