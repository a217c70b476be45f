import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandedScreen } from '@/components/BrandedScreen/BrandedScreen';
import { Button } from '@/components/Button/Button';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/signOut';

import { PasswordForm } from './PasswordForm';

export function ForcedPasswordChangeScreen({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  usePageTitle(t('auth.choosePassword'));

  return (
    <BrandedScreen title={t('auth.choosePassword')} message={t('auth.choosePasswordMessage', { name: displayName })}>
      <PasswordForm currentPasswordLabel={t('auth.temporaryPassword')} />
      <Button variant="text" label={t('auth.signOut')} onPress={() => dispatch(signOut())} />
    </BrandedScreen>
  );
}
