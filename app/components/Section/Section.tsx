import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader/SectionHeader';
import { spacing } from '@/config/layout';

/** A header and its rows. */
export function Section({
  children,
  ...headerProps
}: ComponentProps<typeof SectionHeader> & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, paddingTop: spacing.xs } });
