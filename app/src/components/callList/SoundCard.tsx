import type { Recording } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinFacts } from '@/i18n/direction';
import { makeStyles } from '@/theme';
import { formatDuration } from '@/utils/duration';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { SoundTrack } from './SoundTrack';

interface SoundCardProps {
  sound: Recording;
  title: string;
  /** Tells it from others on the screen, for screen readers. */
  name: string;
  isNew?: boolean;
  /** Cuts a long transcript short, for a list. */
  brief?: boolean;
  onPlay?: () => void;
  /** Left out for someone who may not delete it. */
  onDelete?: () => void;
}

const briefLines = 4;

/** A voicemail or a recording: play it, read it, download it or delete it. */
export function SoundCard({ sound, title, name, isNew, brief, onPlay, onDelete }: SoundCardProps): ReactElement {
  const { t } = useTranslation('calls', { keyPrefix: 'sound' });
  const styles = useStyles();
  const { state, files, durationSec, transcript } = sound;
  const remove = state !== 'recording' && onDelete && (
    <IconButton icon="trash-outline" size="md" label={t('deleteNamed', { name })} onPress={onDelete} />
  );
  const words = (
    <>
      <Text variant="label">{title}</Text>
      <Text variant="caption" tone={isNew ? 'accent' : 'secondary'}>
        {joinFacts([state === 'ready' ? formatDuration(durationSec) : t(state), isNew && t('new')])}
      </Text>
    </>
  );
  return (
    <View role="group" aria-label={name} style={styles.card}>
      {files.length === 0 && (
        <View style={styles.row}>
          <View style={styles.unplayable}>{words}</View>
          {remove}
        </View>
      )}
      {files.map((file, index) => (
        <SoundTrack
          key={file.id}
          file={file}
          name={files.length > 1 ? t('part', { name, number: index + 1 }) : name}
          trailing={index === 0 && remove}
          onPlay={onPlay}
        >
          {words}
        </SoundTrack>
      ))}
      {transcript ? (
        <Text selectable variant="small" numberOfLines={brief ? briefLines : undefined} style={styles.transcript}>
          {transcript}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, line }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  unplayable: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
  transcript: { marginHorizontal: space.md, marginTop: space.xs, marginBottom: space.sm },
}));
