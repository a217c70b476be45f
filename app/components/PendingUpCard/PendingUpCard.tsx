import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useAcceptUpMutation, type UpRead } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { FadeIn } from '@/components/FadeIn/FadeIn';
import { HighlightCard } from '@/components/HighlightCard/HighlightCard';
import { Icon } from '@/components/Icon/Icon';
import { showToast } from '@/components/Toast/showToast';
import { VISIT_TYPE_APPEARANCE } from '@/config/appearance';
import { spacing } from '@/config/layout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { joinDetails } from '@/utils/joinDetails';

import { CountdownRing } from './CountdownRing';

/** A longer note would push Accept off a small screen. In-Visit shows all of it. */
const NOTE_LINE_COUNT = 3;

export function PendingUpCard({ up }: { up: UpRead }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [acceptUp, { isLoading }] = useAcceptUpMutation();
  const { icon, labelKey } = VISIT_TYPE_APPEARANCE[up.visit_type];

  // The rep's overlay opens In-Visit once the board shows the up as accepted.
  async function handleAccept(): Promise<void> {
    const { error } = await acceptUp({ upId: up.id, body: null });
    if (error) {
      // A toast, because a refusal also removes this card.
      showToast({ tone: 'danger', title: getErrorMessage(error) });
    }
  }

  return (
    <FadeIn>
      <HighlightCard style={styles.card}>
        <AppText role="heading" aria-level={2} variant="title" color="onFill" align="center">
          {t('rep.up.title')}
        </AppText>
        {!!up.assigned_at && !!up.accept_deadline_at && (
          <CountdownRing start={up.assigned_at} deadline={up.accept_deadline_at} />
        )}
        <View style={styles.details}>
          <View style={styles.visitType}>
            <Icon name={icon} size={22} color="onFill" />
            <AppText variant="subheading" color="onFill" numberOfLines={2} style={styles.label}>
              {joinDetails(t(labelKey), up.customer_label)}
            </AppText>
          </View>
          {!!up.note && (
            <AppText color="onFill" align="center" numberOfLines={NOTE_LINE_COUNT}>
              {up.note}
            </AppText>
          )}
        </View>
        <Button
          variant="onPrimary"
          label={t('rep.up.accept')}
          loading={isLoading}
          disabled={isOffline}
          onPress={handleAccept}
        />
      </HighlightCard>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl },
  details: { gap: spacing.sm },
  visitType: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
