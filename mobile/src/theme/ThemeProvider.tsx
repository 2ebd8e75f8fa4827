import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './palettes';
import { useAppearanceStore } from '../stores/appearance';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const theme = (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;

  // Keyboards, dialogs and pickers are native, so they follow the native scheme and not this context.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  // The root view is visible behind screen and keyboard transitions.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
