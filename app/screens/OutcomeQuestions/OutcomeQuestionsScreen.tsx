import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { useListQuestionsQuery, type QuestionRead, type StoreRead } from '@/api/generated';
import { Button } from '@/components/Button/Button';
import { Columns } from '@/components/Columns/Columns';
import { OfflineBanner } from '@/components/OfflineBanner/OfflineBanner';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Screen } from '@/components/Screen/Screen';
import { Section } from '@/components/Section/Section';
import { SortableList } from '@/components/SortableList/SortableList';
import { StoreGate } from '@/components/StoreGate/StoreGate';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { StackScreenProps } from '@/navigation/types';

import { FormPreview } from './FormPreview';
import { QuestionPanel } from './QuestionPanel';
import { QuestionRow } from './QuestionRow';
import { useReorderQuestions } from './useReorderQuestions';

function StoreQuestions({ store, onBack }: { store: StoreRead; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const scrollRef = useAnimatedRef<ScrollView>();
  const questionsQuery = useListQuestionsQuery({ storeId: store.id });
  const reorderQuestions = useReorderQuestions();
  const [panel, setPanel] = useState<{ question?: QuestionRead } | null>(null);

  const questions = questionsQuery.currentData;
  const activeQuestions = questions?.filter(({ active }) => active) ?? [];
  const inactiveQuestions = questions?.filter(({ active }) => !active) ?? [];

  return (
    <Screen scrollRef={scrollRef} onRefresh={questionsQuery.refetch}>
      <PageHeader title={t('navigation.outcomeQuestions')} subtitle={store.name} onBack={onBack} />
      {isOffline && <OfflineBanner lastUpdatedAt={questionsQuery.fulfilledTimeStamp} />}
      {!questions && <QueryFallback query={questionsQuery} />}
      {questions && (
        <Columns>
          <>
            <Section title={t('manage.questions.active')} detail={t('manage.questions.dragHint')}>
              <SortableList
                items={activeQuestions}
                getKey={({ id }) => id}
                getLabel={({ label }) => label}
                disabled={isOffline}
                scrollRef={scrollRef}
                onReorder={(orderedQuestions) => reorderQuestions(store.id, orderedQuestions)}
                renderItem={({ item, dragHandle }) => (
                  <QuestionRow question={item} control={dragHandle} onPress={() => setPanel({ question: item })} />
                )}
              />
              <Button
                variant="secondary"
                icon="plus"
                label={t('manage.questions.add')}
                disabled={isOffline}
                onPress={() => setPanel({})}
              />
            </Section>
            {inactiveQuestions.length > 0 && (
              <Section title={t('manage.questions.inactive')} detail={t('manage.questions.inactiveHint')}>
                {inactiveQuestions.map((question) => (
                  <QuestionRow key={question.id} question={question} onPress={() => setPanel({ question })} />
                ))}
              </Section>
            )}
          </>
          <FormPreview questions={activeQuestions} />
        </Columns>
      )}
      {panel && <QuestionPanel storeId={store.id} question={panel.question} onClose={() => setPanel(null)} />}
    </Screen>
  );
}

export function OutcomeQuestionsScreen({ navigation }: StackScreenProps<'OutcomeQuestions'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StoreGate title={t('navigation.outcomeQuestions')} onBack={navigation.goBack}>
      {(store) => <StoreQuestions store={store} onBack={navigation.goBack} />}
    </StoreGate>
  );
}
