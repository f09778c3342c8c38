import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBox } from '@/hooks/meetingRoom/useBox';
import { useLayout } from '@/hooks/shell/useLayout';
import { makeStyles, useTheme } from '@/theme';
import { tileSize } from '@/utils/tileLayout';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { type Tile, VideoTile } from './VideoTile';

interface VideoGridProps {
  tiles: Tile[];
  /** One low row, under a shared screen. */
  strip: boolean;
  /** Told who is on the page, and of nobody when the grid goes. */
  onShown: (ids: string[]) => void;
}

const pageSizes = { phone: { grid: 6, strip: 3 }, wide: { grid: 9, strip: 5 } };

/** The participants' tiles, a page at a time. */
export function VideoGrid({ tiles, strip, onShown }: VideoGridProps): ReactElement {
  const { t } = useTranslation('meetingRoom');
  const styles = useStyles();
  const { space } = useTheme();
  const [room, onLayout] = useBox();
  const [wanted, setWanted] = useState(1);
  const pageSize = pageSizes[useLayout().wide ? 'wide' : 'phone'][strip ? 'strip' : 'grid'];
  const pages = Math.max(1, Math.ceil(tiles.length / pageSize));
  const page = Math.min(wanted, pages);
  const shown = tiles.slice((page - 1) * pageSize, page * pageSize);
  const box = tileSize(shown.length, room, space.sm);
  const ids = shown.map(({ id }) => id).join();
  useEffect(() => onShown(ids.split(',')), [ids, onShown]);
  useEffect(() => () => onShown([]), [onShown]);
  return (
    <>
      <View onLayout={onLayout} style={strip ? styles.strip : styles.grid}>
        <View style={styles.tiles}>
          {shown.map((tile) => (
            <VideoTile key={tile.id} tile={tile} box={box} />
          ))}
        </View>
      </View>
      {pages > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={t('previous')}
            disabled={page === 1}
            onPress={() => setWanted(page - 1)}
          />
          <Text variant="small" tone="secondary">
            {t('page', { page, pages })}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('next')}
            disabled={page === pages}
            onPress={() => setWanted(page + 1)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  grid: { flex: 1 },
  strip: { height: size.thumbnail.small },
  tiles: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
}));
