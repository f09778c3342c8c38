import { filesOf, findHighlights, type Message, type Phrase } from '@bpc/protocol';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useExcerpt } from '@/hooks/messaging/useExcerpt';
import { elementIdOf } from '@/hooks/search/resultRows';
import { makeStyles } from '@/theme';
import { snippetOf } from '@/utils/snippet';
import { MessageSummary } from '../chat/MessageSummary';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Highlighted } from './Highlighted';

interface MessageResultProps {
  message: Message;
  phrases: Phrase[];
  chosen: boolean;
  onOpen: (message: Message) => void;
}

/** A found message: the words around its match, and the files that match, or else its first. */
export const MessageResult = memo(function MessageResult(props: MessageResultProps): ReactElement {
  const { message, phrases, chosen, onOpen } = props;
  const styles = useStyles();
  const excerptOf = useExcerpt();
  const matches = (text: string): boolean => findHighlights(text, phrases).length > 0;
  const texts = [message.body, message.quote?.body ?? ''].map(excerptOf);
  const snippet = snippetOf(texts.find(matches) ?? texts.find(Boolean) ?? '', phrases);
  const names = [...new Set(filesOf(message).map(({ fileName }) => fileName))];
  const files = names.some(matches) ? names.filter(matches) : names.slice(0, 1);
  return (
    <MessageSummary
      id={elementIdOf(message.id)}
      message={message}
      current={chosen}
      spoken={[snippet, ...files].filter(Boolean).join(', ')}
      preview={<Highlighted text={snippet} phrases={phrases} />}
      details={files.map((name) => (
        <View key={name} style={styles.file}>
          <Icon name="document-outline" size="sm" tone="secondary" />
          <Text variant="small" numberOfLines={2} style={styles.name}>
            <Highlighted text={snippetOf(name, phrases)} phrases={phrases} />
          </Text>
        </View>
      ))}
      onPress={() => onOpen(message)}
    />
  );
});

const useStyles = makeStyles(({ space }) => ({
  file: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xxs },
  name: { flex: 1 },
}));
