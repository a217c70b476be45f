import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BoardRepRead } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { IconButton } from '@/components/IconButton/IconButton';
import { ListRow } from '@/components/ListRow/ListRow';
import type { MoveActions } from '@/components/SortableList/types';
import { spacing } from '@/config/layout';

interface QueueEditRowProps extends MoveActions {
  rep: BoardRepRead;
  queuePosition: number;
  onRemove: (rep: BoardRepRead) => void;
}

export const QueueEditRow = memo(function QueueEditRow({
  rep,
  queuePosition,
  moveUp,
  moveDown,
  onRemove,
}: QueueEditRowProps): ReactElement {
  const { t } = useTranslation();
  const name = rep.display_name;
  return (
    <ListRow
      title={name}
      subtitle={t(`common.repState.${rep.state}`)}
      leading={
        <AppText variant="bodyBold" color="secondaryText">
          {queuePosition}
        </AppText>
      }
      control={
        <View style={styles.buttons}>
          <IconButton
            icon="arrow-up"
            label={t('floor.reorder.moveUp', { name })}
            disabled={!moveUp}
            onPress={() => moveUp?.()}
          />
          <IconButton
            icon="arrow-down"
            label={t('floor.reorder.moveDown', { name })}
            disabled={!moveDown}
            onPress={() => moveDown?.()}
          />
          <IconButton
            icon="account-remove"
            color="danger"
            label={t('floor.remove.title', { name })}
            onPress={() => onRemove(rep)}
          />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', paddingRight: spacing.xs } });
