import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardRead } from '@/api/generated';
import { MenuGroup } from '@/components/MenuGroup/MenuGroup';
import { MenuRow } from '@/components/MenuRow/MenuRow';
import { useLayout } from '@/hooks/useLayout';

export function FloorLinks({ board }: { board: BoardRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const pendingOutcomeCount = board.reps.reduce((sum, rep) => sum + rep.pending_outcome_count, 0);
  return (
    <MenuGroup>
      <MenuRow
        icon="format-list-bulleted"
        label={t('floor.dashboard.todaysVisits')}
        hint={t('floor.dashboard.visitCount', { count: board.results?.traffic_count ?? 0 })}
        onPress={() => navigation.navigate('Visits')}
      />
      <MenuRow
        icon="clipboard-alert-outline"
        label={t('floor.dashboard.pendingOutcomes')}
        hint={t('floor.dashboard.pendingOutcomeCount', { count: pendingOutcomeCount })}
        onPress={() => navigation.navigate('Visits', { filter: 'pending' })}
      />
      {!isWide && (
        <MenuRow
          icon="history"
          label={t('activity.title')}
          hint={t('floor.dashboard.activityHint')}
          onPress={() => navigation.navigate('Activity')}
        />
      )}
    </MenuGroup>
  );
}
