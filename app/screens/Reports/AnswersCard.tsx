import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuestionResults } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { RatioBar } from '@/components/RatioBar/RatioBar';
import { SectionHeader } from '@/components/SectionHeader/SectionHeader';
import { spacing } from '@/config/layout';
import { formatCount, formatPercentage } from '@/utils/formatNumber';

import { formatShare } from './figures';

/** Adds thousands separators to decimal text without converting it, which would round a long number. */
function formatDecimal(decimal: string | null): string {
  return decimal?.replace(/\d+/, (digits) => formatCount(Number(digits))) ?? formatCount(null);
}

function QuestionAnswers({ question }: { question: QuestionResults }): ReactElement {
  const { t } = useTranslation();
  const { type, choices, answer_count, sum, average } = question;
  const label = question.is_current ? question.label : t('reports.answers.earlierVersion', { label: question.label });
  const yesChoice = type === 'yes_no' && choices.find((choice) => choice.value === 'yes');

  if (yesChoice) {
    const share = formatPercentage(yesChoice.percentage);
    return (
      <RatioBar
        tone="accent"
        label={label}
        ratio={yesChoice.count / answer_count}
        detail={formatShare(yesChoice.count, answer_count)}
        value={answer_count > 0 ? t('reports.answers.yesShare', { value: share }) : share}
      />
    );
  }
  return (
    <View style={styles.group}>
      <View style={styles.titleRow}>
        <AppText variant="bodyBold" style={styles.title}>
          {label}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('reports.answers.count', { count: answer_count, value: formatCount(answer_count) })}
        </AppText>
      </View>
      {type === 'number' && (
        <AppText>{t('reports.answers.numbers', { sum: formatDecimal(sum), average: formatDecimal(average) })}</AppText>
      )}
      {choices.map(({ value, count, percentage }) => (
        <RatioBar
          key={value}
          tone="info"
          label={value}
          ratio={count / answer_count}
          detail={formatCount(count)}
          value={formatPercentage(percentage)}
        />
      ))}
    </View>
  );
}

export function AnswersCard({ questions }: { questions: QuestionResults[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SectionHeader title={t('reports.section.answers')} />
      {questions.map((question) => (
        <QuestionAnswers key={`${question.question_id} ${question.type} ${question.label}`} question={question} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  group: { gap: spacing.md, paddingVertical: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
