import { limits } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fixedShapeTextScale, makeStyles } from '@/theme';
import { Text } from './Text';

interface BadgeProps {
  count: number;
  /** Marks the count with an @. */
  mention?: boolean;
  /** Grey, for what does not ask for attention. */
  quiet?: boolean;
}

/** A count in a small pill, or nothing at zero. The control that holds it says the count in its own name. */
export function Badge({ count, mention, quiet }: BadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  const shown = count < limits.unreadCount ? count : `${limits.unreadCount - 1}+`;
  return (
    <View aria-hidden style={[styles.pill, quiet && styles.quiet]}>
      <Text
        variant="tiny"
        weight="bold"
        tone={quiet ? 'primary' : 'onFill'}
        maxFontSizeMultiplier={fixedShapeTextScale}
      >
        {mention ? `@ ${shown}` : shown}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  pill: {
    minWidth: size.badge,
    height: size.badge,
    paddingHorizontal: space.xs + space.xxs,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  quiet: { backgroundColor: colors.selected },
}));
