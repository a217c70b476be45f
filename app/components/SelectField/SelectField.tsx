import { useState, type ReactElement } from 'react';

import { PickerField, type PickerFieldProps } from '@/components/PickerField/PickerField';
import { SelectionPanel, type SelectionPanelProps } from '@/components/SelectionPanel/SelectionPanel';

type SelectFieldProps<Value extends string> = Omit<PickerFieldProps, 'valueLabel' | 'onPress'> &
  Pick<SelectionPanelProps<Value>, 'options' | 'value' | 'onChange' | 'emptyMessage'>;

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  emptyMessage,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerField {...fieldProps} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      <SelectionPanel
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        emptyMessage={emptyMessage}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
