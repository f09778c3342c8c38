import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { applySystemLook } from '@/device/systemLook';
import { useThemeChoice } from '@/stores/themeStore';
import { ThemeContext, themes } from '@/theme';

interface ThemeRootProps {
  children: ReactNode;
}

/** Hands down the chosen theme, or the system's, and makes the system's own surfaces match. */
export function ThemeRoot({ children }: ThemeRootProps): ReactElement {
  const choice = useThemeChoice((state) => state.choice);
  const system = useColorScheme();
  const dark = (choice === 'system' ? system : choice) === 'dark';
  const theme = dark ? themes.dark : themes.light;
  useLayoutEffect(() => applySystemLook(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
