import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Updates } from '@/components/notifications/Updates';

export default function UpdatesScreen(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Updates' }} />
      <Updates />
    </>
  );
}
