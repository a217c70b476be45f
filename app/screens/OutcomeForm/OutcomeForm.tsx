import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UpRead } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { OfflineBanner } from '@/components/OfflineBanner/OfflineBanner';
import { OutcomeQuestionForm } from '@/components/OutcomeQuestionForm/OutcomeQuestionForm';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { Screen } from '@/components/Screen/Screen';
import { showToast } from '@/components/Toast/showToast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { answersEdited, outcomeClosed, selectVisitDraft, type OutboxOutcome } from '@/store/outboxSlice';
import { buildAnswers, findAnswerErrors, getAnswerValues } from '@/utils/answers';
import { describeVisit } from '@/utils/describeVisit';

import { useOutcomeSubmission } from './useOutcomeSubmission';

interface OutcomeFormProps {
  up: UpRead;
  outboxOutcome: OutboxOutcome | undefined;
  /** Called when valid answers are about to be sent. */
  onSubmit: () => void;
  onClose: () => void;
}

export function OutcomeForm({ up, outboxOutcome, onSubmit, onClose }: OutcomeFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const visitKey = { userId: user.id, upId: up.id };
  const draft = useAppSelector((state) => selectVisitDraft(state, visitKey));
  // The draft is deleted on confirmation, while the form is still sliding away.
  const [values, setValues] = useState(() => draft?.answerValues ?? getAnswerValues(outboxOutcome?.answers ?? []));
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const { runningAction, error, submitAnswers, deferOutcome } = useOutcomeSubmission(up, onClose);

  const isRep = user.role === 'rep';
  const questions = up.question_snapshot;
  const refusal = outboxOutcome?.refusal;
  const serverError = error ?? refusal;
  const answerErrors = findAnswerErrors(questions, values);
  const firstInvalidQuestion = questions.find(({ id }) => answerErrors[id]);

  function handleChange(questionId: string, value: string): void {
    const newValues = { ...values, [questionId]: value };
    setValues(newValues);
    dispatch(answersEdited({ ...visitKey, editedAt: Date.now(), values: newValues }));
  }

  function handleSubmit(): void {
    setHasAttemptedSubmit(true);
    if (!firstInvalidQuestion) {
      onSubmit();
      void submitAnswers(buildAnswers(questions, values));
    }
  }

  function handleDiscard(): void {
    dispatch(outcomeClosed(visitKey));
    onClose();
    showToast({ tone: 'info', title: t('rep.outcome.discarded') });
  }

  const footer = (
    <>
      {serverError && <Banner tone="danger" title={serverError.message} />}
      {hasAttemptedSubmit && firstInvalidQuestion && (
        // The question may be scrolled out of view.
        <AppText variant="caption" color="danger" align="center">
          {t('rep.outcome.checkAnswer', { label: firstInvalidQuestion.label })}
        </AppText>
      )}
      <Button
        label={t('rep.outcome.submit')}
        loading={runningAction === 'submit'}
        disabled={runningAction === 'defer' || (isOffline && !isRep)}
        onPress={handleSubmit}
      />
      {refusal ? (
        <Button variant="text" color="danger" label={t('rep.outcome.discard')} onPress={handleDiscard} />
      ) : (
        isRep && (
          <Button
            variant="text"
            label={t('rep.outcome.skip')}
            loading={runningAction === 'defer'}
            disabled={runningAction === 'submit'}
            onPress={isOffline ? onClose : deferOutcome}
          />
        )
      )}
    </>
  );

  return (
    <Screen width="form" footer={footer}>
      <PageHeader
        title={t('rep.outcome.title')}
        subtitle={describeVisit({ ...up, customer_label: draft?.details.customer_label ?? up.customer_label })}
        onBack={isRep && !refusal ? undefined : onClose}
      />
      {isOffline && <OfflineBanner />}
      <OutcomeQuestionForm
        questions={questions}
        values={values}
        errors={{ ...serverError?.fields, ...(hasAttemptedSubmit && answerErrors) }}
        onChange={handleChange}
      />
    </Screen>
  );
}
