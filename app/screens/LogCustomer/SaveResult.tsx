import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetUpQuery, type BoardRead, type UpRead } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Avatar } from '@/components/Avatar/Avatar';
import { Countdown } from '@/components/Countdown/Countdown';
import { FadeIn } from '@/components/FadeIn/FadeIn';
import { Icon } from '@/components/Icon/Icon';
import { UpActions } from '@/components/UpActions/UpActions';
import { VISIT_TYPE_APPEARANCE } from '@/config/appearance';
import { radius, spacing } from '@/config/layout';
import { useTheme } from '@/config/theme';
import { useBoard } from '@/hooks/useBoard';
import { useRefetchOnBoardChange } from '@/hooks/useRefetchOnBoardChange';
import { describeUp, describeWaitCause, describeWaitingUp, findRep, getUpStatus } from '@/utils/describeUp';

function AssignedCard({ up, repName }: { up: UpRead; repName: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, labelKey } = VISIT_TYPE_APPEARANCE[up.visit_type];
  return (
    <View style={[styles.card, { backgroundColor: colors.primaryFill }]}>
      <Icon name={up.state === 'pending' ? icon : 'check-circle'} size={48} color="onFill" />
      <View accessible role="status" aria-live="polite">
        <AppText color="onFill" align="center">
          {t('floor.log.assignedTo', { visitType: t(labelKey) })}
        </AppText>
        <AppText variant="pageTitle" color="onFill" align="center">
          {repName}
        </AppText>
      </View>
      <AppText variant="bodyBold" color="onFill" align="center">
        {up.accept_deadline_at ? (
          <Countdown
            deadline={up.accept_deadline_at}
            format={(seconds) => t('floor.log.acceptCountdown', { seconds })}
          />
        ) : (
          t('floor.log.accepted')
        )}
      </AppText>
    </View>
  );
}

function UnassignedCard({ up, board }: { up: UpRead; board: BoardRead | undefined }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isWaiting = up.state === 'unassigned';
  const { label, tone } = getUpStatus(up);
  return (
    <View accessible role="status" aria-live="polite" style={[styles.card, { backgroundColor: tones[tone].tint }]}>
      <Avatar icon={isWaiting ? 'account-clock' : VISIT_TYPE_APPEARANCE[up.visit_type].icon} tone={tone} size={88} />
      <AppText variant="heading" color={tone} align="center">
        {isWaiting ? t('floor.log.waiting') : label}
      </AppText>
      <AppText color={tone} align="center">
        {isWaiting ? `${describeWaitingUp(up, board)}\n${describeWaitCause(up, board)}` : describeUp(up)}
      </AppText>
    </View>
  );
}

/** Follows the saved up, so that a skip or an accept shows while the manager is still with the customer. */
export function SaveResult({ savedUp }: { savedUp: UpRead }): ReactElement {
  const { board } = useBoard(savedUp.store_id);
  const query = useGetUpQuery({ upId: savedUp.id });
  useRefetchOnBoardChange(query, board?.version);
  const up = query.currentData ?? savedUp;
  const repName = findRep(board, up.assigned_rep_id)?.display_name ?? query.currentData?.assigned_rep_name;
  return (
    <FadeIn style={styles.result}>
      {repName && up.state !== 'cancelled' ? (
        <AssignedCard up={up} repName={repName} />
      ) : (
        <UnassignedCard up={up} board={board} />
      )}
      <UpActions up={up} board={board} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.md },
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 280,
    padding: spacing.xl,
    borderRadius: radius.highlight,
  },
});
