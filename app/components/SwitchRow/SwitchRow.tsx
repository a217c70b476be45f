import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Touchable } from '@/components/Touchable/Touchable';
import { spacing } from '@/config/layout';
import { useTheme } from '@/config/theme';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row of a `MenuGroup` with a switch. Pressing its text toggles the switch too. */
export function SwitchRow({ label, hint, value, onValueChange, disabled }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={styles.text}
      >
        <AppText variant="bodyMedium">{label}</AppText>
        {!!hint && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </Touchable>
      <View>
        <Switch
          // React Native's Switch ignores `aria-label`.
          accessibilityLabel={label}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
          trackColor={{ false: colors.switchTrack, true: colors.primaryFill }}
          ios_backgroundColor={colors.switchTrack}
          thumbColor={colors.onFill}
          // react-native-web applies `thumbColor` to the off state only.
          {...Platform.select({ web: { activeThumbColor: colors.onFill, style: styles.webSwitch } })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  text: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  webSwitch: { height: 24 },
});
