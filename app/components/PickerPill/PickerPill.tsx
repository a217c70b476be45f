import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Icon } from '@/components/Icon/Icon';
import { SelectionPanel, type SelectionPanelProps } from '@/components/SelectionPanel/SelectionPanel';
import { Touchable } from '@/components/Touchable/Touchable';
import type { IconName } from '@/config/icons';
import { radius, sizes, spacing } from '@/config/layout';
import { useControlBackground } from '@/hooks/useControlBackground';
import { useLayout } from '@/hooks/useLayout';

interface PickerPillProps<Value extends string> extends Omit<SelectionPanelProps<Value>, 'visible' | 'onClose'> {
  /** Used when the selected option has no icon. */
  icon?: IconName;
}

/** A header pill that shows the selected option and opens the list of all options. */
export function PickerPill<Value extends string>({
  icon = 'store',
  ...panelProps
}: PickerPillProps<Value>): ReactElement {
  const backgroundColor = useControlBackground();
  const { isCompact } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = panelProps;
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <Touchable
        aria-label={selectedOption ? `${title}: ${selectedOption.label}` : title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, { backgroundColor, maxWidth: isCompact ? 168 : 280 }]}
      >
        <Icon name={selectedOption?.icon ?? icon} size={16} color="primary" />
        <AppText variant="captionMedium" numberOfLines={1} style={styles.label}>
          {selectedOption?.label ?? title}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <SelectionPanel {...panelProps} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
