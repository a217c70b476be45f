import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useResetPasswordMutation,
  useUpdateUserMutation,
  type UserCredentialsRead,
  type UserRead,
} from '@/api/generated';
import { MenuGroup } from '@/components/MenuGroup/MenuGroup';
import { showToast } from '@/components/Toast/showToast';

import { ConfirmedActionRow } from './ConfirmedActionRow';

interface UserActionsProps {
  user: UserRead;
  hasUnsavedInput: boolean;
  onPasswordReset: (credentials: UserCredentialsRead) => void;
  onDone: () => void;
}

export function UserActions({ user, hasUnsavedInput, onPasswordReset, onDone }: UserActionsProps): ReactElement {
  const { t } = useTranslation();
  const [updateUser] = useUpdateUserMutation();
  const [resetPassword] = useResetPasswordMutation();
  const name = user.display_name;
  const toggleTexts = t(`manage.actions.${user.disabled ? 'enableUser' : 'disableUser'}`, {
    name,
    returnObjects: true,
  });

  async function toggleDisabled(): Promise<void> {
    await updateUser({ userId: user.id, userUpdate: { disabled: !user.disabled } }).unwrap();
    showToast({ title: toggleTexts.done });
    onDone();
  }

  return (
    <MenuGroup>
      {!user.disabled && (
        <ConfirmedActionRow
          icon="lock-reset"
          texts={t('manage.actions.resetPassword', { name, returnObjects: true })}
          hasUnsavedInput={hasUnsavedInput}
          runAction={async () => onPasswordReset(await resetPassword({ userId: user.id }).unwrap())}
        />
      )}
      <ConfirmedActionRow
        icon={user.disabled ? 'account-check' : 'account-off'}
        texts={toggleTexts}
        destructive={!user.disabled}
        hasUnsavedInput={hasUnsavedInput}
        runAction={toggleDisabled}
      />
    </MenuGroup>
  );
}
