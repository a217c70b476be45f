import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUpdateRulesMutation, type RulesRead } from '@/api/generated';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { DiscardGuard } from '@/components/DiscardGuard/DiscardGuard';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { MenuGroup } from '@/components/MenuGroup/MenuGroup';
import { MenuRow } from '@/components/MenuRow/MenuRow';
import { Screen } from '@/components/Screen/Screen';
import { Section } from '@/components/Section/Section';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { TimezoneField } from '@/components/TimezoneField/TimezoneField';
import { showToast } from '@/components/Toast/showToast';
import { spacing } from '@/config/layout';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatTimeOfDay } from '@/utils/formatDate';
import { pickChangedValues } from '@/utils/pickChangedValues';

const NUMBER_NAMES = ['accept_timeout_s', 'idle_alert_min'] as const;
const SWITCH_NAMES = ['beback_to_original', 'appointment_consumes_turn', 'block_on_pending_outcome'] as const;

function toFormValues(rules: RulesRead) {
  return {
    accept_timeout_s: String(rules.accept_timeout_s),
    idle_alert_min: String(rules.idle_alert_min),
    beback_to_original: rules.beback_to_original,
    appointment_consumes_turn: rules.appointment_consumes_turn,
    block_on_pending_outcome: rules.block_on_pending_outcome,
    timezone: rules.timezone,
  };
}

interface RulesFormProps {
  header: ReactNode;
  rules: RulesRead;
  onRefresh: () => unknown;
}

export function RulesForm({ header, rules, onRefresh }: RulesFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [updateRules] = useUpdateRulesMutation();
  // A refetch updates only the fields that the user has not edited.
  const form = useForm({ values: toFormValues(rules), resetOptions: { keepDirtyValues: true, keepErrors: true } });
  const { dirtyFields, errors, isSubmitting } = form.formState;
  const hasChanges = Object.keys(dirtyFields).length > 0;
  const wholeNumberMessage = t('manage.rules.wholeNumber');

  const submitForm = useFormSubmit(form, async (values) => {
    const numbers = {
      accept_timeout_s: Number(values.accept_timeout_s),
      idle_alert_min: Number(values.idle_alert_min),
    };
    const rulesUpdate = pickChangedValues({ ...values, ...numbers }, dirtyFields);
    const savedRules = await updateRules({ storeId: rules.store_id, rulesUpdate }).unwrap();
    form.reset(toFormValues(savedRules), { keepDirtyValues: false });
    showToast({ title: t('manage.rules.saved') });
  });

  const footer = (
    <>
      {!!errors.root?.message && <Banner tone="danger" title={errors.root.message} />}
      <Button
        label={t('common.save')}
        loading={isSubmitting}
        disabled={isOffline || !hasChanges}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen width="form" footer={footer} onRefresh={onRefresh}>
      {header}
      <Section title={t('manage.rules.timing')}>
        {NUMBER_NAMES.map((name) => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            rules={{ required: wholeNumberMessage, pattern: { value: /^\s*\d+\s*$/, message: wholeNumberMessage } }}
            label={t(`manage.rules.${name}.label`)}
            hint={t(`manage.rules.${name}.hint`)}
            suffix={t(`manage.rules.${name}.unit`)}
            inputMode="numeric"
            maxLength={5}
            style={styles.field}
            onSubmitEditing={submitForm}
          />
        ))}
      </Section>
      <Section title={t('manage.rules.turns')}>
        <MenuGroup>
          {SWITCH_NAMES.map((name) => (
            <Controller
              key={name}
              control={form.control}
              name={name}
              render={({ field: { value, onChange } }) => (
                <SwitchRow
                  label={t(`manage.rules.${name}.label`)}
                  hint={t(`manage.rules.${name}.${value ? 'on' : 'off'}`)}
                  value={value}
                  onValueChange={onChange}
                />
              )}
            />
          ))}
        </MenuGroup>
      </Section>
      <Section title={t('manage.rules.timeAndReports')}>
        <Controller
          control={form.control}
          name="timezone"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <TimezoneField hint={t('manage.timezoneHint')} value={value} onChange={onChange} error={error?.message} />
          )}
        />
        <MenuGroup>
          <MenuRow
            icon="email-outline"
            label={t('navigation.reportSettings')}
            hint={t('manage.rules.recipients', {
              count: rules.report_recipients.length,
              time: formatTimeOfDay(rules.daily_send_time),
            })}
            onPress={() => navigation.navigate('ReportSettings', { scope: 'store', scopeId: rules.store_id })}
          />
        </MenuGroup>
      </Section>
      <DiscardGuard hasUnsavedInput={hasChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { marginBottom: spacing.sm } });
