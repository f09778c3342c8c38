import type { SmsMessage } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinFacts } from '@/i18n/direction';
import { makeStyles } from '@/theme';
import { clock } from '@/utils/listTime';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { LinkedWords } from './LinkedWords';

interface TextBubbleProps {
  text: SmsMessage;
  /** Left out where a failed text cannot be sent again. */
  onRetry?: () => void;
}

/** One text, word for word, over its time and how its delivery stands. */
export function TextBubble({ text, onRetry }: TextBubbleProps): ReactElement {
  const { t } = useTranslation('texts');
  const styles = useStyles();
  const { body, direction, status, failure, autoReply, createdAt } = text;
  const mine = direction === 'outbound';
  const facts = [
    autoReply && t('thread.autoReply'),
    clock.format(new Date(createdAt)),
    status === 'failed' ? t(`failure.${failure ?? 'undeliverable'}`) : status !== 'received' && t(`status.${status}`),
  ];
  return (
    <View style={[styles.row, mine && styles.right]}>
      <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
        <Text selectable variant="message" tone={mine ? 'onInverse' : 'primary'}>
          <LinkedWords text={body} />
        </Text>
      </View>
      <Text role={failure ? 'alert' : undefined} variant="caption" tone={failure ? 'danger' : 'faint'}>
        {joinFacts(facts)}
      </Text>
      {failure && onRetry && (
        <Button compact variant="secondary" icon="refresh" label={t('thread.retry')} onPress={onRetry} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  row: { alignItems: 'flex-start', gap: space.xs, paddingVertical: space.xs + space.xxs },
  right: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.bubble,
  },
  mine: { borderBottomRightRadius: radius.bubbleTail, backgroundColor: colors.inverse },
  theirs: { borderBottomLeftRadius: radius.bubbleTail, backgroundColor: colors.selected },
}));
