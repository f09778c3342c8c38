import { plainText, type Quote } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useReferenceLabel } from '@/hooks/messaging/useReferenceLabel';
import { makeStyles } from '@/theme';
import { Text } from '../common/Text';

interface QuoteBlockProps {
  quote: Pick<Quote, 'senderId' | 'body'> & { deleted?: boolean };
  lines?: number;
}

/** Who wrote a message and how it begins, beside a rule. */
export function QuoteBlock({ quote: { senderId, body, deleted }, lines = 2 }: QuoteBlockProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const label = useReferenceLabel();
  const name = usePersonName()(senderId);
  return (
    <View style={styles.quote}>
      <Text variant="caption" weight="medium" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="small" tone="secondary" numberOfLines={lines} style={deleted && styles.deleted}>
        {deleted ? t('message.deleted') : plainText(body, label)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, line }) => ({
  quote: {
    flexShrink: 1,
    gap: space.xxs,
    paddingLeft: space.md,
    borderLeftWidth: line.thick,
    borderColor: colors.accent,
  },
  deleted: { fontStyle: 'italic' },
}));
