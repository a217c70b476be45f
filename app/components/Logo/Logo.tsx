import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/config/theme';

export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={16} fill={colors.primaryFill} />
      <Path
        d="M55.9 38A20 20 0 1 1 50.14 21.86"
        fill="none"
        stroke={colors.onFill}
        strokeWidth={6.4}
        strokeLinecap="round"
      />
      <Path d="M57 15v14H43z" fill={colors.onFill} stroke={colors.onFill} strokeWidth={1.6} strokeLinejoin="round" />
      <Circle cx={36} cy={36} r={6.6} fill={colors.onFill} />
    </Svg>
  );
}
