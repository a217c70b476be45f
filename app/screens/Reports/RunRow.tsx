import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRetryReportRunMutation, type ReportRunRead } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Badge } from '@/components/Badge/Badge';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { ListRow } from '@/components/ListRow/ListRow';
import { spacing } from '@/config/layout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useWriteAction } from '@/hooks/useWriteAction';
import { formatTimestamp } from '@/utils/formatDate';
import { joinDetails } from '@/utils/joinDetails';
import { formatDateRange } from '@/utils/reportPeriod';

const RUN_APPEARANCE = {
  queued: { icon: 'send', tone: 'info' },
  retrying: { icon: 'refresh', tone: 'warning' },
  sent: { icon: 'email-check-outline', tone: 'success' },
  partlySent: { icon: 'email-alert-outline', tone: 'warning' },
  failed: { icon: 'email-alert-outline', tone: 'danger' },
} as const;

const STATES_WITH_ERROR = { queued: 'retrying', sent: 'partlySent', failed: 'failed' } as const;

interface RunRowProps {
  run: ReportRunRead;
  timeZone: string;
  today: string;
}

export function RunRow({ run, timeZone, today }: RunRowProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [retryRun] = useRetryReportRunMutation();
  const { runningName, errorMessage, runAction } = useWriteAction<'retry'>();
  const state = run.error_message ? STATES_WITH_ERROR[run.status] : run.status;
  const { icon, tone } = RUN_APPEARANCE[state];
  const dates = formatDateRange(run, today);

  return (
    <Card style={styles.card}>
      <ListRow
        appearance="plain"
        icon={icon}
        tone={tone}
        title={dates}
        subtitle={joinDetails(
          t(run.requested_by ? 'reports.runs.requested' : 'reports.runs.scheduled'),
          formatTimestamp(run.created_at, timeZone, 'dateTime'),
          t('reports.runs.recipients', { count: run.recipients.length }),
        )}
        accessory={<Badge tone={tone} label={t(`reports.runs.${state}`)} />}
      />
      {!!run.error_message && (
        <View style={styles.errorRow}>
          <AppText aria-live="polite" variant="caption" color={tone} style={styles.errorText}>
            {errorMessage ?? run.error_message}
          </AppText>
          {run.status === 'failed' && (
            <Button
              variant="secondary"
              size="pill"
              label={t('common.retry')}
              aria-label={t('reports.runs.retry', { dates })}
              loading={runningName !== null}
              disabled={isOffline}
              onPress={() => void runAction('retry', retryRun({ runId: run.id }), t('reports.email.queued'))}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md, gap: 0 },
  errorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  errorText: { flex: 1 },
});
