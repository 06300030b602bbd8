import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StoreScreen } from '@/components/store/StoreScreen';

export default function StoreRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Store' }} />
      <StoreScreen />
    </>
  );
}
