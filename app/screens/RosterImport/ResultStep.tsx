import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RosterResultRead, TextFileRead } from '@/api/generated';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { DiscardGuard } from '@/components/DiscardGuard/DiscardGuard';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { Screen } from '@/components/Screen/Screen';
import type { FileAccess } from '@/device/types';

interface ResultStepProps {
  header: ReactNode;
  files: FileAccess;
  result: RosterResultRead;
  passwordsFile: TextFileRead;
  onDone: () => void;
}

export function ResultStep({ header, files, result, passwordsFile, onDone }: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  const [isDownloaded, setIsDownloaded] = useState(false);

  function downloadPasswords(): void {
    files.saveFile(passwordsFile.file_name, passwordsFile.content);
    setIsDownloaded(true);
  }

  const footer = (
    <>
      <Button
        variant={isDownloaded ? 'secondary' : 'primary'}
        icon="download"
        label={t('roster.downloadPasswords')}
        onPress={downloadPasswords}
      />
      {isDownloaded && <Button label={t('common.done')} onPress={onDone} />}
    </>
  );

  return (
    <Screen width="form" footer={footer}>
      {header}
      <EmptyMessage
        icon="check-circle"
        tone="success"
        title={t('roster.importedUsers', { count: result.created_user_count })}
        message={
          result.created_store_count > 0 ? t('roster.createdStores', { count: result.created_store_count }) : undefined
        }
      />
      <Banner
        tone="warning"
        icon="key-variant"
        title={t('roster.passwordsTitle', { count: result.password_count })}
        message={t('roster.passwordsMessage')}
      />
      <DiscardGuard hasUnsavedInput={!isDownloaded} texts={t('roster.leave', { returnObjects: true })} />
    </Screen>
  );
}
