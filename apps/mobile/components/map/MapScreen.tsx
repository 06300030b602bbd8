import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, FeedPlaceholder, Screen } from '@/components/ui';
import { useRegion, useRegions } from '@/lib/feeds';
import { RegionMap } from './RegionMap';

export function MapScreen(): ReactElement {
  const region = useRegion();
  const { status, refresh } = useRegions();
  if (region) return <RegionMap key={region.id} region={region} />;
  const choose = { label: 'Choose a state', onPress: () => router.push('/welcome') };
  return (
    <Screen>
      {status === 'ready' ? (
        <EmptyState icon="map" title="Your state is no longer offered" action={choose} />
      ) : (
        <FeedPlaceholder what="maps" feed={{ status, standing: 'offline', refresh, refreshing: false }} />
      )}
    </Screen>
  );
}
