import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface NotePillProps {
  label: string;
  /** Makes it a switch. */
  checked?: boolean;
  onPress: () => void;
}

/** A choice in the note above the composer. Two fit side by side on a phone. */
export function NotePill({ label, checked, onPress }: NotePillProps): ReactElement {
  const styles = useStyles();
  const role = checked === undefined ? 'button' : 'switch';
  return (
    <Touchable role={role} aria-checked={checked} feedback="fade" onPress={onPress} style={styles.target}>
      <View style={[styles.pill, checked && styles.checked]}>
        <Text variant="caption" weight="medium" tone={checked ? 'onFill' : 'primary'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  target: { maxWidth: '100%', minHeight: size.touch, justifyContent: 'center', borderRadius: radius.round },
  pill: {
    justifyContent: 'center',
    minHeight: size.compact,
    paddingHorizontal: space.md,
    borderWidth: line.thin,
    borderColor: colors.fieldBorder,
    borderRadius: radius.round,
  },
  checked: { borderColor: colors.danger, backgroundColor: colors.danger },
}));
