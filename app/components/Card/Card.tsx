import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';
import { SurfaceContext } from '@/hooks/useControlBackground';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <SurfaceContext value>
      <View style={[styles.card, style]} {...viewProps} />
    </SurfaceContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.card, backgroundColor: colors.surface },
}));
