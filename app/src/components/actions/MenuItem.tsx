import type { ReactElement } from 'react';
import { byTouch } from '@/device/pointer';
import type { MessageAction } from '@/hooks/actions/useMessageActions';
import { makeStyles } from '@/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface MenuItemProps {
  action: MessageAction;
  onPress: () => void;
}

/** One line of a message's menu, with its key where there is a keyboard. */
export function MenuItem({ action: { name, icon, label, keys }, onPress }: MenuItemProps): ReactElement {
  const styles = useStyles();
  const danger = name === 'delete';
  return (
    <Touchable role="menuitem" aria-label={label} onPress={onPress} style={styles.item}>
      <Icon name={icon} tone={danger ? 'danger' : 'secondary'} />
      <Text variant={byTouch ? 'body' : 'small'} tone={danger ? 'danger' : 'primary'} style={styles.label}>
        {label}
      </Text>
      {!byTouch && (
        <Text aria-hidden variant="caption" tone="faint">
          {keys[0]}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, space, radius, line }) => ({
  item: {
    minHeight: byTouch ? size.touch : size.compact,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    outlineOffset: -line.thick,
  },
  label: { flex: 1 },
}));
