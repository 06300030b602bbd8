import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { chromeLayout } from './Chrome';
import { useStackOptions } from './stack-options';

interface Props {
  title: string;
  headerShown?: boolean;
}

/** One tab's own stack of screens. */
export function TabStack({ title, headerShown = true }: Props): ReactElement {
  return (
    <Stack screenOptions={useStackOptions()} screenLayout={chromeLayout}>
      <Stack.Screen name="index" options={{ title, headerShown }} />
    </Stack>
  );
}
