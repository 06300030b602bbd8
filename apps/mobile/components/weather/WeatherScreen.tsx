import type { ReactElement } from 'react';
import { EmptyState, ErrorState, Screen, Skeleton } from '@/components/ui';
import { useRegion, useRegions } from '@/lib/feeds';
import { refreshWeather } from '@/lib/weather/refresh';
import { AlertsCard } from './AlertsCard';
import { RadarCard } from './RadarCard';
import { SeverityCard } from './SeverityCard';
import { SnowfallCard } from './SnowfallCard';

export function WeatherScreen(): ReactElement {
  const region = useRegion();
  const { status, refresh } = useRegions();

  if (region?.country === 'US') {
    return (
      <Screen onRefresh={refreshWeather}>
        <AlertsCard region={region} />
        <RadarCard region={region} />
        <SnowfallCard region={region} />
        <SeverityCard region={region} />
      </Screen>
    );
  }
  return (
    <Screen>
      {region ? (
        <EmptyState
          icon="globe"
          title="These weather feeds cover the US only"
          message={`For warnings, radar and snowfall in ${region.name}, check Environment Canada at weather.gc.ca.`}
        />
      ) : status === 'loading' ? (
        <Skeleton label="Loading weather" count={4} />
      ) : (
        <ErrorState title="Data unavailable, retry" action={{ label: 'Retry', onPress: refresh }} />
      )}
    </Screen>
  );
}
