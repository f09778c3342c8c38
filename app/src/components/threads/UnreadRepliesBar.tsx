import type { ReactElement } from 'react';
import { makeStyles } from '@/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface UnreadRepliesBarProps {
  label: string;
  onPress: () => void;
}

/** A quiet strip under the header that leads to replies which I have not read. */
export function UnreadRepliesBar({ label, onPress }: UnreadRepliesBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable feedback="fade" aria-label={label} onPress={onPress} style={styles.bar}>
      <Icon name="chatbubbles-outline" size="sm" tone="accent" />
      <Text variant="label" tone="accent" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size="sm" tone="accent" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size, space, line }) => ({
  bar: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.accentTint,
    outlineOffset: -line.thick,
  },
  label: { flex: 1 },
}));
