import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { setPageTitle } from '@/device/location';

/** For screens outside the navigator, which sets the title of all others. */
export function usePageTitle(title: string): void {
  const { t } = useTranslation();
  useEffect(() => setPageTitle(t('navigation.pageTitle', { title })), [t, title]);
}
