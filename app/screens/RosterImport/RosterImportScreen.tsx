import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { OfflineBanner } from '@/components/OfflineBanner/OfflineBanner';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { Screen } from '@/components/Screen/Screen';
import { fileAccess } from '@/device/files';
import type { FileAccess } from '@/device/types';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { StackScreenProps } from '@/navigation/types';

import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useRosterImport } from './useRosterImport';

function ImportSteps({ files, onBack }: { files: FileAccess; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { selection, result, errorMessage, isPreviewing, isImporting, chooseFile, confirmImport } =
    useRosterImport(files);
  const header = (
    <>
      <PageHeader
        title={t('navigation.rosterImport')}
        subtitle={selection?.file.name ?? t('roster.subtitle')}
        onBack={onBack}
      />
      {isOffline && <OfflineBanner />}
    </>
  );

  if (result?.passwords_file) {
    return (
      <ResultStep header={header} files={files} result={result} passwordsFile={result.passwords_file} onDone={onBack} />
    );
  }
  if (selection) {
    return (
      <PreviewStep
        header={header}
        preview={selection.preview}
        errorMessage={errorMessage}
        isBusy={isImporting || isPreviewing}
        onChooseFile={chooseFile}
        onConfirm={(options) => confirmImport(selection.file, options)}
      />
    );
  }
  return (
    <FileStep
      header={header}
      files={files}
      errorMessage={errorMessage}
      isBusy={isPreviewing}
      onChooseFile={chooseFile}
    />
  );
}

export function RosterImportScreen({ navigation }: StackScreenProps<'RosterImport'>): ReactElement {
  const { t } = useTranslation();
  if (fileAccess) {
    return <ImportSteps files={fileAccess} onBack={navigation.goBack} />;
  }
  return (
    <Screen width="form">
      <PageHeader title={t('navigation.rosterImport')} onBack={navigation.goBack} />
      <EmptyMessage
        icon="file-upload-outline"
        title={t('roster.browserOnlyTitle')}
        message={t('roster.browserOnlyMessage')}
      />
    </Screen>
  );
}
