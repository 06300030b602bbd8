import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { chromeLayout } from './Chrome';
import { MODAL, SHEET, useStackOptions } from './stack-options';

export function RootStack(): ReactElement {
  return (
    <Stack screenOptions={useStackOptions()} screenLayout={chromeLayout}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      <Stack.Screen name="welcome" options={{ headerShown: false, gestureEnabled: false }} />
      <Stack.Screen name="incident/[id]" options={{ ...MODAL, title: 'Incident' }} />
      <Stack.Screen name="route/[id]" options={{ ...MODAL, title: 'Route' }} />
      <Stack.Screen name="camera/[id]" options={{ ...SHEET, title: 'Camera' }} />
      <Stack.Screen name="alert/[id]" options={{ ...SHEET, title: 'Weather alert' }} />
      <Stack.Screen name="+not-found" options={{ title: 'Not found' }} />
    </Stack>
  );
}
