import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui';

/** A screen opened by a link may have nothing beneath it, and then leads home. */
function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton(): ReactElement {
  return <IconButton icon="back" label="Back" onPress={goBack} />;
}
