import type { ReactElement } from 'react';

import { MenuGroup } from '@/components/MenuGroup/MenuGroup';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';

interface SwitchGroupProps<Value extends string> {
  options: { value: Value; label: string; hint?: string }[];
  values: Value[];
  /** Receives the values in the order of `options`, so that switching one off and on again is no change. */
  onChange: (values: Value[]) => void;
}

export function SwitchGroup<Value extends string>({
  options,
  values,
  onChange,
}: SwitchGroupProps<Value>): ReactElement {
  const setValue = (changedValue: Value, isOn: boolean): void =>
    onChange(
      options.map(({ value }) => value).filter((value) => (value === changedValue ? isOn : values.includes(value))),
    );

  return (
    <MenuGroup>
      {options.map(({ value, label, hint }) => (
        <SwitchRow
          key={value}
          label={label}
          hint={hint}
          value={values.includes(value)}
          onValueChange={(isOn) => setValue(value, isOn)}
        />
      ))}
    </MenuGroup>
  );
}
