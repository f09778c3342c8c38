import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from '../common/Text';

interface TooltipProps {
  text: string;
  /** The edge of its parent that it lines up with. */
  side: 'left' | 'right';
}

/** A note above its parent, for the mouse. The parent's own name says the same to a screen reader. */
export function Tooltip({ text, side }: TooltipProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.place, styles[side]]}>
      <Text variant="caption" tone="onInverse" style={styles.note}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  place: { position: 'absolute', bottom: '100%', width: size.menu, paddingBottom: space.xs, pointerEvents: 'none' },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
  note: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.inverse,
  },
}));
