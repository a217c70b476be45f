import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText/AppText';
import { useTheme } from '@/config/theme';
import { useRemainingSeconds } from '@/hooks/useClockValue';

const SIZE = 144;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** Larger text would not fit inside the ring. */
const MAX_FONT_SCALE = 1.3;

export function CountdownRing({ start, deadline }: { start: string; deadline: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const totalSeconds = Math.round((Date.parse(deadline) - Date.parse(start)) / 1000);
  const remainingSeconds = Math.min(useRemainingSeconds(deadline), totalSeconds);
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <View accessible role="timer" aria-label={t('rep.up.timeLeft', { count: remainingSeconds })} style={styles.ring}>
      <View style={styles.track}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.onFillTrack} />
          <Circle
            {...circle}
            stroke={colors.onFill}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * (1 - remainingSeconds / totalSeconds)}
          />
        </Svg>
      </View>
      <AppText variant="largeFigure" color="onFill" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {remainingSeconds}
      </AppText>
      <AppText variant="caption" color="onFill" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('rep.up.seconds', { count: remainingSeconds })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  track: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
