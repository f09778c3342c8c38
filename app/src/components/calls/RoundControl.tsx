import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fixedShapeTextScale, makeStyles } from '@/theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface RoundControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes it a switch. */
  on?: boolean;
  /** The large, coloured buttons that take and end a call. `leave` has the usual size. */
  kind?: 'accept' | 'end' | 'leave';
  disabled?: boolean;
}

/** A round button of a call, with its name below. */
export function RoundControl({ icon, label, on, kind, ...control }: RoundControlProps): ReactElement {
  const styles = useStyles();
  const role = on === undefined ? 'button' : 'switch';
  const isLarge = kind === 'accept' || kind === 'end';
  return (
    <Touchable feedback="fade" role={role} aria-checked={on} aria-label={label} style={styles.target} {...control}>
      <View style={[styles.disc, on && styles.on, isLarge && styles.large, kind && styles[kind]]}>
        <View style={kind === 'end' && icon === 'call' && styles.hungUp}>
          <Icon name={icon} size={isLarge ? 'xl' : 'lg'} tone={kind ? 'onFill' : on ? 'onInverse' : 'primary'} />
        </View>
      </View>
      <Text
        variant={isLarge ? 'small' : 'caption'}
        centered
        selectable={false}
        maxFontSizeMultiplier={fixedShapeTextScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  target: { flex: 1, alignItems: 'center', gap: space.sm, borderRadius: radius.md },
  disc: {
    width: size.callControl,
    height: size.callControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
  on: { backgroundColor: colors.inverse },
  large: { width: size.callKey + space.sm, height: size.callKey + space.sm },
  accept: { backgroundColor: colors.good },
  end: { backgroundColor: colors.danger },
  leave: { backgroundColor: colors.danger },
  hungUp: { transform: [{ rotate: '135deg' }] },
}));
