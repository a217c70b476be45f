import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateStoreMutation, useListRegionsQuery, useUpdateStoreMutation, type StoreRead } from '@/api/generated';
import { FormPanel } from '@/components/FormPanel/FormPanel';
import { useFormPanel } from '@/components/FormPanel/useFormPanel';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { SelectField } from '@/components/SelectField/SelectField';
import { TimezoneField } from '@/components/TimezoneField/TimezoneField';
import { showToast } from '@/components/Toast/showToast';
import { pickChangedValues } from '@/utils/pickChangedValues';
import { getDeviceTimezone } from '@/utils/timezones';

interface StorePanelProps {
  /** The store to edit. Without it, the panel creates one. */
  store?: StoreRead;
  onClose: () => void;
  /** Actions under the fields. */
  renderActions?: (hasUnsavedInput: boolean) => ReactNode;
}

export function StorePanel({ store, onClose, renderActions }: StorePanelProps): ReactElement {
  const { t } = useTranslation();
  const { data: regions = [] } = useListRegionsQuery();
  const [createStore] = useCreateStoreMutation();
  const [updateStore] = useUpdateStoreMutation();
  const form = useForm({
    defaultValues: {
      name: store?.name ?? '',
      timezone: store?.timezone ?? getDeviceTimezone(),
      region_id: store?.region_id ?? '',
    },
  });
  const { dirtyFields, isDirty } = form.formState;

  const panelProps = useFormPanel(form, async (values) => {
    const fields = { ...values, region_id: values.region_id || null };
    const { name } = store
      ? await updateStore({ storeId: store.id, storeUpdate: pickChangedValues(fields, dirtyFields) }).unwrap()
      : await createStore({ storeCreate: fields }).unwrap();
    showToast({ title: t(store ? 'manage.saved' : 'manage.added', { name }) });
    onClose();
  });

  return (
    <FormPanel
      title={t(store ? 'manage.store.edit' : 'manage.store.new')}
      submitLabel={t(store ? 'common.save' : 'manage.store.create')}
      {...panelProps}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={{ required: t('manage.store.nameRequired') }}
        label={t('manage.store.name')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={panelProps.onSubmit}
      />
      <Controller
        control={form.control}
        name="timezone"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <TimezoneField hint={t('manage.timezoneHint')} value={value} onChange={onChange} error={error?.message} />
        )}
      />
      {regions.length > 0 && (
        <Controller
          control={form.control}
          name="region_id"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <SelectField
              label={t('manage.store.region')}
              options={[
                { value: '', label: t('manage.store.noRegion') },
                ...regions.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={value}
              onChange={onChange}
              error={error?.message}
            />
          )}
        />
      )}
      {renderActions?.(isDirty)}
    </FormPanel>
  );
}
