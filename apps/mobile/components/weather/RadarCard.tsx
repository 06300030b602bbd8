import { formatAge, formatTime, type Region } from '@roads/core';
import type { ReactElement } from 'react';
import { MiniMap } from '@/components/map/MiniMap';
import { Text } from '@/components/ui';
import { useTimeView } from '@/lib/clock';
import { useFeed } from '@/lib/feeds';
import { WeatherCard } from './WeatherCard';

const MAP_HEIGHT = 280;

export function RadarCard({ region }: { region: Region }): ReactElement {
  const feed = useFeed('radar', region.id);
  const view = useTimeView(region.timeZone);
  const frame = feed.rows?.[0];
  return (
    <WeatherCard title="Radar" icon="radar" feed={feed} what="radar pictures">
      {frame ? (
        <>
          <MiniMap
            label={`Radar over ${region.name}`}
            regionId={region.id}
            radar={frame}
            height={MAP_HEIGHT}
          />
          <Text variant="label">
            {`Scanned ${formatTime(frame.frameAt, view)}, ${formatAge(frame.frameAt, view.now)}`}
          </Text>
        </>
      ) : (
        <Text>There is no radar picture right now.</Text>
      )}
    </WeatherCard>
  );
}
