import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { DiscardGuard } from '@/components/DiscardGuard/DiscardGuard';
import { ModalPanel, type ModalPanelProps } from '@/components/ModalPanel/ModalPanel';
import { useIsOffline } from '@/hooks/useIsOffline';

interface FormPanelProps extends Omit<ModalPanelProps, 'visible' | 'footer'> {
  submitLabel: string;
  onSubmit: () => void;
  loading?: boolean;
  /** A failure that belongs to no field. */
  error?: string;
  /** Set to false when `onSubmit` works offline. */
  needsServer?: boolean;
}

/** A form in a panel over a screen. It is open while mounted, so each opening starts from fresh default values. */
export function FormPanel({
  submitLabel,
  onSubmit,
  loading,
  error,
  needsServer = true,
  children,
  ...panelProps
}: FormPanelProps): ReactElement {
  const { t } = useTranslation();
  const isBlocked = useIsOffline() && needsServer;

  const footer = (
    <>
      {isBlocked && <Banner tone="warning" icon="wifi-off" title={t('errors.unreachable')} />}
      {!isBlocked && !!error && <Banner tone="danger" title={error} />}
      <Button label={submitLabel} loading={loading} disabled={isBlocked} onPress={onSubmit} />
    </>
  );
  return (
    <ModalPanel {...panelProps} visible footer={footer}>
      {children}
      <DiscardGuard hasUnsavedInput={!!panelProps.hasUnsavedInput} />
    </ModalPanel>
  );
}
