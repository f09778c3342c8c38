import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Download } from '@/hooks/files/useDownload';
import { useIconButtonStyles } from '../common/IconButton';
import { DownloadMark } from './DownloadMark';
import { FileButton } from './FileButton';

interface DownloadButtonProps {
  name: string;
  download: Download;
}

/** Downloads a file whose own press does something else. */
export function DownloadButton({ name, download: { start, busy } }: DownloadButtonProps): ReactElement {
  const { t } = useTranslation('files');
  const { target } = useIconButtonStyles();
  return (
    <FileButton feedback="tint" aria-label={t('download', { name })} aria-busy={busy} onPress={start} style={target}>
      <DownloadMark busy={busy} />
    </FileButton>
  );
}
