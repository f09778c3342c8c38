import type { SharedFile } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '@/hooks/files/useDownload';
import { formatFileSize } from '@/utils/fileSize';
import { DownloadMark } from './DownloadMark';
import { FileButton } from './FileButton';
import { FileCard } from './FileCard';

interface DownloadCardProps {
  file: SharedFile;
  fullWidth?: boolean;
}

/** A file that is neither shown nor played. Pressing it downloads it. */
export function DownloadCard({ file, fullWidth }: DownloadCardProps): ReactElement {
  const { t } = useTranslation('files');
  const { start, busy, failed, status } = useDownload(file);
  const label = t('downloadSized', { name: file.fileName, size: status ?? formatFileSize(file.sizeBytes) });
  return (
    <FileButton aria-label={label} aria-busy={busy} onPress={start}>
      <FileCard
        style={fullWidth && { width: '100%' }}
        file={file}
        detail={status}
        failed={failed}
        trailing={<DownloadMark busy={busy} />}
      />
    </FileButton>
  );
}
