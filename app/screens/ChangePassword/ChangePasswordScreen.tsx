import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeader } from '@/components/PageHeader/PageHeader';
import { Screen } from '@/components/Screen/Screen';
import { showToast } from '@/components/Toast/showToast';
import type { StackScreenProps } from '@/navigation/types';

import { PasswordForm } from './PasswordForm';

export function ChangePasswordScreen({ navigation }: StackScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();

  function handleSaved(): void {
    showToast({ title: t('account.passwordChanged') });
    navigation.goBack();
  }

  return (
    <Screen width="form">
      <PageHeader
        title={t('account.changePassword')}
        subtitle={t('account.changePasswordHint')}
        onBack={navigation.goBack}
      />
      <PasswordForm currentPasswordLabel={t('auth.currentPassword')} onSaved={handleSaved} />
    </Screen>
  );
}
