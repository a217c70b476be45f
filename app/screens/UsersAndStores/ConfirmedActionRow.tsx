import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { ConfirmPanel } from '@/components/ConfirmPanel/ConfirmPanel';
import { MenuRow } from '@/components/MenuRow/MenuRow';
import type { IconName } from '@/config/icons';
import { useIsOffline } from '@/hooks/useIsOffline';

interface ConfirmedActionRowProps {
  icon: IconName;
  texts: { label: string; title: string; message: string; confirm: string };
  destructive?: boolean;
  /** Disables the row, because the action leaves the enclosing form. */
  hasUnsavedInput: boolean;
  /** A rejection is shown in the confirmation. */
  runAction: () => Promise<void>;
}

export function ConfirmedActionRow({
  icon,
  texts,
  destructive,
  hasUnsavedInput,
  runAction,
}: ConfirmedActionRowProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [confirmation, setConfirmation] = useState<{ isRunning?: boolean; error?: string } | null>(null);

  async function confirmAction(): Promise<void> {
    setConfirmation({ isRunning: true });
    try {
      await runAction();
      setConfirmation(null);
    } catch (error) {
      setConfirmation({ error: getErrorMessage(error) });
    }
  }

  return (
    <>
      <MenuRow
        icon={icon}
        label={texts.label}
        hint={hasUnsavedInput ? t('manage.saveFirst') : undefined}
        accessory={null}
        destructive={destructive}
        disabled={hasUnsavedInput || isOffline}
        onPress={() => setConfirmation({})}
      />
      <ConfirmPanel
        visible={confirmation !== null}
        title={texts.title}
        message={texts.message}
        confirmLabel={texts.confirm}
        destructive={destructive}
        loading={confirmation?.isRunning}
        error={confirmation?.error}
        onConfirm={confirmAction}
        onClose={() => setConfirmation(null)}
      />
    </>
  );
}
