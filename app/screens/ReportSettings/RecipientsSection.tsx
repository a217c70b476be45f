import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { IconButton } from '@/components/IconButton/IconButton';
import { ListRow } from '@/components/ListRow/ListRow';
import { Section } from '@/components/Section/Section';

import { listAllRecipients, splitAddresses, type SettingsFormValues } from './formValues';

// Catches a slip at once. The server makes the full check.
const ADDRESS_PATTERN = /^[^@]+@[^@]+\.[^@]+$/;

interface RecipientsSectionProps {
  form: UseFormReturn<SettingsFormValues>;
  /** The addresses that the server refused. */
  invalidAddresses: string[];
}

export function RecipientsSection({ form, invalidAddresses }: RecipientsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'report_recipients' });
  const recipients = field.value;
  const invalidMessage = t('reports.settings.invalidAddress');

  async function addRecipients(): Promise<void> {
    if (await form.trigger('newRecipients')) {
      field.onChange(listAllRecipients(form.getValues()));
      form.setValue('newRecipients', '', { shouldDirty: true });
    }
  }

  const renderError = (message: string): ReactElement => (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );

  return (
    <Section title={t('reports.settings.recipients')}>
      {recipients.map((address) => (
        <ListRow
          key={address}
          icon="email-outline"
          tone="primary"
          title={address}
          subtitle={invalidAddresses.includes(address) && renderError(invalidMessage)}
          control={
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('reports.settings.removeRecipient', { address })}
              onPress={() => field.onChange(recipients.filter((other) => other !== address))}
            />
          }
        />
      ))}
      {!!fieldState.error?.message && renderError(fieldState.error.message)}
      <FormTextField
        control={form.control}
        name="newRecipients"
        rules={{
          validate: (text) => splitAddresses(text).every((item) => ADDRESS_PATTERN.test(item)) || invalidMessage,
        }}
        label={t('reports.settings.address')}
        hint={recipients.length === 0 ? t('reports.settings.noRecipients') : undefined}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        onSubmitEditing={() => void addRecipients()}
      />
      <Button
        variant="secondary"
        size="small"
        icon="plus"
        label={t('reports.settings.addRecipient')}
        onPress={() => void addRecipients()}
      />
    </Section>
  );
}
