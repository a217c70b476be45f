import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { useLazyGetRosterTemplateQuery } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/ButtonRow/ButtonRow';
import { Card } from '@/components/Card/Card';
import { ListRow } from '@/components/ListRow/ListRow';
import { Screen } from '@/components/Screen/Screen';
import { Section } from '@/components/Section/Section';
import { showToast } from '@/components/Toast/showToast';
import type { FileAccess } from '@/device/types';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';

const COLUMNS = [
  { name: 'name', icon: 'account' },
  { name: 'login', icon: 'key-variant' },
  { name: 'role', icon: 'account-tie' },
  { name: 'stores', icon: 'store' },
  { name: 'region', icon: 'map-marker-outline' },
] as const;

interface FileStepProps {
  header: ReactNode;
  files: FileAccess;
  errorMessage: string | null;
  isBusy: boolean;
  onChooseFile: () => void;
}

export function FileStep({ header, files, errorMessage, isBusy, onChooseFile }: FileStepProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const audience = useCurrentUser().role === 'corporate' ? 'admin' : 'manager';
  const [getTemplate, { isFetching }] = useLazyGetRosterTemplateQuery();

  async function downloadTemplate(): Promise<void> {
    const { data, error } = await getTemplate();
    if (data) {
      files.saveFile(data.file_name, data.content);
    } else {
      showToast({ tone: 'danger', title: getErrorMessage(error) });
    }
  }

  const footer = (
    <>
      {!!errorMessage && <Banner tone="danger" title={t('roster.refused')} message={errorMessage} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="download"
          label={t('roster.template')}
          loading={isFetching}
          disabled={isOffline}
          onPress={downloadTemplate}
        />
        <Button
          icon="upload"
          label={t('roster.chooseFile')}
          loading={isBusy}
          disabled={isOffline}
          onPress={onChooseFile}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen width="form" footer={footer}>
      {header}
      <AppText color="secondaryText">{t('roster.intro')}</AppText>
      <Section title={t('roster.columnsTitle')} detail={t('roster.columnsDetail')}>
        <Card>
          {COLUMNS.map(({ name, icon }) => (
            <ListRow
              key={name}
              appearance="plain"
              icon={icon}
              tone="primary"
              title={t(`roster.columns.${name}.title`)}
              subtitle={t(`roster.columns.${name}.${audience}`)}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
