import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BoardRepRead } from '@/api/generated';
import { Countdown } from '@/components/Countdown/Countdown';
import { ElapsedTime } from '@/components/ElapsedTime/ElapsedTime';
import { FadeIn } from '@/components/FadeIn/FadeIn';
import { SlideOnReorder } from '@/components/SlideOnReorder/SlideOnReorder';
import { REP_STATE_APPEARANCE } from '@/config/appearance';
import { useTheme } from '@/config/theme';
import { useClockValue } from '@/hooks/useClockValue';

import { DisplayText } from './DisplayText';
import { useDisplayScale } from './useDisplayScale';

const ROW_HEIGHT = 100;
const ROW_GAP = 12;
const PAGE_DURATION_MS = 8_000;

interface RepColumnProps {
  title: string;
  reps: BoardRepRead[];
  emptyMessage: string;
  isQueue?: boolean;
}

function RepStatusText({ rep, isQueue }: { rep: BoardRepRead; isQueue: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const getContent = () => {
    if (rep.accept_deadline_at) {
      return <Countdown deadline={rep.accept_deadline_at} format={(seconds) => t('display.upFor', { seconds })} />;
    }
    if (isQueue) {
      return (rep.is_turn_held && t('floor.rep.turnHeld')) || (rep.is_blocked && t('floor.rep.outcomeNeeded'));
    }
    return rep.state === 'with_customer' ? <ElapsedTime since={rep.state_changed_at} /> : t('display.wrappingUp');
  };
  const content = getContent();
  return content ? (
    <DisplayText
      size={26}
      variant="bodyMedium"
      color={rep.is_blocked ? 'accent' : REP_STATE_APPEARANCE[rep.state].tone}
    >
      {content}
    </DisplayText>
  ) : null;
}

/** Nobody scrolls a TV: reps who do not fit are shown in pages that turn by themselves. */
export function RepColumn({ title, reps, emptyMessage, isQueue = false }: RepColumnProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { scale } = useDisplayScale();
  const [listHeight, setListHeight] = useState<number | null>(null);
  const fittingRowCount = listHeight === null ? reps.length : (listHeight / scale + ROW_GAP) / (ROW_HEIGHT + ROW_GAP);
  const rowCount = Math.max(1, Math.floor(fittingRowCount));
  // The front of the queue stays on every page.
  const pinnedCount = isQueue ? Math.floor(rowCount / 2) : 0;
  const pageSize = rowCount - pinnedCount;
  const pageCount = Math.max(1, Math.ceil((reps.length - pinnedCount) / pageSize));
  const pageIndex = useClockValue((nowMs) => Math.floor(nowMs / PAGE_DURATION_MS) % pageCount);
  const pageStart = pinnedCount + pageIndex * pageSize;
  const visibleReps = [...reps.slice(0, pinnedCount), ...reps.slice(pageStart, pageStart + pageSize)];
  const rowStyle = {
    height: ROW_HEIGHT * scale,
    borderRadius: 20 * scale,
    paddingHorizontal: 24 * scale,
    gap: 20 * scale,
  };

  return (
    <View style={[styles.column, { gap: 16 * scale }]}>
      <View style={styles.header}>
        <DisplayText role="heading" aria-level={2} size={40} variant="title" style={styles.fill}>
          {title}
        </DisplayText>
        <DisplayText size={28} color="secondaryText">
          {pageCount > 1 ? t('display.page', { page: pageIndex + 1, pageCount }) : reps.length}
        </DisplayText>
      </View>
      <View
        role="group"
        aria-label={title}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
        style={[styles.list, { gap: ROW_GAP * scale }]}
      >
        {visibleReps.map((rep, index) => (
          <SlideOnReorder key={rep.user_id} index={index} gap={ROW_GAP * scale}>
            <FadeIn
              style={[
                styles.row,
                rowStyle,
                { backgroundColor: rep.accept_deadline_at ? tones.primary.tint : colors.surface },
              ]}
            >
              {isQueue && (
                <DisplayText size={42} variant="figure" color="secondaryText">
                  {rep.queue_position}
                </DisplayText>
              )}
              <View style={styles.fill}>
                <DisplayText
                  size={42}
                  variant="bodyMedium"
                  color={isQueue && rep.is_turn_held ? 'secondaryText' : 'text'}
                >
                  {rep.display_name}
                </DisplayText>
                <RepStatusText rep={rep} isQueue={isQueue} />
              </View>
            </FadeIn>
          </SlideOnReorder>
        ))}
        {reps.length === 0 && (
          <View style={[styles.row, styles.emptyRow, rowStyle, { borderColor: colors.border }]}>
            <DisplayText size={32} color="secondaryText">
              {emptyMessage}
            </DisplayText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0 },
  header: { flexDirection: 'row', alignItems: 'baseline' },
  list: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  emptyRow: { borderWidth: 1 },
  fill: { flex: 1 },
});
