import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { IconButton } from '@/components/IconButton/IconButton';
import { TextField } from '@/components/TextField/TextField';
import { spacing } from '@/config/layout';

import { createOptionDraft, type OptionDraft } from './questionForm';

const OPTION_COUNT = { min: 2, max: 12 };
const MAX_OPTION_LENGTH = 80;

interface OptionsFieldProps {
  options: OptionDraft[];
  error?: string;
  onChange: (options: OptionDraft[]) => void;
}

export function OptionsField({ options, error, onChange }: OptionsFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {options.map(({ key, text }, index) => (
        <View key={key} style={styles.row}>
          <TextField
            label={t('manage.questions.option', { number: index + 1 })}
            value={text}
            maxLength={MAX_OPTION_LENGTH}
            onChangeText={(newText) =>
              onChange(options.map((each) => (each.key === key ? { key, text: newText } : each)))
            }
            style={styles.input}
          />
          {options.length > OPTION_COUNT.min && (
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('manage.questions.removeOption', { number: index + 1 })}
              onPress={() => onChange(options.filter((each) => each.key !== key))}
            />
          )}
        </View>
      ))}
      {!!error && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {options.length < OPTION_COUNT.max && (
        <Button
          variant="text"
          icon="plus"
          label={t('manage.questions.addOption')}
          onPress={() => onChange([...options, createOptionDraft()])}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  input: { flex: 1 },
  addButton: { alignSelf: 'flex-start' },
});
