import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import { menuTriggerProps } from '@/device/keys';
import { makeStyles } from '@/theme';
import { Touchable } from '../common/Touchable';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  id?: string;
  leading: ReactNode;
  children: ReactNode;
  trailing?: ReactNode;
  /** Open beside the list, or reached by the arrow keys. */
  current?: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** Called on a long press, a right click or the menu's key. */
  onMenu?: () => void;
}

/** The frame of a row in a list of conversations or people: an avatar, two lines, and a rounded tint. */
export function ListRow({ leading, children, trailing, current, onMenu, ...control }: ListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...control}
      {...(onMenu && menuTriggerProps(onMenu))}
      onLongPress={onMenu}
      aria-current={current}
      style={[styles.row, current && styles.current]}
    >
      {leading}
      <View style={styles.lines}>{children}</View>
      {trailing}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, line }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.md,
    outlineOffset: -line.thick,
  },
  current: { backgroundColor: colors.selected },
  lines: { flex: 1 },
}));
