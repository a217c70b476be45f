import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { RosterImport, RosterPreviewRead, RosterRowStatus } from '@/api/generated';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/ButtonRow/ButtonRow';
import { FilterPillGroup } from '@/components/FilterPillGroup/FilterPillGroup';
import { MenuGroup } from '@/components/MenuGroup/MenuGroup';
import { MetricTile } from '@/components/MetricTile/MetricTile';
import { MetricTileRow } from '@/components/MetricTileRow/MetricTileRow';
import { Screen } from '@/components/Screen/Screen';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { TimezoneField } from '@/components/TimezoneField/TimezoneField';
import { spacing } from '@/config/layout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatCount } from '@/utils/formatNumber';
import { getDeviceTimezone } from '@/utils/timezones';

import { PreviewRow, ROW_APPEARANCE } from './PreviewRow';
import { StoreChanges } from './StoreChanges';

const STATUSES = ['error', 'new', 'existing'] as const;

interface PreviewStepProps {
  header: ReactNode;
  preview: RosterPreviewRead;
  errorMessage: string | null;
  isBusy: boolean;
  onChooseFile: () => void;
  onConfirm: (options: Omit<RosterImport, 'file'>) => void;
}

export function PreviewStep({
  header,
  preview,
  errorMessage,
  isBusy,
  onChooseFile,
  onConfirm,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [timezone, setTimezone] = useState(getDeviceTimezone);
  const [shouldReissue, setShouldReissue] = useState(false);
  const [chosenStatus, setChosenStatus] = useState<RosterRowStatus | null>(null);

  const listRows = (status: RosterRowStatus | undefined) => preview.rows.filter((row) => row.status === status);
  const presentStatuses = STATUSES.filter((status) => listRows(status).length > 0);
  const shownStatus = presentStatuses.find((status) => status === chosenStatus) ?? presentStatuses[0];
  const newCount = listRows('new').length;
  const errorCount = listRows('error').length;
  const canConfirm = errorCount === 0 && (newCount > 0 || shouldReissue);

  const listHeader = (
    <View style={styles.header}>
      {header}
      <MetricTileRow>
        {(['new', 'existing', 'error'] as const).map((status) => (
          <MetricTile
            key={status}
            {...ROW_APPEARANCE[status]}
            label={t(`roster.status.${status}`)}
            value={formatCount(listRows(status).length)}
          />
        ))}
      </MetricTileRow>
      {errorCount > 0 && (
        <Banner
          tone="danger"
          title={t('roster.errorsTitle', { count: errorCount })}
          message={t('roster.errorsMessage')}
        />
      )}
      {errorCount === 0 && <StoreChanges preview={preview} />}
      {errorCount === 0 && preview.stores.some(({ is_new }) => is_new) && (
        <TimezoneField
          label={t('roster.timezone')}
          hint={t('roster.timezoneHint')}
          value={timezone}
          onChange={setTimezone}
        />
      )}
      {errorCount === 0 && preview.reissuable_count > 0 && (
        <MenuGroup>
          <SwitchRow
            label={t('roster.reissue')}
            hint={t('roster.reissueHint', { count: preview.reissuable_count })}
            value={shouldReissue}
            onValueChange={setShouldReissue}
          />
        </MenuGroup>
      )}
      {presentStatuses.length > 1 && (
        <FilterPillGroup
          label={t('roster.rows')}
          options={presentStatuses.map((value) => ({ value, label: t(`roster.status.${value}`) }))}
          value={shownStatus ?? null}
          onChange={setChosenStatus}
        />
      )}
      {shownStatus === 'existing' && <Banner tone="info" title={t('roster.existingUnchanged')} />}
    </View>
  );

  const footer = (
    <>
      {!!errorMessage && <Banner tone="danger" title={errorMessage} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('roster.changeFile')}
          disabled={isOffline || isBusy}
          onPress={onChooseFile}
        />
        <Button
          label={
            newCount === 0 && shouldReissue ? t('roster.confirmReissue') : t('roster.confirm', { count: newCount })
          }
          loading={isBusy}
          disabled={isOffline || !canConfirm}
          onPress={() => onConfirm({ timezone, reissue_passwords: shouldReissue })}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen width="form" scrollable={false} footer={footer}>
      <FlatList
        data={listRows(shownStatus)}
        keyExtractor={(row) => String(row.row_number)}
        renderItem={({ item }) => <PreviewRow row={item} />}
        ListHeaderComponent={listHeader}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  list: { gap: spacing.sm, paddingBottom: spacing.md },
});
