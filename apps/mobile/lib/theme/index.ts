import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { buildTheme, type Theme } from './theme';

export { buildTheme, type Ink, type Theme, tint } from './theme';

export const ThemeContext = createContext(buildTheme('dark', 'amber'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** `const useStyles = themedStyles(({ colors }) => ({ … }))`: a style sheet built once for each theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
