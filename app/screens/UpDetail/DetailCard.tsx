import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { SectionHeader } from '@/components/SectionHeader/SectionHeader';
import { spacing } from '@/config/layout';

interface DetailCardProps {
  title: string;
  /** A row without a value is left out. */
  rows: { label: string; value: string | null | undefined }[];
}

export function DetailCard({ title, rows }: DetailCardProps): ReactElement {
  return (
    <Card>
      <SectionHeader title={title} />
      {rows.map(
        ({ label, value }, index) =>
          !!value && (
            <View key={index} accessible style={styles.row}>
              <AppText color="secondaryText" style={styles.text}>
                {label}
              </AppText>
              <AppText variant="bodyMedium" selectable style={styles.text}>
                {value}
              </AppText>
            </View>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  text: { flexShrink: 1 },
});
