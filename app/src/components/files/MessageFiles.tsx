import type { SharedFile } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { isPicture, isPlayable } from '@/utils/fileKinds';
import { DownloadCard } from './DownloadCard';
import { MediaCard } from './MediaCard';
import { PictureGrid } from './PictureGrid';

interface MessageFilesProps {
  messageId: string;
  files: SharedFile[];
  mine?: boolean;
}

/** A message's files: its pictures together, and then the rest. */
export function MessageFiles({ messageId, files, mine }: MessageFilesProps): ReactElement {
  const styles = useStyles();
  const pictures = files.filter(isPicture);
  return (
    <View style={[styles.files, mine && styles.mine]}>
      {pictures.length > 0 && <PictureGrid messageId={messageId} pictures={pictures} />}
      {files
        .filter((file) => !file.picture)
        .map((file) =>
          isPlayable(file) ? <MediaCard key={file.id} file={file} /> : <DownloadCard key={file.id} file={file} />,
        )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  files: { maxWidth: '100%', alignItems: 'flex-start', gap: space.xs, marginVertical: space.xs },
  mine: { alignItems: 'flex-end' },
}));
