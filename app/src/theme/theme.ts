import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette, type Scheme } from './colors';
import { motion } from './motion';
import { line, opacity, radius, size, space } from './spacing';
import { fonts, typography } from './typography';

const measures = { fonts, typography, space, radius, line, size, opacity, motion };

export type Theme = typeof measures & { scheme: Scheme; colors: Palette };

export const themes: Record<Scheme, Theme> = {
  light: { ...measures, scheme: 'light', colors: palettes.light },
  dark: { ...measures, scheme: 'dark', colors: palettes.dark },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Turns themed styles into a hook. Each scheme's sheet is built once, for all instances. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (theme: Theme): Styles => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
