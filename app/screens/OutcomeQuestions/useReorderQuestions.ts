import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { api, useReorderQuestionsMutation, type QuestionRead } from '@/api/generated';
import { showToast } from '@/components/Toast/showToast';
import { useAppDispatch } from '@/store/hooks';

/** Shows the new order at once, and restores the previous one if the save fails. */
export function useReorderQuestions(): (storeId: string, activeQuestions: QuestionRead[]) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [reorderQuestions] = useReorderQuestionsMutation();

  return async (storeId, activeQuestions) => {
    const cacheUpdate = dispatch(
      api.util.updateQueryData('listQuestions', { storeId }, (questions) => [
        ...activeQuestions,
        ...questions.filter(({ active }) => !active),
      ]),
    );
    const questionOrder = { question_ids: activeQuestions.map(({ id }) => id) };
    const { error } = await reorderQuestions({ storeId, questionOrder });
    if (error) {
      cacheUpdate.undo();
      showToast({ tone: 'danger', title: t('manage.questions.reorderFailed'), message: getErrorMessage(error) });
    }
  };
}
