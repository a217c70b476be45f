import type { StyleProp, TextStyle, ViewStyle } from 'react-native';

import { radius, sizes, spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';
import { inputTypography } from '@/config/typography';
import { useControlBackground } from '@/hooks/useControlBackground';

interface InputState {
  isFocused?: boolean;
  isInvalid?: boolean;
  isDisabled?: boolean;
}

/** Returns the styles that all inputs share: the filled box and the text inside it. */
export function useInputStyles({ isFocused, isInvalid, isDisabled }: InputState): {
  box: StyleProp<ViewStyle>;
  text: TextStyle;
} {
  const styles = useStyles();
  const backgroundColor = useControlBackground();
  return {
    box: [
      styles.box,
      { backgroundColor },
      isFocused && styles.focused,
      isInvalid && styles.invalid,
      isDisabled && styles.disabled,
    ],
    text: styles.text,
  };
}

const useStyles = createStyles(({ colors, tones }) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  invalid: { borderColor: tones.danger.foreground },
  focused: { borderColor: colors.text },
  disabled: { opacity: 0.6 },
  text: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    padding: spacing.md,
    color: colors.text,
    // The box's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
