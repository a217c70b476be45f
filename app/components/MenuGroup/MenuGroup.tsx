import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card/Card';
import { createStyles } from '@/config/theme';

/** A card of `MenuRow`s or `SwitchRow`s with dividers between them. */
export function MenuGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
}));
