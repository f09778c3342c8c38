import type { Reaction } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { onHold } from '@/device/longPress';
import { byTouch } from '@/device/pointer';
import { useRowTabIndex } from '@/hooks/actions/rowFocus';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useMyId } from '@/hooks/session/useWorkspace';
import { joinNames } from '@/i18n/direction';
import { makeStyles } from '@/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Tooltip } from './Tooltip';

const namesShown = 8;

interface ReactionChipProps {
  reaction: Reaction;
  /** The side of the timeline that its message is on. */
  side: 'left' | 'right';
  onPress: () => void;
  onShowWho: () => void;
}

/** An emoji and how many chose it, in the accent if I did. Hovering or holding it says who. */
export function ReactionChip({
  reaction: { emoji, userIds },
  side,
  onPress,
  onShowWho,
}: ReactionChipProps): ReactElement {
  const { t } = useTranslation(['actions', 'chat']);
  const styles = useStyles();
  const myId = useMyId();
  const nameOf = usePersonName();
  const [hovered, setHovered] = useState(false);
  const mine = userIds.includes(myId);
  const named = userIds.slice(0, namesShown).map((id) => (id === myId ? t('chat:you') : nameOf(id)));
  const rest = userIds.length - named.length;
  const names = joinNames([...named, ...(rest > 0 ? [t('chat:others', { count: rest })] : [])]);
  return (
    <Touchable
      feedback="fade"
      aria-label={t('reactions.chip', { emoji, count: userIds.length, names })}
      aria-pressed={mine}
      tabIndex={useRowTabIndex()}
      onPress={onPress}
      {...onHold(onShowWho)}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={styles.target}
    >
      <View style={[styles.chip, mine && styles.mine]}>
        <Text variant="label" weight="emoji" selectable={false}>
          {emoji}
        </Text>
        <Text variant="label" selectable={false}>
          {userIds.length}
        </Text>
      </View>
      {hovered && <Tooltip text={names} side={side} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  // Undimmed, or its tooltip would show the text behind it.
  target: {
    minHeight: byTouch ? size.touch : size.compact,
    justifyContent: 'center',
    borderRadius: radius.round,
    opacity: 1,
  },
  chip: {
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.round,
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  mine: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
