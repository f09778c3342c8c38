import { Platform } from 'react-native';
import { textScale, themeTextScale } from './textScale';

/** Each weight is a family of its own, so styles never set `fontWeight`. */
export const fonts = {
  light: 'Lexend_300Light',
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semibold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
  /** Left to choose, a browser on Linux draws many emoji as plain outlines. */
  emoji: Platform.select({ web: '"Apple Color Emoji", "Segoe UI Emoji", "Noto Color Emoji", sans-serif' }),
  mono: Platform.select({ ios: 'Menlo', android: 'monospace', default: 'ui-monospace, Menlo, Consolas, monospace' }),
};
export type Weight = keyof typeof fonts;

const usual = {
  wordmark: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 48, letterSpacing: -1.5 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 28 },
  /** Header titles and buttons. */
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  message: { fontFamily: fonts.light, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  section: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
  /** Tab names and badges. */
  tiny: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  code: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20 },
  emoji: { fontFamily: fonts.emoji, fontSize: 24, lineHeight: 32 },
  /** A message of emoji alone. */
  largeEmoji: { fontFamily: fonts.emoji, fontSize: 40, lineHeight: 52 },
} as const;
export type TextVariant = keyof typeof usual;

type Sizes = { fontSize: number; lineHeight: number };
type Typography = { [Variant in TextVariant]: Omit<(typeof usual)[Variant], keyof Sizes> & Sizes };

function sizesAt(variant: TextVariant, scale: number): Sizes {
  const { fontSize, lineHeight } = usual[variant];
  return { fontSize: fontSize * scale, lineHeight: Math.round(lineHeight * scale) };
}

export const typography = Object.fromEntries(
  Object.entries(usual).map(([variant, look]) => [
    variant,
    { ...look, ...sizesAt(variant as TextVariant, themeTextScale) },
  ]),
) as Typography;

/** What is large already grows less with the system's text size. */
export const largestScales: Partial<Record<TextVariant, number>> = { title: 1.3, heading: 1.7, largeEmoji: 1.5 };

/** The smaller sizes for text that may not grow as far as the theme has enlarged it. */
export function sizeHeldTo(variant: TextVariant, largest = Infinity): Sizes | undefined {
  return largest < themeTextScale ? sizesAt(variant, largest) : undefined;
}

/** From here on, parts that usually share a line take one each. */
export const largeText = textScale >= 1.5;

/** How far the system's text size may enlarge text that sits in a fixed shape, such as a badge. */
export const fixedShapeTextScale = 1.2;
