import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon/Icon';
import { useTheme } from '@/config/theme';
import { typography } from '@/config/typography';
import { useLayout } from '@/hooks/useLayout';

import type { TabRoute } from './routes';
import type { TabParams } from './types';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator({ tabs }: { tabs: TabRoute[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      tabBar={isWide ? () => null : undefined}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        // At 12 points, "Log customer" does not fit a 320-wide phone.
        tabBarLabelStyle: { ...typography.label, fontSize: 11, fontWeight: 'normal' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {tabs.map(({ name, component, titleKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={focused ? 'primary' : 'secondaryText'} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
