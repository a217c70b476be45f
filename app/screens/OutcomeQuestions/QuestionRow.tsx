import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionRead, QuestionType } from '@/api/generated';
import { Badge } from '@/components/Badge/Badge';
import { ListRow, type ListRowProps } from '@/components/ListRow/ListRow';
import type { IconName } from '@/config/icons';
import { joinDetails } from '@/utils/joinDetails';

const TYPE_ICONS: Record<QuestionType, IconName> = {
  yes_no: 'toggle-switch-outline',
  single_choice: 'format-list-bulleted',
  number: 'numeric',
};

interface QuestionRowProps extends Pick<ListRowProps, 'control' | 'onPress'> {
  question: QuestionRead;
}

export function QuestionRow({ question, ...rowProps }: QuestionRowProps): ReactElement {
  const { t } = useTranslation();
  const details = [t(`manage.questions.type.${question.type}`), question.required && t('common.required')];
  return (
    <ListRow
      {...rowProps}
      title={question.label}
      subtitle={joinDetails(...details)}
      icon={TYPE_ICONS[question.type]}
      tone={question.active ? 'primary' : 'neutral'}
      appearance={question.active ? 'card' : 'dimmed'}
      chevron={!question.active}
      accessory={!!question.counts_as_sold_value && <Badge tone="success" label={t('manage.questions.decidesSale')} />}
    />
  );
}
