import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/AppText/AppText';

import { useDisplayScale } from './useDisplayScale';

const LINE_HEIGHT_RATIO = 1.2;

/** `size` is the font size on a 1920 by 1080 screen. It follows the window, not the system's text size. */
export function DisplayText({ size, style, ...textProps }: AppTextProps & { size: number }): ReactElement {
  const fontSize = size * useDisplayScale().scale;
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }, style]}
      {...textProps}
    />
  );
}
