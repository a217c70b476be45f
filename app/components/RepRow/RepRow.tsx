import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Avatar } from '@/components/Avatar/Avatar';
import { ListRow, type ListRowProps } from '@/components/ListRow/ListRow';

interface RepRowProps extends Omit<ListRowProps, 'title' | 'icon' | 'leading'> {
  name: string;
  queuePosition?: number | null;
}

export function RepRow({ name, queuePosition, tone, ...rowProps }: RepRowProps): ReactElement {
  const leading = (
    <>
      {queuePosition != null && (
        <AppText variant="bodyBold" color="secondaryText" align="center" style={styles.position}>
          {queuePosition}
        </AppText>
      )}
      <Avatar name={name} tone={tone} />
    </>
  );
  return <ListRow title={name} leading={leading} {...rowProps} />;
}

const styles = StyleSheet.create({ position: { minWidth: 18, marginHorizontal: -3 } });
