import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useChangePasswordMutation, type PasswordChangeRequest } from '@/api/generated';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { spacing } from '@/config/layout';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsOffline } from '@/hooks/useIsOffline';
import { sessionReceived } from '@/store/authSlice';
import { useAppDispatch } from '@/store/hooks';

const PASSWORD_LENGTH = { min: 10, max: 128 };

interface PasswordFormValues extends PasswordChangeRequest {
  confirmation: string;
}

interface PasswordFormProps {
  currentPasswordLabel: string;
  onSaved?: () => void;
}

export function PasswordForm({ currentPasswordLabel, onSaved }: PasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [changePassword, { isLoading }] = useChangePasswordMutation();
  const form = useForm<PasswordFormValues>({
    defaultValues: { current_password: '', new_password: '', confirmation: '' },
  });
  const formError = isOffline ? t('errors.unreachable') : form.formState.errors.root?.message;
  const lengthMessage = t('auth.newPasswordLength', PASSWORD_LENGTH);

  const submitForm = useFormSubmit(form, async ({ current_password, new_password }) => {
    const session = await changePassword({ passwordChangeRequest: { current_password, new_password } }).unwrap();
    dispatch(sessionReceived(session));
    onSaved?.();
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="current_password"
        rules={{ required: t('auth.currentPasswordRequired') }}
        label={currentPasswordLabel}
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <FormTextField
        control={form.control}
        name="new_password"
        rules={{
          required: lengthMessage,
          minLength: { value: PASSWORD_LENGTH.min, message: lengthMessage },
          maxLength: { value: PASSWORD_LENGTH.max, message: lengthMessage },
        }}
        label={t('auth.newPassword')}
        hint={t('auth.newPasswordHint', PASSWORD_LENGTH)}
        secureTextEntry
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('confirmation')}
      />
      <FormTextField
        control={form.control}
        name="confirmation"
        rules={{ validate: (value, values) => value === values.new_password || t('auth.confirmPasswordMismatch') }}
        label={t('auth.confirmPassword')}
        secureTextEntry
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {!!formError && <Banner tone={isOffline ? 'warning' : 'danger'} title={formError} />}
      <Button
        label={t('auth.savePassword')}
        onPress={submitForm}
        loading={isLoading}
        disabled={isOffline}
        style={styles.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: spacing.md } });
