import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFileSource } from '@/hooks/files/useFileSource';
import { fixedShapeTextScale, makeStyles } from '@/theme';
import type { Picture } from '@/utils/fileKinds';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { FileButton } from './FileButton';
import { SourceImage } from './SourceImage';

interface PictureTileProps {
  file: Picture;
  onOpen: () => void;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail in a space that is the same before it loads, after, and if it cannot. */
export function PictureTile({ file: { id, fileName: name }, onOpen, style }: PictureTileProps): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const source = useFileSource(id, 'thumbnailPath');
  const reason = source.failure && t(`failure.${source.failure}`);
  return (
    <FileButton
      aria-label={reason ? t('retry', { name, reason }) : t('view', { name })}
      onPress={reason && source.failure !== 'unreadable' ? source.retry : onOpen}
      style={[styles.tile, style]}
    >
      <SourceImage source={source} />
      {reason && (
        <>
          <Icon name={source.failure === 'offline' ? 'cloud-offline-outline' : 'image-outline'} tone="secondary" />
          <Text
            centered
            variant="caption"
            tone="secondary"
            numberOfLines={3}
            maxFontSizeMultiplier={fixedShapeTextScale}
          >
            {reason}
          </Text>
        </>
      )}
    </FileButton>
  );
}

const useStyles = makeStyles(({ colors, space, line }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    overflow: 'hidden',
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
}));
