import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Draws what `notify()` says. Mounted once, at the root. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { size, space, motion } = useTheme();
  const { top } = useSafeAreaInsets();
  const draw = ({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null =>
    isVisible ? (
      <View role="alert" style={styles.toast}>
        {type === 'error' && <Icon name="alert-circle-outline" tone="onInverse" />}
        <Text variant="label" tone="onInverse" style={styles.text}>
          {text1}
        </Text>
      </View>
    ) : null;
  return (
    <Toast
      type="info"
      config={{ info: draw, error: draw }}
      topOffset={top + size.header + space.sm}
      visibilityTime={motion.notice}
    />
  );
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  toast: {
    maxWidth: size.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.inverse,
  },
  text: { flexShrink: 1 },
}));
