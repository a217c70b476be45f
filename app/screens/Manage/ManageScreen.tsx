import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetRulesQuery, useListQuestionsQuery } from '@/api/generated';
import { MenuGroup } from '@/components/MenuGroup/MenuGroup';
import { MenuRow } from '@/components/MenuRow/MenuRow';
import { OfflineBanner } from '@/components/OfflineBanner/OfflineBanner';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { Screen } from '@/components/Screen/Screen';
import { StoreFallback } from '@/components/StoreFallback/StoreFallback';
import { useCanOperateFloor } from '@/hooks/useCanOperateFloor';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSelectedStore } from '@/hooks/useSelectedStore';
import type { TabScreenProps } from '@/navigation/types';
import { formatDuration } from '@/utils/formatDuration';
import { joinDetails } from '@/utils/joinDetails';

import { CopySettingsPanel } from './CopySettingsPanel';
import { CurrentStoreCard } from './CurrentStoreCard';

export function ManageScreen({ navigation }: TabScreenProps<'Manage'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canManageUsers = useCanOperateFloor();
  const isOffline = useIsOffline();
  const { store, stores, refetch } = useSelectedStore();
  const storeArgument = store ? { storeId: store.id } : skipToken;
  const { currentData: rules } = useGetRulesQuery(storeArgument);
  const { currentData: questions } = useListQuestionsQuery(storeArgument);
  const [isCopying, setIsCopying] = useState(false);

  const rulesHint = rules
    ? t('manage.menu.rulesSummary', {
        timeoutSeconds: rules.accept_timeout_s,
        idleDuration: formatDuration(rules.idle_alert_min * 60),
      })
    : t('manage.menu.rulesHint');
  const questionsHint = questions
    ? t('manage.menu.questionsSummary', { count: questions.filter(({ active }) => active).length })
    : t('manage.menu.questionsHint');

  return (
    <Screen width="form" onRefresh={refetch}>
      <PageHeader
        title={t('navigation.manage')}
        subtitle={joinDetails(user.display_name, t(`common.role.${user.role}`))}
      />
      {isOffline && <OfflineBanner />}
      {store ? <CurrentStoreCard store={store} /> : <StoreFallback />}
      {store && (
        <MenuGroup>
          <MenuRow
            icon="tune-variant"
            label={t('navigation.rules')}
            hint={rulesHint}
            onPress={() => navigation.navigate('Rules')}
          />
          <MenuRow
            icon="format-list-checks"
            label={t('navigation.outcomeQuestions')}
            hint={questionsHint}
            onPress={() => navigation.navigate('OutcomeQuestions')}
          />
          <MenuRow
            icon="email-outline"
            label={t('navigation.reportSettings')}
            hint={t('manage.menu.reportsHint')}
            onPress={() => navigation.navigate('ReportSettings')}
          />
          {stores.length > 1 && (
            <MenuRow
              icon="content-copy"
              label={t('manage.copy.title')}
              hint={t('manage.copy.hint')}
              onPress={() => setIsCopying(true)}
            />
          )}
          <MenuRow
            icon="history"
            label={t('navigation.activity')}
            hint={t('manage.menu.activityHint')}
            onPress={() => navigation.navigate('Activity')}
          />
        </MenuGroup>
      )}
      <MenuGroup>
        {canManageUsers && (
          <MenuRow
            icon="account-multiple"
            label={t('navigation.usersAndStores')}
            hint={t(user.role === 'corporate' ? 'manage.menu.usersAdminHint' : 'manage.menu.usersManagerHint')}
            onPress={() => navigation.navigate('UsersAndStores')}
          />
        )}
        <MenuRow
          icon="account-circle"
          label={t('navigation.account')}
          hint={t('manage.menu.accountHint')}
          onPress={() => navigation.navigate('Account')}
        />
      </MenuGroup>
      {store && isCopying && <CopySettingsPanel source={store} stores={stores} onClose={() => setIsCopying(false)} />}
    </Screen>
  );
}
