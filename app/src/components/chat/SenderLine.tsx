import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { makeStyles } from '@/theme';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';
import { SentTime } from './SentTime';

interface SenderLineProps {
  senderId: string;
  at: string;
}

/** Who wrote the messages below, and when. */
export function SenderLine({ senderId, at }: SenderLineProps): ReactElement {
  const styles = useStyles();
  const name = usePersonName()(senderId);
  return (
    <View style={styles.line}>
      <Avatar name={name} size="sm" />
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <SentTime at={at} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingBottom: space.xs },
  name: { flexShrink: 1 },
}));
