import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BoardRead, StoreRead, UpDetailRead, UpRead, VisitType } from '@/api/generated';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { Screen } from '@/components/Screen/Screen';
import { SelectField } from '@/components/SelectField/SelectField';
import { buildRepOptionsByName } from '@/components/SelectionPanel/repOptions';
import { TextField } from '@/components/TextField/TextField';
import { VISIT_TYPES } from '@/config/appearance';
import { MAX_CUSTOMER_LABEL_LENGTH, MAX_NOTE_LENGTH } from '@/config/inputLimits';
import { spacing } from '@/config/layout';
import { unlockAudio } from '@/device/sound';
import { useIsOffline } from '@/hooks/useIsOffline';
import { findRep } from '@/utils/describeUp';

import { EarlierVisitField } from './EarlierVisitField';
import { useSaveCustomer } from './useSaveCustomer';
import { VisitTypeButton } from './VisitTypeButton';

interface CustomerFormProps {
  store: StoreRead;
  board: BoardRead | undefined;
  header: ReactNode;
  onSaved: (up: UpRead) => void;
  onStartOver: () => void;
}

export function CustomerForm({ store, board, header, onSaved, onStartOver }: CustomerFormProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { saveCustomer, retrySave, isSaving, error, unconfirmedRequest } = useSaveCustomer(onSaved);
  const [visitType, setVisitType] = useState<VisitType>('walk_in');
  const [customerLabel, setCustomerLabel] = useState('');
  const [note, setNote] = useState('');
  const [repId, setRepId] = useState<string>();
  const [earlierVisit, setEarlierVisit] = useState<UpDetailRead | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  // A change of store keeps the typed text, but not a rep or a visit of the previous store.
  const requestedRep = findRep(board, repId);
  const originalUp = earlierVisit?.store_id === store.id ? earlierVisit : null;
  const isRepMissing = visitType === 'appointment' && !requestedRep;
  const isLocked = isSaving || unconfirmedRequest !== null;

  const confirmedUp = board?.ups.find((up) => up.id === unconfirmedRequest?.id);
  useEffect(() => {
    if (confirmedUp) {
      onSaved(confirmedUp);
    }
  }, [confirmedUp, onSaved]);

  const submitForm = (): void => {
    setWasSubmitted(true);
    if (isRepMissing || isLocked || isOffline) {
      return;
    }
    // Lets a browser sound the manager alert if no rep accepts this customer.
    unlockAudio();
    void saveCustomer({
      store_id: store.id,
      visit_type: visitType,
      customer_label: customerLabel.trim() || undefined,
      note: note.trim() || undefined,
      original_up_id: visitType === 'be_back' ? originalUp?.id : undefined,
      requested_rep_id: visitType === 'appointment' ? requestedRep?.user_id : undefined,
    });
  };

  const getHint = (type: VisitType): string => {
    if (type !== 'walk_in' || !board || isOffline) {
      return t(`floor.log.hint.${type}`);
    }
    const name = findRep(board, board.next_rep_id)?.display_name;
    return name ? t('floor.log.nextRep', { name }) : t('floor.log.noFreeRep');
  };

  const footer = unconfirmedRequest ? (
    <>
      <Banner
        tone="danger"
        title={t('floor.log.unconfirmedTitle')}
        message={t('floor.log.unconfirmedMessage', { message: error?.message })}
      />
      <Button variant="text" label={t('floor.log.startOver')} disabled={isSaving} onPress={onStartOver} />
      <Button label={t('common.retry')} loading={isSaving} disabled={isOffline} onPress={retrySave} />
    </>
  ) : (
    <>
      {error && <Banner tone="danger" title={error.message} />}
      <Button label={t('common.save')} loading={isSaving} disabled={isOffline} onPress={submitForm} />
    </>
  );

  return (
    <Screen width="form" footer={footer}>
      {header}
      <View role="radiogroup" aria-label={t('floor.log.visitType')} style={styles.visitTypes}>
        {VISIT_TYPES.map((type) => (
          <VisitTypeButton
            key={type}
            visitType={type}
            hint={getHint(type)}
            selected={type === visitType}
            disabled={isLocked}
            onPress={() => setVisitType(type)}
          />
        ))}
      </View>
      {visitType === 'be_back' && (
        <EarlierVisitField store={store} value={originalUp} disabled={isLocked} onChange={setEarlierVisit} />
      )}
      {visitType === 'appointment' && (
        <SelectField
          label={t('floor.log.appointmentRep')}
          placeholder={t('floor.log.appointmentRepPlaceholder')}
          emptyMessage={t('floor.log.noReps')}
          options={buildRepOptionsByName(board?.reps)}
          value={repId}
          error={wasSubmitted && isRepMissing ? t('floor.log.appointmentRepRequired') : undefined}
          disabled={isLocked || !board}
          onChange={setRepId}
        />
      )}
      <TextField
        label={t('floor.log.customerLabel')}
        placeholder={(visitType === 'be_back' && originalUp?.customer_label) || t('floor.log.customerPlaceholder')}
        value={customerLabel}
        onChangeText={setCustomerLabel}
        maxLength={MAX_CUSTOMER_LABEL_LENGTH}
        error={error?.fields.customer_label}
        readOnly={isLocked}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <TextField
        label={t('floor.log.note')}
        placeholder={t('floor.log.notePlaceholder')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        error={error?.fields.note}
        readOnly={isLocked}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ visitTypes: { gap: spacing.sm } });
