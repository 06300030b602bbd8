import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Notice, Screen } from '@/components/ui';
import { useFavorites } from '@/lib/cameras/favorites';
import { handOver, useHandOverFailed } from '@/lib/widgets/hand-over';
import { hasWidgets } from '@/lib/widgets/slots';
import { HowToAdd } from './HowToAdd';
import { SlotList } from './SlotList';

const SEE_CAMERAS = { label: 'See cameras', onPress: (): void => router.navigate('/cameras') };

export function WidgetsScreen(): ReactElement {
  const hasNoFavorites = useFavorites(({ loaded, favorites }) => loaded && favorites.length === 0);
  const hasFailed = useHandOverFailed();
  if (!hasWidgets()) {
    return (
      <Screen>
        <EmptyState
          icon="widgets"
          title="Widgets need the phone app"
          message="The iPhone and Android apps can show up to four favorite cameras on your home screen. Here, your favorites are under Cameras."
          action={SEE_CAMERAS}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {hasFailed && (
        <Notice
          icon="error"
          color="red"
          title="Your favorites didn't reach the widgets"
          action={{ label: 'Retry', onPress: () => void handOver() }}
        />
      )}
      {hasNoFavorites && (
        <Notice
          title="No favorite cameras yet"
          message="A widget shows one of your favorites."
          action={SEE_CAMERAS}
        />
      )}
      <HowToAdd />
      <SlotList />
    </Screen>
  );
}
