import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UpRead } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Icon } from '@/components/Icon/Icon';
import { TextField } from '@/components/TextField/TextField';
import { MAX_CUSTOMER_LABEL_LENGTH, MAX_NOTE_LENGTH } from '@/config/inputLimits';
import { spacing } from '@/config/layout';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { detailsEdited, selectVisitDraft, type VisitDetails, type VisitDraft } from '@/store/outboxSlice';

const SAVE_STATUS_APPEARANCE = {
  saved: { icon: 'check', color: 'success' },
  saving: { icon: 'cloud-upload-outline', color: 'secondaryText' },
  savedOnDevice: { icon: 'cellphone', color: 'warning' },
  refused: { icon: 'alert-circle', color: 'danger' },
} as const;

function getSaveStatus(draft: VisitDraft, isOffline: boolean): keyof typeof SAVE_STATUS_APPEARANCE {
  if (draft.hasUnsavedDetails) {
    return isOffline ? 'savedOnDevice' : 'saving';
  }
  return draft.detailsRefusal ? 'refused' : 'saved';
}

function SaveStatus({ draft }: { draft: VisitDraft }): ReactElement {
  const { t } = useTranslation();
  const status = getSaveStatus(draft, useIsOffline());
  const { icon, color } = SAVE_STATUS_APPEARANCE[status];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color="secondaryText">
        {t(`rep.visit.saveStatus.${status}`)}
      </AppText>
    </View>
  );
}

/** Each keystroke goes into the outbox, which saves it to the server. */
export function VisitDetailsFields({ up }: { up: UpRead }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const visitKey = { userId: useCurrentUser().id, upId: up.id };
  const draft = useAppSelector((state) => selectVisitDraft(state, visitKey));

  function getFieldProps(name: keyof VisitDetails) {
    return {
      value: draft?.details[name] ?? up[name] ?? '',
      error: draft?.detailsRefusal?.fields[name],
      onChangeText: (text: string) =>
        dispatch(detailsEdited({ ...visitKey, editedAt: Date.now(), details: { [name]: text } })),
    };
  }

  return (
    <>
      <TextField
        label={t('rep.visit.customer')}
        placeholder={t('rep.visit.customerPlaceholder')}
        maxLength={MAX_CUSTOMER_LABEL_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        {...getFieldProps('customer_label')}
      />
      <TextField
        label={t('rep.visit.note')}
        labelAccessory={draft && <SaveStatus draft={draft} />}
        placeholder={t('rep.visit.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        {...getFieldProps('rep_note')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
