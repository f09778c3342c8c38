import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';

interface SeatRowProps {
  name: string;
  detail?: string;
  /** The marks and buttons at its end. */
  children: ReactNode;
}

/** Someone who is in a meeting, or waits to be. */
export function SeatRow({ name, detail, children }: SeatRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Avatar name={name} size="md" />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        {detail ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  row: {
    minHeight: size.header,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
  },
  // Buttons go under the name rather than cut it: the host lets people in by it.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: size.thumbnail.large },
  end: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginLeft: 'auto' },
}));
