import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmPanel } from '@/components/ConfirmPanel/ConfirmPanel';
import { DateField } from '@/components/DateField/DateField';
import { countDays, isCalendarDate, type DateRange } from '@/utils/reportPeriod';

const MAX_DAY_COUNT = 366;

interface CustomPeriodPanelProps {
  initialRange: DateRange;
  today: string;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

function findRangeError(range: DateRange): 'missingDate' | 'reversed' | 'tooLong' | undefined {
  if (!isCalendarDate(range.from) || !isCalendarDate(range.to)) {
    return 'missingDate';
  }
  if (range.to < range.from) {
    return 'reversed';
  }
  return countDays(range) > MAX_DAY_COUNT ? 'tooLong' : undefined;
}

export function CustomPeriodPanel({ initialRange, today, onSelect, onClose }: CustomPeriodPanelProps): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = findRangeError(range);

  function submitRange(): void {
    setHasSubmitted(true);
    if (!error) {
      onClose();
      onSelect(range);
    }
  }

  return (
    <ConfirmPanel
      visible
      title={t('reports.period.customTitle')}
      confirmLabel={t('reports.period.show')}
      onConfirm={submitRange}
      onClose={onClose}
    >
      <DateField
        label={t('reports.period.firstDay')}
        value={range.from}
        maxDate={today}
        onChange={(from) => setRange({ ...range, from })}
      />
      <DateField
        label={t('reports.period.lastDay')}
        value={range.to}
        maxDate={today}
        error={hasSubmitted && error ? t(`reports.period.${error}`, { count: MAX_DAY_COUNT }) : undefined}
        onChange={(to) => setRange({ ...range, to })}
      />
    </ConfirmPanel>
  );
}
