import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { largestScales, makeStyles, sizeHeldTo, toneColors, useTheme } from '@/theme';
import type { TextVariant, Tone, Weight } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: Weight;
  centered?: boolean;
  /** Paragraphs that somebody wrote, which start at the right in Arabic or Hebrew. Other text stays in its column. */
  prose?: boolean;
}

/** All text in the app, in one of the theme's sizes and tones. */
export function Text(props: TextProps): ReactElement {
  const { variant = 'body', tone = 'primary', weight, centered, prose = variant === 'message', style, ...rest } = props;
  const { colors, fonts } = useTheme();
  const styles = useStyles();
  const largest = rest.allowFontScaling === false ? 1 : (rest.maxFontSizeMultiplier ?? largestScales[variant]);
  const look = {
    color: colors[toneColors[tone]],
    ...(weight && { fontFamily: fonts[weight] }),
    ...sizeHeldTo(variant, largest),
  };
  const { flex, flexShrink } = StyleSheet.flatten(style) ?? {};
  const alignment = centered ? styles.centered : !prose && styles.atLeft;
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={largest}
      style={[styles[variant], alignment, (flex ?? flexShrink) ? styles.yielding : null, look, style]}
    />
  );
}

const useStyles = makeStyles(({ typography }) => ({
  ...typography,
  // A browser would let a long word hold it open.
  yielding: { minWidth: 0 },
  atLeft: { textAlign: 'left' },
  centered: { textAlign: 'center' },
}));
