import type { SharedFile } from '@bpc/protocol';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDownload } from '@/hooks/files/useDownload';
import { makeStyles } from '@/theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { DownloadButton } from '../files/DownloadButton';
import { Playback } from '../files/Playback';

interface SoundTrackProps {
  file: SharedFile;
  /** For the names of its buttons. */
  name: string;
  /** What stands between Play and Download. */
  children: ReactNode;
  trailing: ReactNode;
  onPlay?: () => void;
}

/** One file of a voicemail or a recording. Nothing of it is fetched until Play. */
export function SoundTrack({ file, name, children, trailing, onPlay }: SoundTrackProps): ReactElement {
  const { t } = useTranslation(['files', 'calls']);
  const styles = useStyles();
  const download = useDownload(file);
  const [started, setStarted] = useState(false);
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon={started ? 'stop-circle' : 'play-circle'}
          tone="accent"
          label={t(started ? 'calls:sound.stop' : 'play', { name })}
          onPress={() => setStarted(!started)}
        />
        <View style={styles.words}>
          {children}
          {download.status ? (
            <Text role="status" variant="caption" tone={download.failed ? 'danger' : 'secondary'}>
              {download.status}
            </Text>
          ) : null}
        </View>
        <DownloadButton name={name} download={download} />
        {trailing}
      </View>
      {started && (
        <Playback id={file.id} onPlay={onPlay} style={file.mime.startsWith('video/') ? styles.screen : styles.player} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingVertical: space.xs },
  player: { height: size.player.sound },
  screen: { width: '100%', aspectRatio: 16 / 9, backgroundColor: colors.ink },
}));
