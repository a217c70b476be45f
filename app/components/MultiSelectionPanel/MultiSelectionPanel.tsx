import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { OptionListPanel, type OptionPanelProps } from '@/components/SelectionPanel/OptionListPanel';

export interface MultiSelectionPanelProps<Value extends string> extends OptionPanelProps<Value> {
  values: readonly Value[];
  /** Called on every toggle, so closing the panel loses nothing. */
  onChange: (values: Value[]) => void;
}

export function MultiSelectionPanel<Value extends string>({
  values,
  onChange,
  ...panelProps
}: MultiSelectionPanelProps<Value>): ReactElement {
  const { t } = useTranslation();
  const selectedValues = new Set(values);

  const toggleOption = (value: Value): void =>
    onChange(
      selectedValues.has(value) ? values.filter((selectedValue) => selectedValue !== value) : [...values, value],
    );
  const enabledValues = panelProps.options.filter((option) => !option.disabled).map((option) => option.value);

  const footer = (
    <>
      <View style={styles.summary}>
        <AppText color="secondaryText">{t('common.selection.selectedCount', { count: values.length })}</AppText>
        {values.length > 0 ? (
          <Button variant="text" label={t('common.selection.clear')} onPress={() => onChange([])} />
        ) : (
          <Button
            variant="text"
            label={t('common.selection.selectAll', { count: enabledValues.length })}
            onPress={() => onChange(enabledValues)}
          />
        )}
      </View>
      <Button label={t('common.done')} onPress={panelProps.onClose} />
    </>
  );

  return (
    <OptionListPanel
      {...panelProps}
      role="checkbox"
      selectedValues={selectedValues}
      onPressOption={toggleOption}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
