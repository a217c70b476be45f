import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MultiSelectionPanel,
  type MultiSelectionPanelProps,
} from '@/components/MultiSelectionPanel/MultiSelectionPanel';
import { PickerField, type PickerFieldProps } from '@/components/PickerField/PickerField';

type MultiSelectFieldProps<Value extends string> = Omit<PickerFieldProps, 'valueLabel' | 'onPress'> &
  Pick<MultiSelectionPanelProps<Value>, 'options' | 'values' | 'onChange' | 'emptyMessage'>;

const MAX_LISTED_LABEL_COUNT = 2;

export function MultiSelectField<Value extends string>({
  options,
  values,
  onChange,
  emptyMessage,
  ...fieldProps
}: MultiSelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel =
    values.length > MAX_LISTED_LABEL_COUNT
      ? t('common.selection.selectedCount', { count: values.length })
      : options
          .filter((option) => values.includes(option.value))
          .map((option) => option.label)
          .join(', ');
  return (
    <>
      <PickerField {...fieldProps} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      <MultiSelectionPanel
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        values={values}
        emptyMessage={emptyMessage}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
