import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/ui';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="road"
        title="This link leads nowhere"
        message="It may be mistyped or cut short."
        action={{ label: 'Open the map', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
