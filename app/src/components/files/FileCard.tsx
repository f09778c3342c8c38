import type { SharedFile } from '@bpc/protocol';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { formatFileSize } from '@/utils/fileSize';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { fileIcon } from './fileIcon';

interface FileCardProps {
  file: Pick<SharedFile, 'fileName' | 'mime' | 'sizeBytes'>;
  /** In place of the size: progress, say, or what went wrong. */
  detail?: string;
  failed?: boolean;
  /** In place of the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A file's type, name and size. */
export function FileCard({ file, detail, failed, leading, trailing, style }: FileCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <View style={styles.slot}>{leading ?? <Icon name={fileIcon(file.mime)} size="lg" />}</View>
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2} ellipsizeMode="middle">
          {file.fileName}
        </Text>
        <Text variant="caption" tone={failed ? 'danger' : 'secondary'}>
          {detail ?? formatFileSize(file.sizeBytes)}
        </Text>
      </View>
      {trailing ? <View style={styles.slot}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  card: {
    width: size.fileCard,
    maxWidth: '100%',
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  slot: { minWidth: size.touch, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, paddingVertical: space.sm },
}));
