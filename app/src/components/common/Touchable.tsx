import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { pressOnSpace } from '@/device/spaceKey';
import { makeStyles } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** `tint` shades a clear background; `fade` dims a filled shape. */
  feedback?: 'tint' | 'fade';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: a button by default, which shows hover, press and keyboard focus. */
export function Touchable({ feedback = 'tint', role = 'button', style, ...rest }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && !rest.disabled && pressOnSpace(rest.onPress))}
      {...rest}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.base,
        hovered && styles[`${feedback}Hovered`],
        style,
        pressed && styles[`${feedback}Pressed`],
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors, opacity }) => ({
  base: { outlineColor: colors.accentText },
  tintHovered: { backgroundColor: colors.hovered },
  tintPressed: { backgroundColor: colors.pressed },
  fadeHovered: { opacity: opacity.hovered },
  fadePressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
