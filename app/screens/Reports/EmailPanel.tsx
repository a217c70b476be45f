import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useListReportRecipientsQuery,
  useSendReportMutation,
  type GetReportApiArg,
  type ReportPeriod,
} from '@/api/generated';
import { ConfirmPanel } from '@/components/ConfirmPanel/ConfirmPanel';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { ListRow } from '@/components/ListRow/ListRow';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Section } from '@/components/Section/Section';
import { Skeleton } from '@/components/Skeleton/Skeleton';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useWriteAction } from '@/hooks/useWriteAction';

interface EmailPanelProps {
  description: string;
  reportParams: GetReportApiArg;
  period: ReportPeriod;
  onEditRecipients: () => void;
  onSent: () => void;
  onClose: () => void;
}

/** Shows who will get the report before it is sent. */
export function EmailPanel({
  description,
  reportParams,
  period,
  onEditRecipients,
  onSent,
  onClose,
}: EmailPanelProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { scope, scopeId, from, to } = reportParams;
  const recipientsQuery = useListReportRecipientsQuery({ scope, scopeId });
  const [sendReport] = useSendReportMutation();
  const { runningName, errorMessage, runAction } = useWriteAction<'send'>();
  const recipients = recipientsQuery.currentData;
  const editAction = { label: t('reports.email.editRecipients'), onPress: onEditRecipients };

  async function submitRun(): Promise<void> {
    const request = sendReport({ reportRunCreate: { scope, scope_id: scopeId, period, from, to } });
    if (await runAction('send', request, t('reports.email.queued'))) {
      onClose();
      onSent();
    }
  }

  return (
    <ConfirmPanel
      visible
      title={t('reports.email.title')}
      subtitle={description}
      confirmLabel={t('reports.email.send')}
      loading={runningName !== null}
      disabled={isOffline || !recipients?.length}
      error={errorMessage}
      onConfirm={() => void submitRun()}
      onClose={onClose}
    >
      {!recipients && <QueryFallback query={recipientsQuery} skeleton={<Skeleton count={2} />} />}
      {recipients?.length === 0 && (
        <EmptyMessage
          icon="email-alert-outline"
          title={t('reports.email.noRecipientsTitle')}
          message={t('reports.email.noRecipientsMessage')}
          action={editAction}
        />
      )}
      {!!recipients?.length && (
        <Section title={t('reports.email.to')} action={editAction}>
          {recipients.map((address) => (
            <ListRow key={address} icon="email-outline" tone="primary" title={address} />
          ))}
        </Section>
      )}
    </ConfirmPanel>
  );
}
