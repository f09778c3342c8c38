import type { ChatLine } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { SentTime } from '../chat/SentTime';
import { Text } from '../common/Text';
import { LinkedWords } from '../texts/LinkedWords';

interface ChatLineRowProps {
  line: ChatLine;
  isMine: boolean;
}

/** One message of a meeting's chat, as plain text. */
export function ChatLineRow({ line: { name, body, createdAt }, isMine }: ChatLineRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isMine && styles.bubble]}>
      {!isMine && (
        <View style={styles.sender}>
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <SentTime at={createdAt} />
        </View>
      )}
      <Text selectable tone={isMine ? 'onInverse' : 'primary'}>
        <LinkedWords text={body} />
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: { marginVertical: space.xs, paddingVertical: space.xs },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.bubble,
    borderBottomRightRadius: radius.bubbleTail,
    backgroundColor: colors.inverse,
  },
  sender: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  name: { flexShrink: 1 },
}));
