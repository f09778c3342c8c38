import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { viewPictures } from '@/stores/viewerStore';
import { makeStyles, useTheme } from '@/theme';
import type { Picture } from '@/utils/fileKinds';
import { thumbnailBox } from '@/utils/pictureFit';
import { PictureTile } from './PictureTile';

interface PictureGridProps {
  messageId: string;
  pictures: Picture[];
}

/** One picture in its own shape, or several as tiles whose last row stretches to the edge. */
export function PictureGrid({ messageId, pictures }: PictureGridProps): ReactElement {
  const styles = useStyles();
  const { size } = useTheme();
  const several = pictures.length > 1;
  const tile = pictures.length > 4 ? styles.third : styles.half;
  const shapeOf = ({ picture }: Picture): ViewStyle =>
    several ? tile : thumbnailBox(picture, size.fileCard, size.thumbnail.small);
  return (
    <View style={[styles.frame, several && styles.grid]}>
      {pictures.map((file, index) => (
        <PictureTile
          key={file.id}
          file={file}
          style={shapeOf(file)}
          onOpen={() => viewPictures({ messageId, pictures, index })}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  frame: { maxWidth: '100%' },
  grid: { width: size.fileCard, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  half: { flexGrow: 1, flexBasis: '40%', height: size.thumbnail.large },
  third: { flexGrow: 1, flexBasis: '30%', height: size.thumbnail.small },
}));
