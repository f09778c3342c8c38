import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface FactRowProps {
  icon: IconName;
  text: string;
  detail?: string;
  /** Cuts a long text short. */
  lines?: number;
  onPress?: () => void;
}

/** One line of the caller card. */
export function FactRow({ icon, text, detail, lines, onPress }: FactRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} tone="secondary" />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={lines}>
          {text}
        </Text>
        {detail ? (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-forward" size="sm" tone="secondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, space, radius }) => ({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.sm,
  },
  words: { flex: 1 },
}));
