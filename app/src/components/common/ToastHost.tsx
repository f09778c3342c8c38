import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { isVeiled, useLock } from '@/stores/lockStore';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Draws notices and alerts. Mounted once, at the root. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { size, space, motion } = useTheme();
  const { top } = useSafeAreaInsets();
  const veiled = useLock(isVeiled);
  const draw = ({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null =>
    isVisible && !veiled ? (
      <View role="alert" style={styles.toast}>
        {type === 'error' && <Icon name="alert-circle-outline" tone="onInverse" />}
        <Text variant="label" tone="onInverse" style={styles.text}>
          {text1}
        </Text>
      </View>
    ) : null;
  const drawAlert = ({ text1, text2, isVisible, onPress }: ToastConfigParams<unknown>): ReactElement | null =>
    isVisible && !veiled ? (
      <View role="alert" style={styles.alert}>
        <Touchable feedback="fade" style={styles.toast} onPress={onPress}>
          <View style={styles.words}>
            <Text variant="label" tone="onInverse" numberOfLines={text2 ? 1 : 2}>
              {text1}
            </Text>
            {text2 ? (
              <Text variant="small" tone="onInverse" numberOfLines={2}>
                {text2}
              </Text>
            ) : null}
          </View>
        </Touchable>
      </View>
    ) : null;
  return (
    <Toast
      type="info"
      config={{ info: draw, error: draw, alert: drawAlert }}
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
  alert: { width: '100%', maxWidth: size.dialog },
  words: { flex: 1, gap: space.xxs },
}));
