import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { useListTimezonesQuery } from '@/api/generated';
import type { FieldProps } from '@/components/Field/Field';
import { SelectField } from '@/components/SelectField/SelectField';
import { getTimezoneCity } from '@/utils/timezones';

interface TimezoneFieldProps extends Partial<Pick<FieldProps, 'label' | 'hint' | 'error'>> {
  value: string;
  onChange: (timezone: string) => void;
}

export function TimezoneField({ value, onChange, error, ...fieldProps }: TimezoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: timezones, error: listError } = useListTimezonesQuery();
  const options = useMemo(() => {
    // The current zone goes first. It may be missing from the list, which omits former names.
    const current = timezones?.find(({ name }) => name === value) ?? { name: value, description: '' };
    return [current, ...(timezones ?? []).filter(({ name }) => name !== value)].map(({ name, description }) => ({
      value: name,
      label: getTimezoneCity(name),
      hint: [description, name].filter(Boolean).join(' · '),
    }));
  }, [timezones, value]);

  return (
    <SelectField
      label={t('manage.timezone')}
      {...fieldProps}
      error={error ?? (listError && !timezones ? getErrorMessage(listError) : undefined)}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
