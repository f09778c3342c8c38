import { type Quote } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSenderName } from '@/hooks/chat/usePersonName';
import { useExcerpt } from '@/hooks/messaging/useExcerpt';
import { makeStyles } from '@/theme';
import { describeFiles } from '@/utils/fileKinds';
import { Text } from '../common/Text';
import { FileBadge } from '../files/FileBadge';

interface QuoteBlockProps {
  quote: Pick<Quote, 'senderId' | 'appName' | 'body' | 'attachments'> & { deleted?: boolean };
  lines?: number;
}

/** Who wrote a message and how it begins, beside a rule. */
export function QuoteBlock({ quote, lines = 2 }: QuoteBlockProps): ReactElement {
  const { body, deleted, attachments } = quote;
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const excerptOf = useExcerpt();
  const name = useSenderName()(quote);
  return (
    <View style={styles.quote}>
      {!deleted && attachments?.[0] && <FileBadge file={attachments[0]} />}
      <View style={styles.words}>
        <Text variant="caption" weight="medium" numberOfLines={1}>
          {name}
        </Text>
        <Text prose variant="small" tone="secondary" numberOfLines={lines} style={deleted && styles.deleted}>
          {deleted ? t('message.deleted') : excerptOf(body).trim() || describeFiles(attachments)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, line }) => ({
  quote: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderLeftWidth: line.thick,
    borderColor: colors.accent,
  },
  words: { flexShrink: 1, gap: space.xxs },
  deleted: { fontStyle: 'italic' },
}));
