import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardRead, RepState } from '@/api/generated';
import { Button } from '@/components/Button/Button';
import { FadeIn } from '@/components/FadeIn/FadeIn';
import { Section } from '@/components/Section/Section';

import { BoardRepRow, type RowContext } from './BoardRepRow';
import { EmptyGroup } from './EmptyGroup';

const MAX_COLLAPSED_OFF_COUNT = 6;

interface RepGroupProps {
  state: RepState;
  board: BoardRead;
  context: RowContext;
}

export function RepGroup({ state, board, context }: RepGroupProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const reps = board.reps.filter((rep) => rep.state === state);
  const isCollapsible = state === 'off' && reps.length > MAX_COLLAPSED_OFF_COUNT;
  const visibleReps = isCollapsible && !isExpanded ? reps.slice(0, MAX_COLLAPSED_OFF_COUNT) : reps;

  return (
    <Section title={t(`common.repState.${state}`)} detail={reps.length}>
      {visibleReps.map((rep) => (
        <FadeIn key={rep.user_id} offsetY={6}>
          <BoardRepRow rep={rep} up={board.ups.find((up) => up.id === rep.current_up_id)} context={context} />
        </FadeIn>
      ))}
      {reps.length === 0 && <EmptyGroup message={t('floor.dashboard.emptyGroup')} />}
      {isCollapsible && (
        <Button
          variant="text"
          label={t(isExpanded ? 'floor.dashboard.showFewer' : 'floor.dashboard.showAll', { count: reps.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}
