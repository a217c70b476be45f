import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Logo } from '@/components/Logo/Logo';
import { Screen } from '@/components/Screen/Screen';
import { spacing } from '@/config/layout';

interface BrandedScreenProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the screens that are shown outside the navigator. */
export function BrandedScreen({ title, message, children }: BrandedScreenProps): ReactElement {
  return (
    <Screen width="form" centered>
      <View role="main" style={styles.column}>
        <View style={styles.header}>
          <Logo />
          <AppText role="heading" variant="title" align="center" style={styles.title}>
            {title}
          </AppText>
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', paddingHorizontal: spacing.sm, gap: spacing.md },
  header: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.lg },
  title: { marginTop: spacing.lg },
});
