import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { ModalPanel, type ModalPanelProps } from '@/components/ModalPanel/ModalPanel';
import { NoMatchesMessage } from '@/components/NoMatchesMessage/NoMatchesMessage';
import { SearchField } from '@/components/SearchField/SearchField';
import { spacing } from '@/config/layout';
import { matchesSearch } from '@/utils/matchesSearch';

import { OptionRow, type SelectionOption } from './OptionRow';

export interface OptionPanelProps<Value extends string> extends Pick<
  ModalPanelProps,
  'visible' | 'title' | 'subtitle' | 'onClose'
> {
  options: readonly SelectionOption<Value>[];
  /** Shown when `options` is empty. */
  emptyMessage?: string;
}

interface OptionListPanelProps<Value extends string> extends OptionPanelProps<Value>, Pick<ModalPanelProps, 'footer'> {
  role: 'radio' | 'checkbox';
  selectedValues: ReadonlySet<Value | null | undefined>;
  onPressOption: (value: Value) => void;
}

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

/** A short list sizes the panel to its rows. A long one gets a search field and is virtualized. */
export function OptionListPanel<Value extends string>({
  options,
  emptyMessage,
  role,
  selectedValues,
  onPressOption,
  ...panelProps
}: OptionListPanelProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  if (!panelProps.visible && query !== '') {
    setQuery('');
  }

  const renderOption = (option: SelectionOption<Value>): ReactElement => (
    <OptionRow
      key={option.value}
      option={option}
      role={role}
      selected={selectedValues.has(option.value)}
      onPress={() => onPressOption(option.value)}
    />
  );

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <ModalPanel {...panelProps}>
        <View style={styles.list}>{options.map(renderOption)}</View>
        {options.length === 0 && (
          <EmptyMessage icon="format-list-bulleted" title={t('common.selection.emptyTitle')} message={emptyMessage} />
        )}
      </ModalPanel>
    );
  }

  return (
    <ModalPanel {...panelProps} scrollable={false}>
      <SearchField value={query} onChangeText={setQuery} />
      <FlatList
        data={query ? options.filter(({ label, hint = '' }) => matchesSearch(`${label} ${hint}`, query)) : options}
        extraData={selectedValues}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={12}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<NoMatchesMessage />}
      />
    </ModalPanel>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
