import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card/Card';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { useCanOperateFloor } from '@/hooks/useCanOperateFloor';

/** Replaces the queue while no rep is checked in. `hasReps` is false for a store without rep accounts. */
export function EmptyFloor({ hasReps }: { hasReps: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOperate = useCanOperateFloor();
  const checkInMessage = t(canOperate ? 'floor.dashboard.noRepsOperatorMessage' : 'floor.dashboard.noRepsMessage');
  return (
    <Card>
      <EmptyMessage
        icon="account-off"
        tone="warning"
        title={t('floor.dashboard.noRepsTitle')}
        message={hasReps ? checkInMessage : t('floor.dashboard.noRepAccounts')}
        action={
          canOperate && !hasReps
            ? {
                label: t('floor.dashboard.addReps'),
                icon: 'plus',
                onPress: () => navigation.navigate('UsersAndStores'),
              }
            : undefined
        }
      />
    </Card>
  );
}
