import { badgeCount } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SwitcherTarget } from '@/hooks/shortcuts/useSwitcherTargets';
import { makeStyles } from '@/theme';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ConversationAvatar } from '../conversations/ConversationAvatar';

interface SwitcherRowProps {
  elementId: string;
  target: SwitcherTarget;
  /** Enter opens this one. */
  chosen: boolean;
  onPress: () => void;
}

/** One place to go to. The focus stays in the switcher's field. */
export function SwitcherRow({ elementId, target, chosen, onPress }: SwitcherRowProps): ReactElement {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const { title, conversation } = target;
  const count = conversation ? badgeCount(conversation) : 0;
  return (
    <Touchable
      id={elementId}
      role="option"
      tabIndex={-1}
      aria-selected={chosen}
      aria-label={count > 0 ? `${title}, ${t('list.unread', { count })}` : title}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      {conversation ? (
        <ConversationAvatar conversation={conversation} title={title} />
      ) : (
        <Avatar userId={target.id} name={title} />
      )}
      <Text weight={count > 0 ? 'semibold' : 'regular'} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Badge count={count} mention={Boolean(conversation?.mentionCount)} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + space.xxs,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.accentTint },
  title: { flex: 1 },
}));
