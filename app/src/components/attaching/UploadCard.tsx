import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { usePreviewUri } from '@/hooks/attaching/usePreviewUri';
import { useEngine } from '@/hooks/session/useWorkspace';
import type { KeptFile } from '@/sync/files/keptFile';
import { makeStyles } from '@/theme';
import { formatFileSize } from '@/utils/fileSize';
import { ProgressBar } from '../common/ProgressBar';
import { FileCard } from '../files/FileCard';

interface UploadCardProps {
  file: KeptFile;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An unsent file, and how its upload stands. */
export function UploadCard({ file, trailing, style }: UploadCardProps): ReactElement {
  const { t } = useTranslation('attaching');
  const styles = useStyles();
  const { uploads } = useEngine();
  const { id, name, mime, sizeBytes } = file;
  const finished = useStore(uploads.finished.store, (ids) => ids.has(id));
  const state = useStore(uploads.statuses, (all) => all[id]?.state ?? 'waiting');
  const percent = useStore(uploads.statuses, ({ [id]: status }) =>
    status?.state === 'uploading' ? Math.floor(status.fraction * 100) : 0,
  );
  const uri = usePreviewUri(file);
  const [undrawable, setUndrawable] = useState(false);
  const thumbnail = uri && !undrawable && (
    <Image source={uri} alt="" cachePolicy="none" style={styles.thumbnail} onError={() => setUndrawable(true)} />
  );
  return (
    <View style={styles.frame}>
      <FileCard
        file={{ fileName: name, mime, sizeBytes }}
        detail={finished ? undefined : t(`status.${state}`, { size: formatFileSize(sizeBytes), percent })}
        failed={!finished && state === 'failed'}
        leading={thumbnail ? <View aria-hidden>{thumbnail}</View> : undefined}
        trailing={trailing}
        style={style}
      />
      {!finished && state === 'uploading' && (
        <ProgressBar label={t('progress', { name })} percent={percent} style={styles.track} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ size, space, radius }) => ({
  frame: { maxWidth: '100%' },
  thumbnail: { width: size.pill, height: size.pill, marginHorizontal: space.xs, borderRadius: radius.sm },
  track: { position: 'absolute', left: space.md, right: space.md, bottom: space.xs },
}));
