import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useCreateUserMutation,
  useUpdateUserMutation,
  type RegionRead,
  type StoreRead,
  type UserCredentialsRead,
  type UserRead,
} from '@/api/generated';
import { FormPanel } from '@/components/FormPanel/FormPanel';
import { useFormPanel } from '@/components/FormPanel/useFormPanel';
import { showToast } from '@/components/Toast/showToast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { pickChangedValues } from '@/utils/pickChangedValues';

import { Credentials } from './Credentials';
import { UserActions } from './UserActions';
import { UserFields, type UserFormValues } from './UserFields';

interface UserPanelProps {
  /** The user to edit. Without it, the panel creates one. */
  user?: UserRead;
  stores: StoreRead[];
  regions: RegionRead[];
  defaultStoreId?: string;
  onClose: () => void;
}

export function UserPanel({ user, stores, regions, defaultStoreId, onClose }: UserPanelProps): ReactElement {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const [createUser] = useCreateUserMutation();
  const [updateUser] = useUpdateUserMutation();
  const [credentials, setCredentials] = useState<UserCredentialsRead | null>(null);
  const form = useForm<UserFormValues>({
    defaultValues: {
      display_name: user?.display_name ?? '',
      auth_subject: user?.auth_subject ?? '',
      email: user?.email ?? '',
      role: user?.role ?? 'rep',
      store_ids: user?.store_ids ?? (defaultStoreId ? [defaultStoreId] : []),
      region_ids: user?.region_ids ?? [],
    },
  });
  const { dirtyFields, errors, isDirty } = form.formState;

  const panelProps = useFormPanel(form, async (values) => {
    if (!user) {
      setCredentials(await createUser({ userCreate: values }).unwrap());
      return;
    }
    const savedUser = await updateUser({
      userId: user.id,
      userUpdate: pickChangedValues(values, dirtyFields),
    }).unwrap();
    showToast({ title: t('manage.saved', { name: savedUser.display_name }) });
    onClose();
  });

  if (credentials) {
    return (
      <FormPanel
        title={t(user ? 'manage.credentials.resetTitle' : 'manage.added', { name: credentials.display_name })}
        submitLabel={t('common.done')}
        needsServer={false}
        onSubmit={onClose}
        onClose={onClose}
      >
        <Credentials credentials={credentials} />
      </FormPanel>
    );
  }

  return (
    <FormPanel
      title={t(user ? 'manage.users.edit' : 'manage.users.new')}
      submitLabel={t(user ? 'common.save' : 'manage.users.create')}
      {...panelProps}
      error={errors.root?.message ?? (errors.store_ids || errors.region_ids ? t('manage.checkFields') : undefined)}
      onClose={onClose}
    >
      <UserFields form={form} stores={stores} regions={regions} onSubmit={panelProps.onSubmit} />
      {user && user.id !== currentUser.id && (
        <UserActions user={user} hasUnsavedInput={isDirty} onPasswordReset={setCredentials} onDone={onClose} />
      )}
    </FormPanel>
  );
}
