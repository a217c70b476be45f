import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmPanel } from '@/components/ConfirmPanel/ConfirmPanel';
import { warnBeforeUnload } from '@/device/unloadWarning';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  /** Replaces the question about unsaved changes. */
  texts?: { title: string; message: string; confirmLabel: string; cancelLabel: string };
}

/** Asks before a back button, a back swipe or a page reload removes the enclosing screen. */
export function DiscardGuard({ hasUnsavedInput, texts }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  useEffect(() => (hasUnsavedInput ? warnBeforeUnload?.() : undefined), [hasUnsavedInput]);

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmPanel
      visible={blockedAction !== null}
      title={t('common.discard.title')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      {...texts}
      destructive
      onConfirm={leaveScreen}
      onClose={() => setBlockedAction(null)}
    />
  );
}
