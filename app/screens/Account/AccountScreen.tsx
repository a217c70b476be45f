import { useNavigation, useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Avatar } from '@/components/Avatar/Avatar';
import { Card } from '@/components/Card/Card';
import { ChoiceGroup } from '@/components/ChoiceGroup/ChoiceGroup';
import { ConfirmPanel } from '@/components/ConfirmPanel/ConfirmPanel';
import { MenuGroup } from '@/components/MenuGroup/MenuGroup';
import { MenuRow } from '@/components/MenuRow/MenuRow';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { Screen } from '@/components/Screen/Screen';
import { spacing } from '@/config/layout';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectOutboxOutcomes } from '@/store/outboxSlice';
import { selectThemePreference, themeSelected } from '@/store/preferencesSlice';
import { signOut } from '@/store/signOut';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useRoute().name === 'AccountTab';
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const themePreference = useAppSelector(selectThemePreference);
  const unsentOutcomeCount = useAppSelector((state) => selectOutboxOutcomes(state, user.id).length);
  const signOutMessage = t(user.role === 'rep' ? 'account.signOutRepMessage' : 'account.signOutMessage');
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen width="form">
      <PageHeader title={t('account.title')} onBack={isTab ? undefined : navigation.goBack} />
      <Card style={styles.profile}>
        <Avatar name={user.display_name} tone="primary" size={56} />
        <View style={styles.profileText}>
          <AppText variant="heading">{user.display_name}</AppText>
          <AppText color="secondaryText">{t(`common.role.${user.role}`)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {user.auth_subject}
          </AppText>
        </View>
      </Card>
      <ChoiceGroup
        label={t('account.appearance')}
        prominent
        columnCount={3}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`account.theme.${value}`) }))}
        value={themePreference}
        onChange={(value) => dispatch(themeSelected(value))}
        style={styles.appearance}
      />
      <MenuGroup>
        <MenuRow
          icon="lock-outline"
          label={t('account.changePassword')}
          hint={t(isOffline ? 'account.changePasswordOffline' : 'account.changePasswordHint')}
          disabled={isOffline}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <MenuRow
          icon="logout"
          label={t('auth.signOut')}
          hint={t('account.signOutHint')}
          accessory={null}
          destructive
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </MenuGroup>
      <ConfirmPanel
        visible={isConfirmingSignOut}
        title={t('account.signOutTitle')}
        message={
          unsentOutcomeCount > 0
            ? `${t('account.unsentOutcomes', { count: unsentOutcomeCount })} ${signOutMessage}`
            : signOutMessage
        }
        confirmLabel={t('auth.signOut')}
        destructive
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  profileText: { flex: 1 },
  appearance: { marginVertical: spacing.sm },
});
