import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Avatar } from '@/components/Avatar/Avatar';
import { Icon } from '@/components/Icon/Icon';
import { Touchable } from '@/components/Touchable/Touchable';
import type { Tone } from '@/config/colors';
import type { IconName } from '@/config/icons';
import { radius, spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';

export interface SelectionOption<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line. The search covers it too. */
  hint?: string;
  icon?: IconName;
  /** Shows the initials of `label`, for a person. */
  showInitials?: boolean;
  tone?: Tone;
  disabled?: boolean;
}

interface OptionRowProps {
  option: SelectionOption;
  role: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
}

const INDICATOR_ICONS = {
  radio: { selected: 'check-circle', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

export function OptionRow({ option, role, selected, onPress }: OptionRowProps): ReactElement {
  const styles = useStyles();
  const { label, hint, icon, showInitials, tone, disabled } = option;
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, selected && styles.selected, disabled && styles.disabled]}
    >
      {icon && <Avatar icon={icon} tone={tone} />}
      {showInitials && <Avatar name={label} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyMedium">{label}</AppText>
        {!!hint && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
      <Icon
        name={INDICATOR_ICONS[role][selected ? 'selected' : 'unselected']}
        size={22}
        color={selected ? 'primary' : 'secondaryText'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  selected: { borderColor: tones.primary.foreground, backgroundColor: tones.primary.tint },
  disabled: { opacity: 0.45 },
  text: { flex: 1 },
}));
