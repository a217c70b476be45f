import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCopySettingsMutation, type SettingsCopy, type StoreRead } from '@/api/generated';
import { Banner } from '@/components/Banner/Banner';
import { FormPanel } from '@/components/FormPanel/FormPanel';
import { useFormPanel } from '@/components/FormPanel/useFormPanel';
import { MultiSelectField } from '@/components/MultiSelectField/MultiSelectField';
import { showToast } from '@/components/Toast/showToast';
import { toStoreOption } from '@/utils/describeStore';

interface CopySettingsPanelProps {
  source: StoreRead;
  stores: StoreRead[];
  onClose: () => void;
}

export function CopySettingsPanel({ source, stores, onClose }: CopySettingsPanelProps): ReactElement {
  const { t } = useTranslation();
  const [copySettings] = useCopySettingsMutation();
  const form = useForm<SettingsCopy>({ defaultValues: { store_ids: [] } });

  const panelProps = useFormPanel(form, async (settingsCopy) => {
    await copySettings({ storeId: source.id, settingsCopy }).unwrap();
    showToast({ title: t('manage.copy.done', { count: settingsCopy.store_ids.length }) });
    onClose();
  });

  return (
    <FormPanel
      title={t('manage.copy.title')}
      subtitle={t('manage.copy.from', { name: source.name })}
      submitLabel={t('manage.copy.submit')}
      {...panelProps}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="store_ids"
        rules={{ required: t('manage.copy.targetsRequired') }}
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <MultiSelectField
            label={t('manage.copy.targets')}
            options={stores.filter(({ id }) => id !== source.id).map(toStoreOption)}
            values={value}
            onChange={onChange}
            error={error?.message}
          />
        )}
      />
      <Banner tone="info" title={t('manage.copy.effectTitle')} message={t('manage.copy.effectMessage')} />
    </FormPanel>
  );
}
