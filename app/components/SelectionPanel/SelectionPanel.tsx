import type { ReactElement } from 'react';

import { OptionListPanel, type OptionPanelProps } from './OptionListPanel';

export interface SelectionPanelProps<Value extends string> extends OptionPanelProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Picks one option, and closes. */
export function SelectionPanel<Value extends string>({
  value,
  onChange,
  ...panelProps
}: SelectionPanelProps<Value>): ReactElement {
  const selectOption = (selectedValue: Value): void => {
    panelProps.onClose();
    onChange(selectedValue);
  };
  return (
    <OptionListPanel {...panelProps} role="radio" selectedValues={new Set([value])} onPressOption={selectOption} />
  );
}
