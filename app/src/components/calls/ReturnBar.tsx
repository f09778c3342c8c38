import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinFacts } from '@/i18n/direction';
import { makeStyles } from '@/theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface ReturnBarProps {
  icon: IconName;
  label: string;
  /** What pressing it does. */
  action: string;
  /** Those that are not text are left out. */
  facts: unknown[];
  onPress: () => void;
  children?: ReactNode;
}

/** Stands above every screen during a call or a meeting, and leads back to it. */
export function ReturnBar({ icon, label, action, facts, onPress, children }: ReturnBarProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const words = joinFacts(facts.filter((fact) => typeof fact === 'string'));
  return (
    <View role="region" aria-label={label} style={[styles.ground, { paddingTop: top }]}>
      <Touchable aria-label={`${action}: ${words}`} onPress={onPress} style={styles.bar}>
        <Icon name={icon} size="sm" tone="onFill" />
        <Text variant="label" tone="onFill" numberOfLines={1} style={styles.words}>
          {words}
        </Text>
        {children}
        <Icon name="expand-outline" size="sm" tone="onFill" />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, line }) => ({
  ground: { backgroundColor: colors.good },
  bar: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    outlineColor: colors.onFill,
    outlineOffset: -line.thick,
  },
  words: { flex: 1 },
}));
