import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { getForegroundColor, type ForegroundColor } from '@/config/colors';
import type { IconName } from '@/config/icons';
import { useTheme } from '@/config/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Icons are hidden from screen readers: the text or the control beside them carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const theme = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={getForegroundColor(theme, color)} />;
}
