import { getFocusedRouteNameFromRoute, useNavigation, type NavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText/AppText';
import { Avatar } from '@/components/Avatar/Avatar';
import { Icon } from '@/components/Icon/Icon';
import { Logo } from '@/components/Logo/Logo';
import { Touchable } from '@/components/Touchable/Touchable';
import { radius, spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import type { TabRoute } from './routes';

interface SidebarProps {
  tabs: TabRoute[];
  stackState: NavigationState;
}

export function Sidebar({ tabs, stackState }: SidebarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const tabsRoute = stackState.routes.find((route) => route.name === 'Tabs');
  const selectedTabName = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? tabs[0]?.name;

  const openTab = (name: TabRoute['name']) => navigation.navigate('Tabs', { screen: name }, { pop: true });
  const openAccount = () =>
    user.role === 'rep' ? openTab('AccountTab') : navigation.navigate('Account', undefined, { pop: true });

  return (
    <SafeAreaView role="navigation" edges={['top', 'bottom', 'left']} style={styles.sidebar}>
      <View style={styles.brand}>
        <Logo size={34} />
        <AppText variant="heading">{t('common.appName')}</AppText>
      </View>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, titleKey, icon }) => {
          const isSelected = name === selectedTabName;
          const color = isSelected ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => openTab(name)}
              style={[styles.item, isSelected && styles.selectedItem]}
            >
              <Icon name={icon} size={24} color={color} />
              <AppText variant="bodyMedium" color={color} style={styles.itemText}>
                {t(titleKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <Touchable
        aria-label={t('navigation.openAccount', { name: user.display_name })}
        onPress={openAccount}
        style={styles.item}
      >
        <Avatar name={user.display_name} />
        <View style={styles.itemText}>
          <AppText variant="bodyMedium" numberOfLines={1}>
            {user.display_name}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {t(`common.role.${user.role}`)}
          </AppText>
        </View>
      </Touchable>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  sidebar: {
    width: 232,
    padding: spacing.md,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md, marginBottom: spacing.md },
  tabs: { flex: 1, gap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md, borderRadius: radius.card },
  selectedItem: { backgroundColor: tones.primary.tint },
  itemText: { flex: 1 },
}));
