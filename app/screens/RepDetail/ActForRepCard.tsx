import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useAcceptUpMutation,
  useCheckInMutation,
  useCheckOutMutation,
  useFinishUpMutation,
  useTakeBreakMutation,
  type BoardRepRead,
  type RepState,
} from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Badge } from '@/components/Badge/Badge';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Countdown } from '@/components/Countdown/Countdown';
import { SmallButtonRow } from '@/components/SmallButtonRow/SmallButtonRow';
import { SectionHeader } from '@/components/SectionHeader/SectionHeader';
import type { IconName } from '@/config/icons';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useWriteAction } from '@/hooks/useWriteAction';

type ActionName = 'checkIn' | 'endBreak' | 'takeBreak' | 'checkOut' | 'accept' | 'finish' | 'logOutcome';

const ACTIONS_BY_STATE: Record<RepState, ActionName[]> = {
  off: ['checkIn'],
  break: ['endBreak', 'checkOut'],
  available: ['takeBreak', 'checkOut'],
  pending_accept: ['accept'],
  with_customer: ['finish'],
  awaiting_outcome: ['logOutcome', 'takeBreak', 'checkOut'],
};

const ACTION_ICONS: Record<ActionName, IconName> = {
  checkIn: 'login',
  endBreak: 'login',
  takeBreak: 'coffee-outline',
  checkOut: 'logout',
  accept: 'check',
  finish: 'flag-checkered',
  logOutcome: 'clipboard-check-outline',
};

export function ActForRepCard({ storeId, rep }: { storeId: string; rep: BoardRepRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { runAction, runningName, errorMessage } = useWriteAction<ActionName>();
  const [checkIn] = useCheckInMutation();
  const [takeBreak] = useTakeBreakMutation();
  const [checkOut] = useCheckOutMutation();
  const [acceptUp] = useAcceptUpMutation();
  const [finishUp] = useFinishUpMutation();
  const name = rep.display_name;

  const startAction = (action: ActionName): void => {
    const upId = rep.current_up_id ?? '';
    if (action === 'logOutcome') {
      navigation.navigate('OutcomeForm', { upId });
      return;
    }
    const queueRequest = { store_id: storeId, rep_id: rep.user_id };
    // `rep_id` makes the server refuse the step if the up has moved to another rep.
    const visitStep = { upId, body: { rep_id: rep.user_id } };
    const sendRequest = {
      checkIn: () => checkIn({ queueRequest }),
      endBreak: () => checkIn({ queueRequest }),
      takeBreak: () => takeBreak({ queueRequest }),
      checkOut: () => checkOut({ queueRequest }),
      accept: () => acceptUp(visitStep),
      finish: () => finishUp(visitStep),
    }[action];
    void runAction(action, sendRequest(), t(`floor.repDetail.done.${action}`, { name }));
  };

  return (
    <Card>
      <SectionHeader
        title={t('floor.repDetail.actFor', { name })}
        accessory={
          rep.accept_deadline_at && (
            <Badge filled icon="bell-ring" label={<Countdown deadline={rep.accept_deadline_at} />} />
          )
        }
      />
      {!!errorMessage && <Banner tone="danger" title={errorMessage} />}
      <SmallButtonRow>
        {ACTIONS_BY_STATE[rep.state].map((action) => (
          <Button
            key={action}
            size="small"
            variant={action === 'takeBreak' || action === 'checkOut' ? 'secondary' : 'primary'}
            icon={ACTION_ICONS[action]}
            label={t(`floor.repDetail.${action}`)}
            loading={runningName === action}
            disabled={isOffline || (runningName !== null && runningName !== action)}
            onPress={() => startAction(action)}
          />
        ))}
      </SmallButtonRow>
      <AppText variant="caption" color="secondaryText">
        {t('floor.repDetail.actForHint')}
      </AppText>
    </Card>
  );
}
