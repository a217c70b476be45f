import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateRegionMutation, useRenameRegionMutation, type RegionRead } from '@/api/generated';
import { FormPanel } from '@/components/FormPanel/FormPanel';
import { useFormPanel } from '@/components/FormPanel/useFormPanel';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { showToast } from '@/components/Toast/showToast';

interface RegionPanelProps {
  /** The region to rename. Without it, the panel creates one. */
  region?: RegionRead;
  onClose: () => void;
}

export function RegionPanel({ region, onClose }: RegionPanelProps): ReactElement {
  const { t } = useTranslation();
  const [createRegion] = useCreateRegionMutation();
  const [renameRegion] = useRenameRegionMutation();
  const form = useForm({ defaultValues: { name: region?.name ?? '' } });

  const panelProps = useFormPanel(form, async (regionWrite) => {
    const request = region ? renameRegion({ regionId: region.id, regionWrite }) : createRegion({ regionWrite });
    const { name } = await request.unwrap();
    showToast({ title: t(region ? 'manage.saved' : 'manage.added', { name }) });
    onClose();
  });

  return (
    <FormPanel
      title={t(region ? 'manage.region.edit' : 'manage.region.new')}
      submitLabel={t(region ? 'common.save' : 'manage.region.create')}
      {...panelProps}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={{ required: t('manage.region.nameRequired') }}
        label={t('manage.region.name')}
        hint={t('manage.region.nameHint')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={panelProps.onSubmit}
      />
    </FormPanel>
  );
}
