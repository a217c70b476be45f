import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { FilterPillGroup } from '@/components/FilterPillGroup/FilterPillGroup';
import { IconButton } from '@/components/IconButton/IconButton';
import { spacing } from '@/config/layout';
import { useLayout } from '@/hooks/useLayout';
import { formatDateRange, REPORT_PERIODS } from '@/utils/reportPeriod';

import { CustomPeriodPanel } from './CustomPeriodPanel';
import type { PeriodSelection } from './useReportPeriod';

// Holds the caption's line while the report loads, so that the arrows stay under the user's finger.
const NO_BREAK_SPACE = '\u00A0';

export function PeriodBar({ selection, caption }: { selection: PeriodSelection; caption?: string }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const [isCustomPanelOpen, setIsCustomPanelOpen] = useState(false);
  const { period, range, today, hasNext, selectPeriod, selectCustomRange, movePeriod } = selection;

  return (
    <View style={isCompact ? styles.column : styles.row}>
      <FilterPillGroup
        label={t('reports.period.label')}
        options={REPORT_PERIODS.map((value) => ({ value, label: t(`reports.period.${value}`) }))}
        value={period}
        onChange={(value) => (value === 'custom' ? setIsCustomPanelOpen(true) : selectPeriod(value))}
      />
      <View style={[styles.stepper, !isCompact && styles.wideStepper]}>
        <IconButton icon="chevron-left" label={t('reports.period.previous')} onPress={() => movePeriod(-1)} />
        <View style={styles.dates}>
          <AppText aria-live="polite" variant="subheading" align="center">
            {formatDateRange(range, today)}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="center">
            {caption ?? NO_BREAK_SPACE}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('reports.period.next')}
          disabled={!hasNext}
          onPress={() => movePeriod(1)}
        />
      </View>
      {isCustomPanelOpen && (
        <CustomPeriodPanel
          initialRange={{ from: range.from, to: hasNext ? range.to : today }}
          today={today}
          onSelect={selectCustomRange}
          onClose={() => setIsCustomPanelOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  wideStepper: { width: 320 },
  dates: { flex: 1 },
});
