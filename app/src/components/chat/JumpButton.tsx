import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Column } from './Column';

interface JumpButtonProps {
  unreadCount: number;
  onPress: () => void;
}

/** Floats over the foot of the timeline while the newest message is out of view. */
export function JumpButton({ unreadCount, onPress }: JumpButtonProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const label = unreadCount > 0 ? t('jumpToUnread', { count: unreadCount }) : t('jumpToLatest');
  return (
    <View style={styles.layer}>
      <Column style={styles.column}>
        <Touchable feedback="fade" aria-label={label} onPress={onPress} style={styles.button}>
          <Badge count={unreadCount} />
          <Icon name="arrow-down" />
        </Touchable>
      </Column>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  // Above a hovered row, which is lifted over its neighbours.
  layer: { zIndex: 2, position: 'absolute', left: 0, right: 0, bottom: space.md, pointerEvents: 'box-none' },
  column: { alignItems: 'flex-end', pointerEvents: 'box-none' },
  button: {
    height: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md - line.thin,
    borderRadius: radius.round,
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
}));
