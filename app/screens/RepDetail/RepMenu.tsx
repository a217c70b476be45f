import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardRepRead } from '@/api/generated';
import { MenuGroup } from '@/components/MenuGroup/MenuGroup';
import { MenuRow } from '@/components/MenuRow/MenuRow';
import { RemoveRepPanel } from '@/components/RemoveRepPanel/RemoveRepPanel';
import { useCanOperateFloor } from '@/hooks/useCanOperateFloor';
import { useIsOffline } from '@/hooks/useIsOffline';

interface RepMenuProps {
  storeId: string;
  repId: string;
  rep: BoardRepRead | undefined;
  isSelf: boolean;
}

export function RepMenu({ storeId, repId, rep, isSelf }: RepMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const canOperate = useCanOperateFloor();
  const [isRemoving, setIsRemoving] = useState(false);
  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="history"
          label={t(isSelf ? 'floor.repDetail.ownActivity' : 'activity.title')}
          hint={t(isSelf ? 'floor.repDetail.ownActivityHint' : 'floor.repDetail.activityHint')}
          // A filter by rep would hide other reps' events that moved the viewer.
          onPress={() => navigation.navigate('Activity', isSelf ? undefined : { repId })}
        />
        {canOperate && rep && rep.state !== 'off' && (
          <MenuRow
            icon="account-remove"
            label={t('floor.remove.action')}
            hint={t('floor.remove.hint')}
            accessory={null}
            destructive
            disabled={isOffline}
            onPress={() => setIsRemoving(true)}
          />
        )}
      </MenuGroup>
      {isRemoving && rep && <RemoveRepPanel storeId={storeId} rep={rep} onClose={() => setIsRemoving(false)} />}
    </>
  );
}
