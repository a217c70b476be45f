import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getApiError } from '@/api/errors';
import { setFormErrors } from '@/api/formErrors';
import { useUpdateReportSettingsMutation, type ReportScopeRead, type ReportSettingsRead } from '@/api/generated';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { DiscardGuard } from '@/components/DiscardGuard/DiscardGuard';
import { Screen } from '@/components/Screen/Screen';
import { Section } from '@/components/Section/Section';
import { TimeField } from '@/components/TimeField/TimeField';
import { showToast } from '@/components/Toast/showToast';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsOffline } from '@/hooks/useIsOffline';
import { getTimezoneCity } from '@/utils/timezones';

import { listAllRecipients, toFormValues } from './formValues';
import { RecipientsSection } from './RecipientsSection';
import { SwitchGroup } from './SwitchGroup';

const SCHEDULED_PERIODS = ['day', 'week', 'month'] as const;

interface ReportSettingsFormProps {
  scope: ReportScopeRead;
  settings: ReportSettingsRead;
  renderHeader: (hasUnsavedInput: boolean) => ReactElement;
}

export function ReportSettingsForm({ scope, settings, renderHeader }: ReportSettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [updateSettings] = useUpdateReportSettingsMutation();
  const [invalidAddresses, setInvalidAddresses] = useState<string[]>([]);
  const form = useForm({ values: toFormValues(settings), resetOptions: { keepDirtyValues: true } });
  const { isDirty, errors, isSubmitting } = form.formState;

  const submitForm = useFormSubmit(form, async (values) => {
    const { daily_send_time, report_periods, report_sections } = values;
    const report_recipients = listAllRecipients(values);
    const reportSettingsUpdate = { report_recipients, daily_send_time, report_periods, report_sections };
    form.setValue('report_recipients', report_recipients, { shouldDirty: true });
    form.setValue('newRecipients', '', { shouldDirty: true });

    const { data, error } = await updateSettings({ scope: scope.scope, scopeId: scope.scope_id, reportSettingsUpdate });
    const { fields } = getApiError(error);
    const refusedAddresses = report_recipients.filter((_, index) => `report_recipients.${index}` in fields);
    setInvalidAddresses(refusedAddresses);
    if (data) {
      form.reset(toFormValues(data), { keepDirtyValues: false });
      showToast({ title: t('common.saved') });
    } else if (refusedAddresses.length > 0) {
      form.setError('root', { message: t('reports.settings.checkAddresses') });
    } else {
      setFormErrors(form, error);
    }
  });

  const footer = (
    <>
      {!!errors.root?.message && <Banner tone="danger" title={errors.root.message} />}
      <Button label={t('common.save')} loading={isSubmitting} disabled={isOffline || !isDirty} onPress={submitForm} />
    </>
  );
  const sendTimeHint = t(
    scope.store_count > 1 ? 'reports.settings.sendTimeGroupHint' : 'reports.settings.sendTimeHint',
    {
      timezone: getTimezoneCity(settings.timezone),
    },
  );
  const periodOptions = SCHEDULED_PERIODS.map((value) => ({
    value,
    label: t(`reports.settings.${value}`),
    hint: t(`reports.settings.${value}Hint`),
  }));
  const sectionOptions = settings.available_sections.map((value) => ({
    value,
    label: t(`reports.section.${value}`),
    hint: value === 'visits' ? t('reports.settings.visitsHint') : undefined,
  }));

  return (
    <Screen width="form" footer={footer}>
      {renderHeader(isDirty)}
      <RecipientsSection form={form} invalidAddresses={invalidAddresses} />
      <Section title={t('reports.settings.schedule')}>
        <Controller
          control={form.control}
          name="report_periods"
          render={({ field }) => <SwitchGroup options={periodOptions} values={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={form.control}
          name="daily_send_time"
          rules={{ required: t('reports.settings.missingSendTime') }}
          render={({ field, fieldState }) => (
            <TimeField
              label={t('reports.settings.sendTime')}
              hint={sendTimeHint}
              error={fieldState.error?.message}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <Section title={t('reports.settings.sections')} detail={t('reports.settings.sectionsDetail')}>
        <Controller
          control={form.control}
          name="report_sections"
          render={({ field }) => (
            <SwitchGroup options={sectionOptions} values={field.value} onChange={field.onChange} />
          )}
        />
      </Section>
      <DiscardGuard hasUnsavedInput={isDirty} />
    </Screen>
  );
}
