import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UserCredentialsRead } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { exportText, TEXT_EXPORT_METHOD } from '@/device/textExport';

export function Credentials({ credentials }: { credentials: UserCredentialsRead }): ReactElement {
  const { t } = useTranslation();
  const [exportStatus, setExportStatus] = useState<'idle' | 'done' | 'failed'>('idle');
  const { auth_subject: login, temporary_password: password } = credentials;
  const isCopied = exportStatus === 'done' && TEXT_EXPORT_METHOD === 'copy';

  function exportCredentials(): void {
    exportText(t('manage.credentials.message', { login, password })).then(
      () => setExportStatus('done'),
      () => setExportStatus('failed'),
    );
  }

  return (
    <>
      <Card>
        <View>
          <AppText variant="caption" color="secondaryText">
            {t('manage.users.login')}
          </AppText>
          <AppText variant="bodyBold" selectable>
            {login}
          </AppText>
        </View>
        <View>
          <AppText variant="caption" color="secondaryText">
            {t('manage.credentials.password')}
          </AppText>
          <AppText variant="figure" selectable>
            {password}
          </AppText>
        </View>
        <Button
          variant="secondary"
          icon={isCopied ? 'check' : TEXT_EXPORT_METHOD === 'copy' ? 'content-copy' : 'send'}
          label={t(`manage.credentials.${isCopied ? 'copied' : TEXT_EXPORT_METHOD}`)}
          onPress={exportCredentials}
        />
        {exportStatus === 'failed' && <Banner tone="danger" title={t('manage.credentials.exportFailed')} />}
      </Card>
      <Banner
        tone="warning"
        icon="key-variant"
        title={t('manage.credentials.onceTitle')}
        message={t('manage.credentials.onceMessage', { name: credentials.display_name })}
      />
    </>
  );
}
