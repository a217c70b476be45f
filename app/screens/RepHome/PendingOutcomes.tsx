import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardRead } from '@/api/generated';
import { Badge } from '@/components/Badge/Badge';
import { ListRow } from '@/components/ListRow/ListRow';
import { Section } from '@/components/Section/Section';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useAppSelector } from '@/store/hooks';
import { selectOutboxOutcomes } from '@/store/outboxSlice';
import { describeVisit } from '@/utils/describeVisit';
import { formatTimestamp } from '@/utils/formatDate';

/** The outcomes that are still to log, followed by those in the outbox. */
export function PendingOutcomes({ board }: { board?: BoardRead }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const outboxOutcomes = useAppSelector((state) => selectOutboxOutcomes(state, user.id));
  const unloggedUps = board?.pending_outcomes.filter(({ id }) => !outboxOutcomes.some(({ upId }) => upId === id)) ?? [];
  if (unloggedUps.length + outboxOutcomes.length === 0) {
    return null;
  }

  return (
    <Section title={t('rep.pending.title')}>
      {board &&
        unloggedUps.map((up) => (
          <ListRow
            key={up.id}
            icon="clipboard-text-outline"
            tone="accent"
            title={describeVisit(up)}
            subtitle={t('rep.pending.finishedAt', {
              time: formatTimestamp(
                up.finished_at ?? up.created_at,
                board.timezone,
                up.business_date === board.business_date ? 'time' : 'dateTime',
              ),
            })}
            chevron
            onPress={() => navigation.navigate('OutcomeForm', { upId: up.id })}
          />
        ))}
      {outboxOutcomes.map(({ upId, up, refusal }) =>
        refusal ? (
          <ListRow
            key={upId}
            icon="alert-circle"
            tone="danger"
            title={describeVisit(up)}
            subtitle={refusal.message}
            accessory={<Badge tone="danger" label={t('rep.pending.refused')} />}
            chevron
            onPress={() => navigation.navigate('OutcomeForm', { upId })}
          />
        ) : (
          <ListRow
            key={upId}
            icon="cloud-upload-outline"
            tone="warning"
            title={describeVisit(up)}
            subtitle={t('rep.pending.waiting')}
          />
        ),
      )}
    </Section>
  );
}
