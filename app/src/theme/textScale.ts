import { PixelRatio } from 'react-native';

/** The text size that the person has chosen for their device, as a multiple of the usual one. */
export const textScale: number = PixelRatio.getFontScale();

/** How much of that the theme must apply. A phone enlarges text by itself. */
export const themeTextScale: number = 1;
