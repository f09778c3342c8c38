import type { SharedFile } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon } from '../common/Icon';
import { fileIcon } from './fileIcon';
import { Thumbnail } from './Thumbnail';

interface FileBadgeProps {
  file: SharedFile;
}

/** A small square that stands for a file: its picture, or the icon of its type. */
export function FileBadge({ file }: FileBadgeProps): ReactElement {
  return (
    <View aria-hidden style={useStyles().badge}>
      <Icon name={fileIcon(file.mime)} tone="secondary" />
      {file.picture && <Thumbnail key={file.id} id={file.id} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, radius }) => ({
  badge: {
    width: size.avatar.lg,
    height: size.avatar.lg,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
}));
