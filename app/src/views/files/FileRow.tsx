import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '@/components/chat/Column';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { DownloadButton } from '@/components/files/DownloadButton';
import { FileBadge } from '@/components/files/FileBadge';
import { useOpenMessage } from '@/hooks/chat/useOpenMessage';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useToday } from '@/hooks/conversations/useToday';
import { useDownload } from '@/hooks/files/useDownload';
import type { ListedFile } from '@/hooks/files/useFileList';
import { joinFacts } from '@/i18n/direction';
import { makeStyles } from '@/theme';
import { formatFileSize } from '@/utils/fileSize';
import { listTime } from '@/utils/listTime';

/** A file in a conversation's list. It leads to its message. */
export const FileRow = memo(function FileRow({ file, message }: ListedFile): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const openMessage = useOpenMessage();
  const download = useDownload(file);
  const sender = usePersonName()(message.senderId);
  const about = joinFacts([formatFileSize(file.sizeBytes), sender, listTime(message.createdAt, useToday())]);
  const name = file.fileName;
  return (
    <Column style={styles.beside}>
      <Touchable aria-label={t('showMessage', { name, about })} onPress={() => openMessage(message)} style={styles.row}>
        <FileBadge file={file} />
        <View style={styles.words}>
          <Text variant="label" numberOfLines={2} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="caption" tone={download.failed ? 'danger' : 'secondary'} numberOfLines={2}>
            {download.status ?? about}
          </Text>
        </View>
      </Touchable>
      <DownloadButton name={name} download={download} />
    </Column>
  );
});

const useStyles = makeStyles(({ space, radius }) => ({
  beside: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    marginLeft: -space.sm,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
}));
