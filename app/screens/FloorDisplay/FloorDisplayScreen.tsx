import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { BoardRead } from '@/api/generated';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { Icon } from '@/components/Icon/Icon';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Skeleton } from '@/components/Skeleton/Skeleton';
import { createStyles } from '@/config/theme';
import { keepScreenAwake } from '@/device/keepAwake';
import { useBoard } from '@/hooks/useBoard';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSelectedStore } from '@/hooks/useSelectedStore';
import { formatTimestamp } from '@/utils/formatDate';

import { DisplayHeader } from './DisplayHeader';
import { DisplayText } from './DisplayText';
import { RepColumn } from './RepColumn';
import { TurnCard } from './TurnCard';
import { useDisplayScale } from './useDisplayScale';
import { useNewUpChime } from './useNewUpChime';
import { WaitingCard } from './WaitingCard';

function OfflineBar({ since }: { since: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scale } = useDisplayScale();
  return (
    <View role="alert" style={[styles.offlineBar, { gap: 20 * scale, padding: 20 * scale, borderRadius: 20 * scale }]}>
      <Icon name="wifi-off" size={48 * scale} color="warning" />
      <DisplayText size={40} variant="bodyBold" color="warning" numberOfLines={2} style={styles.fill}>
        {since ? t('display.offlineSince', { time: since }) : t('display.offline')}
      </DisplayText>
    </View>
  );
}

function DisplayBoard({ board }: { board: BoardRead }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scale, isPortrait } = useDisplayScale();
  const gap = 32 * scale;
  const namesOnBreak = board.reps.filter((rep) => rep.state === 'break').map((rep) => rep.display_name);
  return (
    <View style={[styles.fill, { gap }, !isPortrait && styles.row]}>
      <View style={{ flex: isPortrait ? 0.85 : 0.8, gap: 24 * scale }}>
        <TurnCard board={board} />
        <WaitingCard waitingCount={board.waiting_count} />
      </View>
      <View style={[styles.fill, { gap: 12 * scale }]}>
        <View style={[styles.fill, styles.row, { gap }]}>
          <RepColumn
            isQueue
            title={t('display.queue')}
            reps={board.reps.filter((rep) => rep.queue_position !== null)}
            emptyMessage={t('display.emptyQueue')}
          />
          <RepColumn
            title={t('display.busy')}
            reps={board.reps.filter((rep) => rep.state === 'with_customer' || rep.state === 'awaiting_outcome')}
            emptyMessage={t('display.emptyBusy')}
          />
        </View>
        {namesOnBreak.length > 0 && (
          <DisplayText size={32} color="secondaryText">
            {t('display.onBreak', { count: namesOnBreak.length, names: namesOnBreak.join(', ') })}
          </DisplayText>
        )}
      </View>
    </View>
  );
}

export function FloorDisplayScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scale } = useDisplayScale();
  const isOffline = useIsOffline();
  const storeQuery = useSelectedStore();
  const { store } = storeQuery;
  const feed = useBoard(store?.id);
  const { board, lastUpdatedAt } = feed;
  useNewUpChime(feed.isLive ? board : undefined);
  useEffect(() => keepScreenAwake(), []);

  const renderContent = (): ReactElement => {
    if (board) {
      return <DisplayBoard board={board} />;
    }
    if (store || storeQuery.isLoading || storeQuery.error) {
      return (
        <QueryFallback
          query={store ? feed : storeQuery}
          skeleton={<Skeleton height={860 * scale} count={2} horizontal />}
        />
      );
    }
    return <EmptyMessage icon="store-off" title={t('display.noStoreTitle')} message={t('display.noStoreMessage')} />;
  };

  return (
    <SafeAreaView style={styles.screen}>
      <View style={[styles.fill, { padding: 40 * scale, gap: 28 * scale }]}>
        <DisplayHeader store={store} />
        {board && (isOffline || !!feed.error) && (
          <OfflineBar since={lastUpdatedAt ? formatTimestamp(lastUpdatedAt, board.timezone) : undefined} />
        )}
        {renderContent()}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  offlineBar: { flexDirection: 'row', alignItems: 'center', backgroundColor: tones.warning.tint },
}));
