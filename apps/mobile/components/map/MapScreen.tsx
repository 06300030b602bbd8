import type { ReactElement } from 'react';
import { FeedPlaceholder, Screen } from '@/components/ui';
import { useRegion, useRegions } from '@/lib/feeds';
import { RegionMap } from './RegionMap';

export function MapScreen(): ReactElement {
  const region = useRegion();
  const { status, refresh } = useRegions();
  if (region) return <RegionMap key={region.id} region={region} />;
  const waiting = status === 'unavailable' ? status : 'loading';
  return (
    <Screen>
      <FeedPlaceholder
        what="maps"
        feed={{ status: waiting, standing: 'offline', refresh, refreshing: false }}
      />
    </Screen>
  );
}
