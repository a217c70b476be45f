import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetReportSettingsQuery, type ReportScopeRead } from '@/api/generated';
import { ConfirmPanel } from '@/components/ConfirmPanel/ConfirmPanel';
import { OfflineBanner } from '@/components/OfflineBanner/OfflineBanner';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { ScopeGate } from '@/components/ScopeGate/ScopeGate';
import { ScopePicker } from '@/components/ScopePicker/ScopePicker';
import { Screen } from '@/components/Screen/Screen';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { StackScreenProps } from '@/navigation/types';

import { ReportSettingsForm } from './ReportSettingsForm';

interface ScopeSettingsProps extends Pick<StackScreenProps<'ReportSettings'>, 'navigation'> {
  scope: ReportScopeRead;
  scopes: ReportScopeRead[];
}

function ScopeSettings({ scope, scopes, navigation }: ScopeSettingsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useGetReportSettingsQuery({ scope: scope.scope, scopeId: scope.scope_id });
  /** The scope to open once the user has agreed to discard their changes. */
  const [blockedScope, setBlockedScope] = useState<ReportScopeRead>();
  const openScope = (newScope: ReportScopeRead): void =>
    navigation.setParams({ scope: newScope.scope, scopeId: newScope.scope_id });

  const renderHeader = (hasUnsavedInput: boolean): ReactElement => (
    <>
      <PageHeader
        title={t('navigation.reportSettings')}
        subtitle={scopes.length > 1 ? undefined : scope.name}
        onBack={navigation.goBack}
        actions={
          scopes.length > 1 && (
            <ScopePicker
              scopes={scopes}
              value={scope}
              onChange={(newScope) => (hasUnsavedInput && newScope !== scope ? setBlockedScope : openScope)(newScope)}
            />
          )
        }
      />
      {isOffline && <OfflineBanner lastUpdatedAt={query.fulfilledTimeStamp} />}
      {blockedScope && (
        <ConfirmPanel
          visible
          destructive
          title={t('common.discard.title')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.keep')}
          onConfirm={() => openScope(blockedScope)}
          onClose={() => setBlockedScope(undefined)}
        />
      )}
    </>
  );

  if (query.currentData) {
    return <ReportSettingsForm scope={scope} settings={query.currentData} renderHeader={renderHeader} />;
  }
  return (
    <Screen width="form">
      {renderHeader(false)}
      <QueryFallback query={query} />
    </Screen>
  );
}

export function ReportSettingsScreen({ route, navigation }: StackScreenProps<'ReportSettings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScopeGate title={t('navigation.reportSettings')} onBack={navigation.goBack} scopeId={route.params?.scopeId}>
      {(scope, scopes) => <ScopeSettings key={scope.scope_id} scope={scope} scopes={scopes} navigation={navigation} />}
    </ScopeGate>
  );
}
