import type { ReactElement } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RegionRead, Role, StoreRead } from '@/api/generated';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { MultiSelectField } from '@/components/MultiSelectField/MultiSelectField';
import { SelectField } from '@/components/SelectField/SelectField';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { toStoreOption } from '@/utils/describeStore';

const ALL_ROLES: Role[] = ['rep', 'store_manager', 'regional', 'corporate', 'display'];
const STORE_MANAGED_ROLES: Role[] = ['rep', 'display'];
const ADDRESS_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

export interface UserFormValues {
  display_name: string;
  auth_subject: string;
  email: string;
  role: Role;
  store_ids: string[];
  region_ids: string[];
}

interface UserFieldsProps {
  form: UseFormReturn<UserFormValues>;
  stores: StoreRead[];
  regions: RegionRead[];
  onSubmit: () => void;
}

export function UserFields({ form, stores, regions, onSubmit }: UserFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const assignableRoles = useCurrentUser().role === 'corporate' ? ALL_ROLES : STORE_MANAGED_ROLES;
  const role = useWatch({ control, name: 'role' });
  const scopeName = role === 'regional' ? 'region_ids' : 'store_ids';
  const scopeOptions =
    role === 'regional' ? regions.map(({ id, name }) => ({ value: id, label: name })) : stores.map(toStoreOption);

  return (
    <>
      <FormTextField
        control={control}
        name="display_name"
        rules={{ required: t('manage.users.nameRequired') }}
        label={t('manage.users.name')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('auth_subject')}
      />
      <FormTextField
        control={control}
        name="auth_subject"
        rules={{ required: t('manage.users.loginRequired') }}
        label={t('manage.users.login')}
        hint={t('manage.users.loginHint')}
        {...ADDRESS_INPUT_PROPS}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('manage.users.email')}
        {...ADDRESS_INPUT_PROPS}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      <Controller
        control={control}
        name="role"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <SelectField
            label={t('manage.users.role')}
            options={assignableRoles.map((each) => ({
              value: each,
              label: t(`common.role.${each}`),
              hint: t(`manage.users.roleHint.${each}`),
            }))}
            value={value}
            onChange={(newRole) => {
              onChange(newRole);
              form.clearErrors(['store_ids', 'region_ids']);
            }}
            error={error?.message}
          />
        )}
      />
      {role !== 'corporate' && (
        <Controller
          key={scopeName}
          control={control}
          name={scopeName}
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <MultiSelectField
              label={t(`manage.users.${scopeName}.label`)}
              emptyMessage={t(`manage.users.${scopeName}.empty`)}
              options={scopeOptions}
              values={value}
              onChange={onChange}
              error={error?.message}
            />
          )}
        />
      )}
    </>
  );
}
