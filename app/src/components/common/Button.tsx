import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { largeText, makeStyles, toneColors, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const tones = {
  primary: 'onFill',
  inverse: 'onInverse',
  secondary: 'primary',
  danger: 'onFill',
  link: 'accent',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof tones;
  /** A small pill, for title bars and rows. Its touch target stays full size. */
  compact?: boolean;
  icon?: IconName;
  /** With large text the icon stands alone, which leaves room for a title beside it. */
  yields?: boolean;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone is ambiguous. */
  spokenLabel?: string;
}

/** A labelled action. A screen has at most one `primary`. */
export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', compact, icon, yields, busy, disabled, spokenLabel = label } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const iconOnly = yields && largeText;
  const tone = tones[variant];
  return (
    <Touchable
      feedback="fade"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={styles.target}
    >
      <View style={[styles.shape, compact && styles.compact, iconOnly && styles.round, styles[variant]]}>
        {busy && <ActivityIndicator aria-hidden color={colors[toneColors[tone]]} />}
        {icon && !busy && <Icon name={icon} size={compact ? 'sm' : 'md'} tone={tone} />}
        {!iconOnly && (
          <Text variant={compact ? 'label' : 'strong'} weight="semibold" tone={tone} centered style={styles.label}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.sm },
  shape: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  compact: {
    minHeight: size.compact,
    marginVertical: space.xxs,
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
  round: { minWidth: size.touch, minHeight: size.touch, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  inverse: { backgroundColor: colors.inverse },
  secondary: { backgroundColor: colors.raised, borderWidth: line.thin, borderColor: colors.border },
  danger: { backgroundColor: colors.danger },
  link: { paddingHorizontal: space.sm },
}));
