import type { SharedFile } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { DownloadButton } from '@/components/files/DownloadButton';
import { useDownload } from '@/hooks/files/useDownload';
import { joinFacts } from '@/i18n/direction';
import { makeStyles } from '@/theme';
import { formatFileSize } from '@/utils/fileSize';

interface ViewerBarProps {
  file: SharedFile;
  number: number;
  total: number;
}

/** Names the picture on show, and downloads it. */
export function ViewerBar({ file, number, total }: ViewerBarProps): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const download = useDownload(file);
  const facts = [total > 1 && t('viewer.position', { number, total }), formatFileSize(file.sizeBytes)];
  return (
    <>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {file.fileName}
        </Text>
        <Text variant="caption" tone={download.failed ? 'danger' : 'secondary'}>
          {download.status ?? joinFacts(facts)}
        </Text>
      </View>
      <DownloadButton name={file.fileName} download={download} />
    </>
  );
}

const useStyles = makeStyles(() => ({ words: { flex: 1 } }));
