import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Icon } from '@/components/Icon/Icon';
import { Touchable } from '@/components/Touchable/Touchable';
import { radius, sizes, spacing } from '@/config/layout';

import type { FigureTable } from './useFigureTable';

export function FigureTableHeader<Row>({ table }: { table: FigureTable<Row> }): ReactElement {
  const { t } = useTranslation();
  const { source, visibleColumns, getColumnWidth, sort, toggleSort } = table;

  const renderCell = (label: string, align: 'left' | 'right', style: StyleProp<ViewStyle>): ReactElement => {
    const direction = sort?.label === label && (sort.isDescending ? 'descending' : 'ascending');
    return (
      <Touchable
        key={label}
        aria-label={t(`reports.table.${direction || 'sortBy'}`, { label })}
        onPress={() => toggleSort(label)}
        style={[styles.cell, style]}
      >
        <AppText variant="label" color={direction ? 'text' : 'secondaryText'} align={align} style={styles.label}>
          {label}
        </AppText>
        {direction && <Icon name={direction === 'descending' ? 'arrow-down' : 'arrow-up'} size={12} />}
      </Touchable>
    );
  };

  return (
    <View style={styles.row}>
      {renderCell(source.nameLabel, 'left', styles.nameCell)}
      {visibleColumns.map((column) =>
        renderCell(column.label, 'right', [styles.figureCell, { width: getColumnWidth(column) }]),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  nameCell: { flex: 1 },
  figureCell: { justifyContent: 'flex-end', paddingLeft: spacing.sm },
  label: { flexShrink: 1 },
});
