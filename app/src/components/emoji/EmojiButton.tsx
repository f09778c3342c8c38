import type { ComponentProps, ReactElement } from 'react';
import { makeStyles } from '@/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface EmojiButtonProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  emoji: string;
  marked?: boolean;
}

/** One emoji in a touch target. */
export function EmojiButton({ emoji, marked, style, ...rest }: EmojiButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...rest} style={[styles.target, marked && styles.marked, style]}>
      <Text variant="emoji" allowFontScaling={false} selectable={false}>
        {emoji}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size, radius, line }) => ({
  target: {
    minWidth: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  marked: { backgroundColor: colors.accentTint, borderWidth: line.thin, borderColor: colors.accent },
}));
