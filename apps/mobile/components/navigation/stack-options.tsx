import type { NativeStackNavigationOptions } from 'expo-router';
import { Platform } from 'react-native';
import { FONTS, TYPE } from '@/constants/type';
import { useTheme } from '@/lib/theme';
import { BackButton } from './BackButton';

const WEB = Platform.OS === 'web';

/**
 * On the web an ordinary route hides the one beneath it, whose list then measures every row as empty and
 * mounts hundreds. A transparent presentation with an opaque page leaves it laid out.
 */
const OVER_THE_LAST = { presentation: 'transparentModal' } as const;

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    headerStyle: { backgroundColor: colors.bar },
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerTitleStyle: { color: colors.text, fontFamily: FONTS.semibold, fontSize: TYPE.heading.fontSize },
    headerTintColor: colors.accent,
    headerBackButtonDisplayMode: 'minimal',
    contentStyle: { backgroundColor: colors.page },
    ...(WEB && {
      ...OVER_THE_LAST,
      headerLeft: ({ canGoBack }) => (canGoBack ? <BackButton /> : null),
    }),
  };
}

/** A long, scrolling detail. */
export const MODAL: NativeStackNavigationOptions = {
  ...(WEB ? OVER_THE_LAST : { presentation: 'modal' }),
  headerBackVisible: false,
  headerLeft: () => <BackButton />,
};

/** A short detail. */
export const SHEET: NativeStackNavigationOptions =
  Platform.OS === 'ios'
    ? { ...MODAL, presentation: 'formSheet', sheetGrabberVisible: true, sheetAllowedDetents: [0.75, 1] }
    : MODAL;
