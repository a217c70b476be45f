import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { getForegroundColor, type ForegroundColor } from '@/config/colors';
import { useTheme } from '@/config/theme';
import { typography, type TextVariant } from '@/config/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
}

const LARGE_FONT_SIZE = 28;

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps): ReactElement {
  const theme = useTheme();
  // At 200%, one word of a large variant would be wider than a phone.
  const maxFontSizeMultiplier = typography[variant].fontSize >= LARGE_FONT_SIZE ? 1.3 : 2;
  const liveRegion = textProps['aria-live'];

  return (
    <Text
      // React Native's Text ignores `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles[variant], { color: getForegroundColor(theme, color) }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);
