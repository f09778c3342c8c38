export { toneColors, type Tone } from './colors';
export { breakpoints } from './spacing';
export { makeStyles, ThemeContext, themes, useTheme, type Theme } from './theme';
export { fixedShapeTextScale, type TextVariant, type Weight } from './typography';
export { motion } from './motion';
