import { createContext, useContext, type ReactNode } from 'react';
import { themes, type ColorScheme, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(themes.light);

export function ThemeProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
