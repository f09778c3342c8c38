import { isBlank, type Quote } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenMessage } from '@/hooks/chat/useOpenMessage';
import { useSenderName } from '@/hooks/chat/usePersonName';
import { useConversationFact } from '@/hooks/messaging/useConversationFact';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { makeStyles } from '@/theme';
import { RowButton } from '../actions/RowButton';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { MessageFiles } from '../files/MessageFiles';
import { MessageBody } from './MessageBody';
import { QuoteBlock } from './QuoteBlock';

interface MessageQuoteProps {
  /** The message that holds the quote. */
  messageId: string;
  quote: Quote;
  forwarded: boolean;
}

/** A quote, which leads to its original, or a forward in full, which names its source only to those who are in it. */
export function MessageQuote({ messageId, quote, forwarded }: MessageQuoteProps): ReactElement {
  const { t } = useTranslation('actions');
  const styles = useStyles();
  const openMessage = useOpenMessage();
  const author = useSenderName()(quote);
  const source = useConversationFact(quote.conversationId, useConversationTitle());
  if (!forwarded) {
    return (
      <RowButton onPress={() => openMessage(quote)} style={styles.quote}>
        <QuoteBlock quote={quote} />
      </RowButton>
    );
  }
  const heading = (
    <>
      <Icon name="arrow-redo-outline" size="sm" tone="secondary" />
      <Text variant="caption" tone={source ? 'accent' : 'secondary'} numberOfLines={1} style={styles.source}>
        {source ? t('forwarded.from', { source }) : t('forwarded.plain')}
      </Text>
    </>
  );
  return (
    <View style={styles.card}>
      {source ? (
        <RowButton onPress={() => openMessage(quote)}>{heading}</RowButton>
      ) : (
        <View style={styles.heading}>{heading}</View>
      )}
      <Text variant="label">{author}</Text>
      {(quote.deleted || !isBlank(quote.body)) && (
        <MessageBody body={quote.body} deleted={quote.deleted} inBubble={false} />
      )}
      {quote.attachments && !quote.deleted && <MessageFiles messageId={messageId} files={quote.attachments} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  quote: { maxWidth: '85%', paddingVertical: space.xs },
  card: {
    maxWidth: '100%',
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    borderRadius: radius.md,
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  heading: { minHeight: size.compact, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  source: { flexShrink: 1 },
}));
