import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/Icon/Icon';
import { sizes } from '@/config/layout';

import type { MoveActions } from './types';
import { useMoveProps } from './useMoveProps';

export function DragHandle({ name, ...actions }: MoveActions & { name: string }): ReactElement {
  const { t } = useTranslation();
  const moveProps = useMoveProps(actions);
  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={t('common.sort.reorder', { name })}
        style={styles.handle}
        {...moveProps}
      >
        <Icon name="drag-horizontal-variant" size={22} color="secondaryText" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: { width: sizes.touchTarget, height: 56, alignItems: 'center', justifyContent: 'center', cursor: 'pointer' },
});
