import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Video } from '@/device/Video';
import { makeStyles, useTheme } from '@/theme';
import type { Box } from '@/utils/pictureFit';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export interface Tile {
  id: string;
  name: string;
  isMe: boolean;
  muted: boolean;
  stalled?: boolean;
  camera?: MediaStreamTrack;
}

interface VideoTileProps {
  tile: Tile;
  box: Box;
}

/** One participant: their camera or their initials, with their name. */
export function VideoTile({ tile: { name, isMe, muted, stalled, camera }, box }: VideoTileProps): ReactElement {
  const { t } = useTranslation(['meetingRoom', 'liveCall']);
  const styles = useStyles();
  const { size } = useTheme();
  const shownName = isMe ? t('you', { name }) : name;
  return (
    <View role="group" aria-label={shownName} style={[styles.tile, box]}>
      <Avatar name={name} size={box.height > size.thumbnail.large ? 'xl' : 'md'} />
      {camera && !stalled && <Video track={camera} fit="cover" mirrored={isMe} />}
      <View style={styles.caption}>
        {muted && <Icon name="mic-off" size="xs" label={t('liveCall:muted')} />}
        <Text variant="caption" numberOfLines={1} style={styles.name}>
          {stalled ? `${t('stalled')} · ${shownName}` : shownName}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  caption: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    backgroundColor: colors.page,
  },
  name: { flexShrink: 1 },
}));
