import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { api, useGetReportQuery, type ReportScopeRead } from '@/api/generated';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { OfflineBanner } from '@/components/OfflineBanner/OfflineBanner';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { ScopeGate } from '@/components/ScopeGate/ScopeGate';
import { ScopePicker } from '@/components/ScopePicker/ScopePicker';
import { Screen } from '@/components/Screen/Screen';
import { spacing } from '@/config/layout';
import { fileAccess } from '@/device/files';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLayout } from '@/hooks/useLayout';
import type { TabScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/store/hooks';
import { joinDetails } from '@/utils/joinDetails';
import { formatDateRange } from '@/utils/reportPeriod';

import { EmailPanel } from './EmailPanel';
import { ExportPanel } from './ExportPanel';
import { FailedRunBanner } from './FailedRunBanner';
import { PeriodBar } from './PeriodBar';
import { RecentRuns } from './RecentRuns';
import { ReportContent, ReportSkeleton } from './ReportContent';
import { useReloadOnReturn } from './useReloadOnReturn';
import { useReportPeriod } from './useReportPeriod';

interface ScopeReportProps extends TabScreenProps<'Reports'> {
  scope: ReportScopeRead;
  scopes: ReportScopeRead[];
}

function ScopeReport({ scope, scopes, route, navigation }: ScopeReportProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { isCompact } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const [openPanel, setOpenPanel] = useState<'email' | 'export' | null>(null);
  /** The comparison from which the user opened the current store. */
  const [parentScope, setParentScope] = useState<ReportScopeRead>();
  const selection = useReportPeriod({ route, navigation }, scope.timezone);
  const scopeParams = { scope: scope.scope, scopeId: scope.scope_id };
  const reportParams = { ...scopeParams, ...selection.range };
  const query = useGetReportQuery(reportParams);
  const report = query.currentData;

  function selectScope(newScope: Pick<ReportScopeRead, 'scope' | 'scope_id'>, newParentScope?: ReportScopeRead): void {
    navigation.setParams({ scope: newScope.scope, scopeId: newScope.scope_id });
    setParentScope(newParentScope);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function openSettings(): void {
    setOpenPanel(null);
    navigation.navigate('ReportSettings', scopeParams);
  }

  function reloadAll(): unknown {
    dispatch(api.util.invalidateTags(['report_delivery']));
    return query.refetch();
  }

  const scrollToRuns = (): void => scrollRef.current?.scrollToEnd({ animated: false });
  const buttonProps = { size: isCompact ? 'small' : 'pill', disabled: isOffline } as const;
  const exportButton = fileAccess && (
    <Button
      {...buttonProps}
      variant="secondary"
      icon="download"
      label={t('reports.export.button')}
      onPress={() => setOpenPanel('export')}
    />
  );
  const emailButton = (
    <Button
      {...buttonProps}
      icon="email-outline"
      style={isCompact && styles.mainButton}
      label={t('reports.email.now')}
      onPress={() => setOpenPanel('email')}
    />
  );
  const previousDates = report && formatDateRange({ from: report.previous.from_date, to: report.previous.to_date });
  const description = joinDetails(scope.name, formatDateRange(selection.range, selection.today));

  return (
    <Screen
      scrollRef={scrollRef}
      onRefresh={reloadAll}
      footer={
        isCompact && (
          <View style={styles.footer}>
            {exportButton}
            {emailButton}
          </View>
        )
      }
    >
      <PageHeader
        title={t('navigation.reports')}
        subtitle={scopes.length > 1 && isCompact ? undefined : scope.name}
        onBack={parentScope && (() => selectScope(parentScope))}
        actions={
          <>
            <ScopePicker scopes={scopes} value={scope} onChange={selectScope} />
            {!isCompact && exportButton}
            {!isCompact && emailButton}
          </>
        }
      />
      {isOffline && <OfflineBanner lastUpdatedAt={report && query.fulfilledTimeStamp} />}
      {!isOffline && report && query.error && (
        <Banner
          tone="warning"
          title={t('reports.refreshFailed')}
          message={getErrorMessage(query.error)}
          action={{ label: t('common.retry'), onPress: query.refetch, loading: query.isFetching }}
        />
      )}
      <FailedRunBanner scope={scope} onShowRuns={scrollToRuns} />
      <PeriodBar selection={selection} caption={previousDates && t('reports.comparedWith', { dates: previousDates })} />
      {report ? (
        <ReportContent
          report={report}
          onOpenStore={(storeId) => selectScope({ scope: 'store', scope_id: storeId }, scope)}
          onShowPreviousPeriod={() => selection.movePeriod(-1)}
        />
      ) : (
        <QueryFallback query={query} skeleton={<ReportSkeleton />} />
      )}
      <RecentRuns key={scope.scope_id} scope={scope} today={selection.today} onOpenSettings={openSettings} />
      {openPanel === 'email' && (
        <EmailPanel
          description={description}
          reportParams={reportParams}
          period={selection.period}
          onSent={scrollToRuns}
          onEditRecipients={openSettings}
          onClose={() => setOpenPanel(null)}
        />
      )}
      {openPanel === 'export' && (
        <ExportPanel description={description} reportParams={reportParams} onClose={() => setOpenPanel(null)} />
      )}
    </Screen>
  );
}

export function ReportsScreen(screenProps: TabScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  useReloadOnReturn();
  return (
    <ScopeGate title={t('navigation.reports')} scopeId={screenProps.route.params?.scopeId}>
      {(scope, scopes) => <ScopeReport {...screenProps} scope={scope} scopes={scopes} />}
    </ScopeGate>
  );
}

const styles = StyleSheet.create({ footer: { flexDirection: 'row', gap: spacing.md }, mainButton: { flex: 1 } });
