import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Theme } from './theme';

/** Matches what the system draws for us, such as tab bars, pickers and the window behind a sheet. */
export function applyToSystem({ scheme, colors }: Theme, followsSystem: boolean): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  void setBackgroundColorAsync(colors.page);
}
