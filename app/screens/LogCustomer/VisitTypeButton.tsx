import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VisitType } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Icon } from '@/components/Icon/Icon';
import { Touchable } from '@/components/Touchable/Touchable';
import { VISIT_TYPE_APPEARANCE } from '@/config/appearance';
import { radius, spacing } from '@/config/layout';
import { createStyles, useTheme } from '@/config/theme';

interface VisitTypeButtonProps {
  visitType: VisitType;
  hint: string;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function VisitTypeButton({ visitType, hint, selected, disabled, onPress }: VisitTypeButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { icon, tone, labelKey } = VISIT_TYPE_APPEARANCE[visitType];
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, selected && styles.selected]}
    >
      <View style={[styles.iconBox, { backgroundColor: selected ? colors.primaryFill : tones[tone].tint }]}>
        <Icon name={icon} size={30} color={selected ? 'onFill' : tone} />
      </View>
      <View style={styles.text}>
        <AppText variant="heading">{t(labelKey)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      </View>
      {selected && <Icon name="check-circle" size={24} color="primary" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.highlight,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  selected: { borderColor: tones.primary.foreground, backgroundColor: tones.primary.tint },
  iconBox: { width: 52, height: 52, borderRadius: radius.card, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
}));
