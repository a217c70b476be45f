import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/config/layout';

export interface Layout {
  /** One column, bottom tabs and bottom panels. */
  isCompact: boolean;
  /** Three columns and the sidebar. */
  isWide: boolean;
  columnCount: 1 | 2 | 3;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.wide) {
    return { isCompact: false, isWide: true, columnCount: 3 };
  }
  if (width >= breakpoints.medium) {
    return { isCompact: false, isWide: false, columnCount: 2 };
  }
  return { isCompact: true, isWide: false, columnCount: 1 };
}
