import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { useListTimezonesQuery, type TimezoneRead } from '@/api/generated';
import type { FieldProps } from '@/components/Field/Field';
import { SelectField } from '@/components/SelectField/SelectField';
import { joinDetails } from '@/utils/joinDetails';
import { getTimezoneCity } from '@/utils/timezones';

interface TimezoneFieldProps extends Partial<Pick<FieldProps, 'label' | 'hint' | 'error'>> {
  value: string;
  onChange: (timezone: string) => void;
}

/** The selected zone goes first, then the rest of its country. */
function buildOptions(timezones: TimezoneRead[], selectedName: string) {
  // The list omits former names, which a device may still report.
  const selected = timezones.find(({ name }) => name === selectedName) ?? { name: selectedName, country: '', area: '' };
  const sameCountryZones = timezones.filter(({ country }) => country === selected.country);
  return [...new Set([selected, ...sameCountryZones, ...timezones])].map(({ name, country, area }) => ({
    value: name,
    label: getTimezoneCity(name),
    hint: joinDetails(country, area, name),
  }));
}

export function TimezoneField({ value, onChange, error, ...fieldProps }: TimezoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: timezones, error: listError } = useListTimezonesQuery();
  const options = useMemo(() => buildOptions(timezones ?? [], value), [timezones, value]);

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
