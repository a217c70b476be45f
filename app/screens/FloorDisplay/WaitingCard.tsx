import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/config/theme';

import { DisplayText } from './DisplayText';
import { useDisplayScale } from './useDisplayScale';

export function WaitingCard({ waitingCount }: { waitingCount: number }): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { scale } = useDisplayScale();
  const color = waitingCount > 0 ? 'warning' : 'secondaryText';
  const cardStyle = {
    backgroundColor: waitingCount > 0 ? tones.warning.tint : colors.surface,
    borderRadius: 32 * scale,
    paddingHorizontal: 48 * scale,
    paddingVertical: 24 * scale,
    gap: 28 * scale,
  };
  return (
    <View accessible style={[styles.card, cardStyle]}>
      <DisplayText size={112} variant="figure" color={color}>
        {waitingCount}
      </DisplayText>
      <DisplayText size={48} variant="title" color={color} style={styles.label}>
        {t('display.waiting', { count: waitingCount })}
      </DisplayText>
    </View>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' }, label: { flex: 1 } });
