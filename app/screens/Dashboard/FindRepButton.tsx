import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardRepRead } from '@/api/generated';
import { IconButton } from '@/components/IconButton/IconButton';
import { buildRepOptionsByName } from '@/components/SelectionPanel/repOptions';
import { SelectionPanel } from '@/components/SelectionPanel/SelectionPanel';

const MAX_REP_COUNT_WITHOUT_SEARCH = 15;

export function FindRepButton({ reps }: { reps: BoardRepRead[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  if (reps.length <= MAX_REP_COUNT_WITHOUT_SEARCH) {
    return null;
  }
  return (
    <>
      <IconButton icon="magnify" filled label={t('floor.dashboard.findRep')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SelectionPanel
          visible
          title={t('floor.dashboard.findRep')}
          options={buildRepOptionsByName(reps)}
          value={null}
          onChange={(repId) => navigation.navigate('RepDetail', { repId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
