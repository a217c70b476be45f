import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { radius, spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';

export function EmptyGroup({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <AppText variant="caption" color="secondaryText">
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { padding: spacing.md, borderRadius: radius.card, borderWidth: 1, borderColor: colors.border },
}));
