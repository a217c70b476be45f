import { Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Screen } from '@/components/Screen/Screen';
import { useTheme } from '@/config/theme';
import { CurrentUserContext } from '@/hooks/useCurrentUser';
import { ForcedPasswordChangeScreen } from '@/screens/ChangePassword/ForcedPasswordChangeScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { selectUser } from '@/store/authSlice';
import { useAppSelector } from '@/store/hooks';

import { LazySignedInApp } from './LazySignedInApp';

function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Screen centered>
      <ActivityIndicator
        accessible
        accessibilityLabel={t('common.loading')}
        size="large"
        color={tones.primary.foreground}
      />
    </Screen>
  );
}

/** Shows Sign-in, the forced password change or the signed-in app. */
export function SessionGate(): ReactElement {
  const user = useAppSelector(selectUser);
  if (!user) {
    return <SignInScreen />;
  }
  if (user.must_change_password) {
    return <ForcedPasswordChangeScreen displayName={user.display_name} />;
  }
  return (
    <CurrentUserContext value={user}>
      <Suspense fallback={<LoadingScreen />}>
        <LazySignedInApp key={`${user.id}:${user.role}`} />
      </Suspense>
    </CurrentUserContext>
  );
}
