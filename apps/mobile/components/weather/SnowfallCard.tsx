import { formatTime, type Region } from '@roads/core';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { useFeed } from '@/lib/feeds';
import { plural } from '@/lib/roads/summary';
import { formatDepth, useUnits } from '@/lib/units';
import { deepestFirst } from '@/lib/weather/snowfall';
import { useWeatherTime } from '@/lib/weather/zone';
import { ShortList } from './ShortList';
import { useReach } from './useReach';
import { WeatherCard } from './WeatherCard';

const WHAT = 'snowfall reports';

export function SnowfallCard({ region }: { region: Region }): ReactElement {
  const { regionId, isNationwide, picker } = useReach(region, WHAT);
  const feed = useFeed('snowfall', regionId);
  const view = useWeatherTime(regionId);
  const units = useUnits();
  const reports = useMemo(() => deepestFirst(feed.rows ?? []), [feed.rows]);
  return (
    <WeatherCard
      title="Snowfall reports"
      icon="snow"
      feed={feed}
      what={WHAT}
      controls={picker}
      note={view.note}
    >
      <ShortList
        key={String(isNationwide)}
        rows={reports}
        what={WHAT}
        empty="No station has reported new snow."
        renderRow={({ stationName, inches, periodHours, observedAt }) => (
          <View accessible>
            <Row
              label={stationName}
              detail={`${plural(periodHours, 'hour')} to ${formatTime(observedAt, view)}`}
            >
              <Text variant="heading" color="sky" tabular>
                {formatDepth(inches, units)}
              </Text>
            </Row>
          </View>
        )}
      />
    </WeatherCard>
  );
}
