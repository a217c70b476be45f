import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VisitType } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { spacing } from '@/config/layout';
import { useTheme } from '@/config/theme';

/** A visit type's chart color beside its name. */
export function VisitTypeKey({ visitType }: { visitType: VisitType }): ReactElement {
  const { t } = useTranslation();
  const { chartColors } = useTheme();
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, { backgroundColor: chartColors[visitType] }]} />
      <AppText variant="caption" color="secondaryText">
        {t(`common.visitType.${visitType}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 8, height: 8, borderRadius: 2 },
});
