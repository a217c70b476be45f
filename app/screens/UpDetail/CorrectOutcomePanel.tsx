import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiError } from '@/api/errors';
import { useCorrectOutcomeMutation, type UpDetailRead } from '@/api/generated';
import { OutcomeQuestionForm } from '@/components/OutcomeQuestionForm/OutcomeQuestionForm';
import { ReasonPanel } from '@/components/ReasonPanel/ReasonPanel';
import { SectionHeader } from '@/components/SectionHeader/SectionHeader';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useWriteAction } from '@/hooks/useWriteAction';
import { buildAnswers, findAnswerErrors, getAnswerValues } from '@/utils/answers';
import { describeUp } from '@/utils/describeUp';

export function CorrectOutcomePanel({ up, onClose }: { up: UpDetailRead; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [correctOutcome, { error }] = useCorrectOutcomeMutation();
  const { runAction, runningName, errorMessage } = useWriteAction();
  const [values, setValues] = useState(() => getAnswerValues(up.answers));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [wasEdited, setWasEdited] = useState(false);
  const questions = up.question_snapshot;
  const answerErrors = findAnswerErrors(questions, values);
  const [firstAnswerError] = Object.values(answerErrors);

  const submitCorrection = async (reason: string): Promise<void> => {
    setWasSubmitted(true);
    if (firstAnswerError) {
      return;
    }
    const outcomeCorrection = { answers: buildAnswers(questions, values), reason };
    if (
      await runAction('correct', correctOutcome({ upId: up.id, outcomeCorrection }), t('floor.upAction.correctDone'))
    ) {
      onClose();
    }
  };

  return (
    <ReasonPanel
      visible
      title={t('floor.upAction.correct')}
      subtitle={describeUp(up)}
      confirmLabel={t('common.save')}
      commonReasons={Object.values(t('floor.upAction.correctReasons', { returnObjects: true }))}
      hasUnsavedInput={wasEdited}
      loading={runningName !== null}
      disabled={isOffline}
      error={wasSubmitted && firstAnswerError ? t('floor.upAction.correctInvalid') : errorMessage}
      onConfirm={submitCorrection}
      onClose={onClose}
    >
      <OutcomeQuestionForm
        questions={questions}
        values={values}
        errors={wasSubmitted ? { ...getApiError(error).fields, ...answerErrors } : undefined}
        onChange={(questionId, value) => {
          setWasEdited(true);
          setValues({ ...values, [questionId]: value });
        }}
      />
      <SectionHeader title={t('floor.upAction.correctWhy')} />
    </ReasonPanel>
  );
}
