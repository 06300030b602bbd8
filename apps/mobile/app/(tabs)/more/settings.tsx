import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SettingsScreen } from '@/components/settings/SettingsScreen';

export default function SettingsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Settings' }} />
      <SettingsScreen />
    </>
  );
}
