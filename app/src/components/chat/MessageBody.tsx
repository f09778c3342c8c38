import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { byTouch } from '@/device/pointer';
import { makeStyles } from '@/theme';
import { isOnlyEmoji } from '@/utils/emoji';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { MarkupText } from '../markup/MarkupText';

const longLines = 16;
const longLength = 1500;

interface MessageBodyProps {
  body: string;
  deleted: boolean;
  inBubble: boolean;
}

/** What a message says. A long one shows its beginning until it is asked for whole. */
export function MessageBody({ body, deleted, inBubble }: MessageBodyProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const [expanded, setExpanded] = useState(false);
  if (deleted) {
    return (
      <Text variant="message" tone="faint" style={styles.deleted}>
        {t('message.deleted')}
      </Text>
    );
  }
  if (isOnlyEmoji(body))
    return (
      <Text variant="largeEmoji" selectable={!byTouch}>
        {body.trim()}
      </Text>
    );
  const beginning = body.split('\n', longLines).join('\n');
  const long = body.length > Math.min(beginning.length, longLength);
  const collapsed = long && !expanded;
  return (
    <>
      <View style={inBubble && styles.bubble}>
        <View style={collapsed && styles.collapsed}>
          <MarkupText body={collapsed ? beginning : body} inverse={inBubble} />
        </View>
      </View>
      {long && (
        <View style={styles.toggle}>
          <Button
            compact
            variant="secondary"
            icon={expanded ? 'chevron-up' : 'chevron-down'}
            label={t(expanded ? 'message.showLess' : 'message.showMore')}
            onPress={() => setExpanded(!expanded)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  deleted: { fontStyle: 'italic' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.bubble,
    borderBottomRightRadius: radius.bubbleTail,
    backgroundColor: colors.inverse,
  },
  collapsed: { maxHeight: size.collapsedMessage, overflow: 'hidden' },
  toggle: { flexDirection: 'row' },
}));
