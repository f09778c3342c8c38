export { toneColors, type Tone } from './colors';
export { breakpoints } from './spacing';
export { makeStyles, ThemeContext, themes, useTheme, type Theme } from './theme';
export { fixedShapeTextScale, largestScales, largeText, sizeHeldTo, type TextVariant, type Weight } from './typography';
export { textScale } from './textScale';
export { motion } from './motion';
export { keepingShare, wrappingRow } from './rows';
