import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/ButtonRow/ButtonRow';

interface DiscardPromptProps {
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardPrompt({ onKeep, onDiscard }: DiscardPromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="warning" title={t('common.discard.title')} />
      <ButtonRow>
        <Button variant="secondary" label={t('common.discard.keep')} onPress={onKeep} />
        <Button variant="danger" label={t('common.discard.confirm')} onPress={onDiscard} />
      </ButtonRow>
    </>
  );
}
