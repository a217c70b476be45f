import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import type { Tone } from '@/config/colors';
import { radius, spacing } from '@/config/layout';
import { createStyles, useTheme } from '@/config/theme';

interface RatioBarProps {
  label: string;
  /** The filled share of the bar, from 0 to 1. */
  ratio: number;
  value: string;
  /** The counts behind the value, such as "9 of 26". */
  detail?: string;
  tone?: Tone;
}

/** With less room than this, the figures wrap under the label. */
const MIN_LABEL_WIDTH = 88;

export function RatioBar({ label, ratio, value, detail, tone = 'primary' }: RatioBarProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const percentage = Math.min(ratio || 0, 1) * 100;
  return (
    <View accessible style={styles.container}>
      <View style={styles.textRow}>
        <AppText style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>{label}</AppText>
        <View style={styles.figures}>
          {!!detail && (
            <AppText variant="caption" color="secondaryText" style={styles.detail}>
              {detail}
            </AppText>
          )}
          <AppText variant="bodyBold">{value}</AppText>
        </View>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: tones[tone].foreground }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  figures: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.md },
  detail: { flexShrink: 1 },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.pill },
}));
