import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { showToast } from '@/components/Toast/showToast';

interface WriteAction<Name> {
  runningName: Name | null;
  errorMessage: string | undefined;
  /** Confirms a success with a toast. Resolves to whether `request` succeeded. */
  runAction: (name: Name, request: { unwrap: () => Promise<unknown> }, successTitle: string) => Promise<boolean>;
  clearError: () => void;
}

/** The progress and the error of a group of mutations, of which one runs at a time. */
export function useWriteAction<Name extends string>(): WriteAction<Name> {
  const [runningName, setRunningName] = useState<Name | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  const runAction: WriteAction<Name>['runAction'] = async (name, request, successTitle) => {
    setRunningName(name);
    setErrorMessage(undefined);
    try {
      await request.unwrap();
      showToast({ title: successTitle });
      return true;
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return false;
    } finally {
      setRunningName(null);
    }
  };

  return { runningName, errorMessage, runAction, clearError: () => setErrorMessage(undefined) };
}
