import { regionOf, type RoadEvent } from '@roads/core';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { camerasNear } from '@/lib/cameras/nearby';
import { useFeed } from '@/lib/feeds';
import { formatDistance, useUnits } from '@/lib/units';
import { CameraTile } from './CameraTile';

export function NearbyCameras({ event }: { event: RoadEvent }): ReactElement | null {
  const { rows } = useFeed('cameras', regionOf(event.id));
  const units = useUnits();
  const nearby = useMemo(() => camerasNear(event, rows ?? []), [event, rows]);
  if (nearby.length === 0) return null;
  return (
    <View>
      <SectionHeading title="Nearby cameras" />
      <View style={styles.grid}>
        {nearby.map(({ camera, km }) => (
          <View key={camera.id} style={styles.cell}>
            <CameraTile camera={camera} note={formatDistance(km, units)} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.md / 2 },
  cell: { width: '50%', padding: SPACE.md / 2 },
});
