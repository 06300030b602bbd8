import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useSettings } from '@/lib/stores/settings';
import { buildTheme, ThemeContext } from '@/lib/theme';
import { applyToSystem } from '@/lib/theme/system';

/** Gives the chosen appearance and accent to our parts, the navigators' and the system's. */
export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const appearance = useSettings((settings) => settings.appearance);
  const accent = useSettings((settings) => settings.accent);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => buildTheme(scheme, accent), [scheme, accent]);

  const navigationTheme = useMemo(() => {
    const base = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { accent: primary, page: background, bar: card, text, hairline: border } = theme.colors;
    return { ...base, colors: { primary, background, card, text, border, notification: primary } };
  }, [theme]);

  useEffect(() => applyToSystem(theme, appearance === 'system'), [theme, appearance]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </ThemeContext>
  );
}
