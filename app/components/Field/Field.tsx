import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Icon } from '@/components/Icon/Icon';
import { spacing } from '@/config/layout';

export interface FieldProps {
  label: string;
  /** Shown at the right of the label, such as "Required" or "Saved". */
  labelAccessory?: ReactNode;
  /** Shows the label as a question, in the title font. */
  prominent?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a form control, and the hint or error below it. */
export function Field({
  label,
  labelAccessory,
  prominent,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <View style={[styles.labelRow, prominent && styles.prominentLabelRow]}>
        <AppText
          variant={prominent ? 'subheading' : 'caption'}
          color={prominent ? 'text' : 'secondaryText'}
          style={styles.text}
        >
          {label}
        </AppText>
        {typeof labelAccessory === 'string' ? (
          <AppText variant="caption" color="secondaryText">
            {labelAccessory}
          </AppText>
        ) : (
          labelAccessory
        )}
      </View>
      {children}
      {error ? (
        <View style={styles.errorRow}>
          <Icon name="alert-circle" size={16} color="danger" />
          <AppText role="alert" aria-live="polite" variant="caption" color="danger" style={styles.text}>
            {error}
          </AppText>
        </View>
      ) : (
        !!hint && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 2 },
  prominentLabelRow: { paddingVertical: spacing.xs },
  errorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
