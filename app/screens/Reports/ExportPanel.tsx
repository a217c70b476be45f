import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { GetReportApiArg } from '@/api/generated';
import { useDownloadReportMutation } from '@/api/reportDownload';
import { Banner } from '@/components/Banner/Banner';
import { MenuGroup } from '@/components/MenuGroup/MenuGroup';
import { MenuRow } from '@/components/MenuRow/MenuRow';
import { ModalPanel } from '@/components/ModalPanel/ModalPanel';
import { useTheme } from '@/config/theme';
import { useWriteAction } from '@/hooks/useWriteAction';

const EXPORTS = [
  { content: 'tables', icon: 'chart-bar' },
  { content: 'visits', icon: 'format-list-bulleted' },
] as const;

type ExportContent = (typeof EXPORTS)[number]['content'];

interface ExportPanelProps {
  description: string;
  reportParams: GetReportApiArg;
  onClose: () => void;
}

export function ExportPanel({ description, reportParams, onClose }: ExportPanelProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const [downloadReport] = useDownloadReportMutation();
  const { runningName, errorMessage, runAction } = useWriteAction<ExportContent>();

  async function downloadFile(content: ExportContent): Promise<void> {
    if (await runAction(content, downloadReport({ ...reportParams, content }), t('reports.export.done'))) {
      onClose();
    }
  }

  const progress = (
    <ActivityIndicator accessible accessibilityLabel={t('common.loading')} color={tones.primary.foreground} />
  );
  return (
    <ModalPanel visible title={t('reports.export.title')} subtitle={description} onClose={onClose}>
      <MenuGroup>
        {EXPORTS.map(({ content, icon }) => (
          <MenuRow
            key={content}
            icon={icon}
            label={t(`reports.export.${content}`)}
            hint={t(`reports.export.${content}Hint`)}
            accessory={runningName === content ? progress : null}
            disabled={runningName !== null}
            onPress={() => void downloadFile(content)}
          />
        ))}
      </MenuGroup>
      {!!errorMessage && <Banner tone="danger" title={errorMessage} />}
    </ModalPanel>
  );
}
