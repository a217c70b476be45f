import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { setFormErrors } from '@/api/formErrors';
import { useSignInMutation, type LoginRequest } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Banner } from '@/components/Banner/Banner';
import { BrandedScreen } from '@/components/BrandedScreen/BrandedScreen';
import { Button } from '@/components/Button/Button';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { spacing } from '@/config/layout';
import { useAppDependencies } from '@/hooks/useAppDependencies';
import { usePageTitle } from '@/hooks/usePageTitle';
import { selectHasSessionExpired, sessionReceived } from '@/store/authSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { SignInFooter } = useAppDependencies();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  const [requestSession, { isLoading, isUninitialized }] = useSignInMutation();
  const form = useForm<LoginRequest>({ defaultValues: { auth_subject: '', password: '' } });
  const formError = form.formState.errors.root?.message;
  usePageTitle(t('auth.signIn'));

  async function signIn(loginRequest: LoginRequest): Promise<void> {
    if (isLoading) return;
    try {
      dispatch(sessionReceived(await requestSession({ loginRequest }).unwrap()));
    } catch (error) {
      setFormErrors(form, error);
    }
  }
  const submitForm = form.handleSubmit(signIn);

  return (
    <BrandedScreen title={t('common.appName')} message={t('auth.tagline')}>
      {hasSessionExpired && isUninitialized && <Banner tone="info" title={t('auth.sessionExpired')} />}
      <FormTextField
        control={form.control}
        name="auth_subject"
        rules={{ validate: (value) => value.trim() !== '' || t('auth.subjectRequired') }}
        label={t('auth.subject')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        inputMode="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        rules={{ required: t('auth.passwordRequired') }}
        label={t('auth.password')}
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      {!!formError && !isLoading && <Banner tone="danger" title={formError} />}
      <Button label={t('auth.signIn')} onPress={submitForm} loading={isLoading} style={styles.submit} />
      <AppText variant="caption" color="secondaryText" align="center">
        {t('auth.help')}
      </AppText>
      {SignInFooter && <SignInFooter onSignIn={signIn} disabled={isLoading} />}
    </BrandedScreen>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: spacing.md } });
