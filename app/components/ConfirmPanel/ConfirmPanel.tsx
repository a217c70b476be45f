import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText/AppText';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/ButtonRow/ButtonRow';
import { ModalPanel, type ModalPanelProps } from '@/components/ModalPanel/ModalPanel';

export interface ConfirmPanelProps extends Omit<ModalPanelProps, 'footer'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Why the action failed. It is shown above the buttons. */
  error?: string;
}

/** A panel that ends in Cancel and one action: a confirmation, or a short form passed as children. */
export function ConfirmPanel({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  loading,
  disabled,
  error,
  children,
  ...panelProps
}: ConfirmPanelProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      {!!error && <Banner tone="danger" title={error} />}
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={panelProps.onClose} />
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          loading={loading}
          disabled={disabled}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
  return (
    <ModalPanel {...panelProps} footer={footer}>
      {!!message && <AppText color="secondaryText">{message}</AppText>}
      {children}
    </ModalPanel>
  );
}
