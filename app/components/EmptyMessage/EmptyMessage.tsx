import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Avatar } from '@/components/Avatar/Avatar';
import { Button } from '@/components/Button/Button';
import type { Tone } from '@/config/colors';
import type { IconName } from '@/config/icons';
import { spacing } from '@/config/layout';

interface EmptyMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName; loading?: boolean };
}

export function EmptyMessage({ icon, title, message, tone, action }: EmptyMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <Avatar icon={icon} tone={tone} size={72} />
      <AppText variant="heading" align="center" style={styles.spaced}>
        {title}
      </AppText>
      {!!message && (
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      )}
      {action && <Button size="pill" style={styles.spaced} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  spaced: { marginTop: spacing.md },
});
