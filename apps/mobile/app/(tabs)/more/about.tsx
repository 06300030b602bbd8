import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AboutScreen } from '@/components/settings/AboutScreen';

export default function AboutRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'About' }} />
      <AboutScreen />
    </>
  );
}
