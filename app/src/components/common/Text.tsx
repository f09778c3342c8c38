import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, toneColors, useTheme, type TextVariant, type Tone, type Weight } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: Weight;
  centered?: boolean;
}

/** All text in the app, in one of the theme's sizes and tones. */
export function Text({
  variant = 'body',
  tone = 'primary',
  weight,
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors, fonts } = useTheme();
  const styles = useStyles();
  const look = { color: colors[toneColors[tone]], ...(weight && { fontFamily: fonts[weight] }) };
  return <NativeText {...rest} style={[styles[variant], look, centered && styles.centered, style]} />;
}

const useStyles = makeStyles(({ typography }) => ({ ...typography, centered: { textAlign: 'center' } }));
