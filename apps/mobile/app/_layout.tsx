import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppTheme } from '@/components/navigation/AppTheme';
import { RootStack } from '@/components/navigation/RootStack';
import { useAppFonts } from '@/components/navigation/useAppFonts';
import { ToastHost } from '@/components/ui/Toast';

export default function RootLayout(): ReactElement | null {
  if (!useAppFonts()) return null;
  return (
    <GestureHandlerRootView>
      <AppTheme>
        <RootStack />
        <ToastHost />
      </AppTheme>
    </GestureHandlerRootView>
  );
}
