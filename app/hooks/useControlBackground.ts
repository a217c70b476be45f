import { createContext, useContext } from 'react';

import { useTheme } from '@/config/theme';

/** True inside a `Card`. */
export const SurfaceContext = createContext(false);

/** Returns the fill of a field, pill or secondary button: the color that stands out from its container. */
export function useControlBackground(): string {
  const { colors } = useTheme();
  return useContext(SurfaceContext) ? colors.background : colors.surface;
}
