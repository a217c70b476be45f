import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { spacing } from '@/config/layout';

interface SectionHeaderProps {
  title: string;
  detail?: string | number;
  action?: { label: string; onPress: () => void };
  accessory?: ReactNode;
}

export function SectionHeader({ title, detail, action, accessory }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" aria-level={2} variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      )}
      {accessory}
      {action && <Button variant="text" label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The touch target overflows the header, so that headers with and without an action line up.
  action: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
