import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionRead } from '@/api/generated';
import { Card } from '@/components/Card/Card';
import { OutcomeQuestionForm } from '@/components/OutcomeQuestionForm/OutcomeQuestionForm';
import { Section } from '@/components/Section/Section';
import type { AnswerValues } from '@/utils/answers';

export function FormPreview({ questions }: { questions: QuestionRead[] }): ReactElement {
  const { t } = useTranslation();
  const [values, setValues] = useState<AnswerValues>({});
  return (
    <Section title={t('manage.questions.preview')} detail={t('manage.questions.previewHint')}>
      <Card>
        <OutcomeQuestionForm
          questions={questions}
          values={values}
          onChange={(questionId, value) => setValues({ ...values, [questionId]: value })}
        />
      </Card>
    </Section>
  );
}
