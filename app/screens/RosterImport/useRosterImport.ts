import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiError, getErrorMessage } from '@/api/errors';
import type { RosterImport, RosterPreviewRead } from '@/api/generated';
import { useImportRosterFileMutation, usePreviewRosterFileMutation } from '@/api/rosterUploads';
import type { FileAccess } from '@/device/types';

// The server enforces this too, but a browser reports an upload that is cut short as a network error.
const MAX_FILE_BYTES = 2 * 1024 * 1024;

export interface RosterSelection {
  file: File;
  preview: RosterPreviewRead;
}

export function useRosterImport(files: FileAccess) {
  const { t } = useTranslation();
  const [previewRoster, { isLoading: isPreviewing }] = usePreviewRosterFileMutation();
  const [importRoster, { isLoading: isImporting, data: result }] = useImportRosterFileMutation();
  const [selection, setSelection] = useState<RosterSelection | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function chooseFile(): Promise<void> {
    const pickedFile = await files.pickFile('.csv,.tsv,.txt,.xlsx');
    if (!pickedFile) {
      return;
    }
    setSelection(null);
    if (pickedFile.size > MAX_FILE_BYTES) {
      setErrorMessage(t('roster.tooLarge'));
      return;
    }
    setErrorMessage(null);
    const file = await files.copyFile(pickedFile);
    const { data: preview, error } = await previewRoster({ file });
    if (preview) {
      setSelection({ file, preview });
    } else {
      setErrorMessage(getErrorMessage(error));
    }
  }

  async function confirmImport(file: File, options: Omit<RosterImport, 'file'>): Promise<void> {
    setErrorMessage(null);
    const { data, error } = await importRoster({ file, ...options });
    if (data?.passwords_file) {
      return;
    }
    // Without a response, the import may have been saved. A new preview shows that, and offers new passwords.
    const isRefused = !!error && getApiError(error).status !== null;
    setErrorMessage(isRefused ? getErrorMessage(error) : t('roster.noResponse'));
    const { data: preview } = await previewRoster({ file });
    if (preview) {
      setSelection({ file, preview });
    }
  }

  return { selection, result, errorMessage, isPreviewing, isImporting, chooseFile, confirmImport };
}
