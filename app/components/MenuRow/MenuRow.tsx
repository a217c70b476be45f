import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Icon } from '@/components/Icon/Icon';
import { Touchable } from '@/components/Touchable/Touchable';
import type { IconName } from '@/config/icons';
import { radius, spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';

interface MenuRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  onPress: () => void;
  /** Replaces the chevron. Pass null for a row that acts instead of navigating. */
  accessory?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
}

export function MenuRow({ icon, label, hint, onPress, accessory, destructive, disabled }: MenuRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={[styles.row, disabled && styles.disabled]}>
      <View style={styles.iconBox}>
        <Icon name={icon} color={destructive ? 'danger' : 'primary'} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={destructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {!!hint && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
      {accessory === undefined ? <Icon name="chevron-right" color="secondaryText" /> : accessory}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  disabled: { opacity: 0.45 },
  iconBox: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
}));
