import type { SharedFile } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDownload } from '@/hooks/files/useDownload';
import { makeStyles } from '@/theme';
import { Icon } from '../common/Icon';
import { DownloadButton } from './DownloadButton';
import { FileButton } from './FileButton';
import { FileCard } from './FileCard';
import { Playback } from './Playback';

interface MediaCardProps {
  file: SharedFile;
}

/** A video or a sound that plays in place. Nothing of it is fetched until Play. */
export function MediaCard({ file }: MediaCardProps): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const download = useDownload(file);
  const [started, setStarted] = useState(false);
  const video = file.mime.startsWith('video/');
  const play = !started && (
    <FileButton
      aria-label={t('play', { name: file.fileName })}
      onPress={() => setStarted(true)}
      style={[styles.play, video && styles.screen]}
    >
      <View style={[styles.disc, video && styles.largeDisc]}>
        <Icon name="play" size={video ? 'lg' : 'sm'} tone="onFill" />
      </View>
    </FileButton>
  );
  return (
    <View role="group" aria-label={file.fileName} style={styles.card}>
      {video && (play || <Playback id={file.id} style={styles.screen} />)}
      <FileCard
        file={file}
        detail={download.status}
        failed={download.failed}
        leading={(!video && play) || undefined}
        trailing={<DownloadButton name={file.fileName} download={download} />}
        style={styles.about}
      />
      {!video && started && <Playback id={file.id} style={styles.strip} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, radius, line }) => ({
  card: {
    width: size.fileCard,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  about: { borderWidth: 0 },
  play: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -line.thick,
  },
  screen: { height: size.player.video, borderRadius: 0, backgroundColor: colors.ink },
  strip: { height: size.player.sound },
  disc: {
    width: size.compact,
    height: size.compact,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: line.thick,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  largeDisc: { width: size.header, height: size.header },
}));
