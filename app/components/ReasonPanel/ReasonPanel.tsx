import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmPanel, type ConfirmPanelProps } from '@/components/ConfirmPanel/ConfirmPanel';
import { FilterPillGroup } from '@/components/FilterPillGroup/FilterPillGroup';
import { TextField } from '@/components/TextField/TextField';

interface ReasonPanelProps extends Omit<ConfirmPanelProps, 'onConfirm'> {
  commonReasons: readonly string[];
  /** Receives the trimmed reason. */
  onConfirm: (reason: string) => void;
}

const MIN_REASON_LENGTH = 3;
const MAX_REASON_LENGTH = 200;

export function ReasonPanel(props: ReasonPanelProps): ReactElement | null {
  // Unmounting while hidden starts each opening with an empty reason.
  return props.visible ? <VisibleReasonPanel {...props} /> : null;
}

function VisibleReasonPanel({ commonReasons, onConfirm, children, ...panelProps }: ReasonPanelProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const reason = text.trim();
  const isValid = reason.length >= MIN_REASON_LENGTH;

  const submitReason = (): void => {
    setHasSubmitted(true);
    if (isValid && !panelProps.loading && !panelProps.disabled) {
      onConfirm(reason);
    }
  };

  return (
    <ConfirmPanel
      {...panelProps}
      hasUnsavedInput={panelProps.hasUnsavedInput || (reason !== '' && !commonReasons.includes(reason))}
      onConfirm={submitReason}
    >
      {children}
      <FilterPillGroup
        label={t('common.reason.commonReasons')}
        options={commonReasons.map((commonReason) => ({ value: commonReason, label: commonReason }))}
        value={reason}
        onChange={setText}
      />
      <TextField
        label={t('common.reason.label')}
        placeholder={t('common.reason.placeholder')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_REASON_LENGTH}
        error={hasSubmitted && !isValid ? t('common.reason.tooShort', { count: MIN_REASON_LENGTH }) : undefined}
        enterKeyHint="done"
        onSubmitEditing={submitReason}
      />
    </ConfirmPanel>
  );
}
