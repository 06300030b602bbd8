import { SplashScreen } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CameraSync } from '@/components/cameras/CameraSync';
import { AppTheme } from '@/components/navigation/AppTheme';
import { RootStack } from '@/components/navigation/RootStack';
import { useAppFonts } from '@/components/navigation/useAppFonts';
import { AlertsHost } from '@/components/notifications/AlertsHost';
import { ToastHost } from '@/components/ui/Toast';
import { DataProvider } from '@/lib/feeds';
import { useWidgetHandOver } from '@/lib/widgets/hand-over';

/** A detail opened by a link or a push still has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

function App(): ReactElement {
  useWidgetHandOver();
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <AppTheme>
      <RootStack />
      <CameraSync />
      <AlertsHost />
      <ToastHost />
    </AppTheme>
  );
}

export default function RootLayout(): ReactElement {
  const hasFonts = useAppFonts();
  return (
    <GestureHandlerRootView>
      <DataProvider>{hasFonts && <App />}</DataProvider>
    </GestureHandlerRootView>
  );
}
