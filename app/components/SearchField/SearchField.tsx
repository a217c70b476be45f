import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useInputStyles } from '@/components/Field/useInputStyles';
import { Icon } from '@/components/Icon/Icon';
import { IconButton } from '@/components/IconButton/IconButton';
import { spacing } from '@/config/layout';
import { useTheme } from '@/config/theme';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The placeholder and accessible name. */
  label?: string;
}

export function SearchField({ value, onChangeText, label }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputStyles = useInputStyles({ isFocused });
  const placeholder = label ?? t('common.search');
  return (
    <View style={[inputStyles.box, styles.box]}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={2}
        style={[inputStyles.text, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingLeft: spacing.md }, input: { paddingLeft: spacing.sm } });
