const usualFontSize = 16;
const chosen = parseFloat(getComputedStyle(document.documentElement).fontSize) / usualFontSize;

export const textScale: number = chosen;

/** A browser leaves sizes in pixels as they are, so the theme applies all of it. */
export const themeTextScale: number = chosen;
