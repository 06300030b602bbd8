import { type Camera, grouped, regionOf } from '@roads/core';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IncidentRow } from '@/components/incidents/IncidentRow';
import { FeedPlaceholder, FeedStatus, SectionHeading, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Slot } from '@/lib/cameras/catalog';
import { incidentsAlong } from '@/lib/cameras/nearby';
import { useFeed, useRegion } from '@/lib/feeds';

function RegionIncidents({ regionId, cameras }: { regionId: string; cameras: Camera[] }): ReactElement {
  const region = useRegion(regionId);
  const feed = useFeed('incidents', regionId);
  const incidents = useMemo(() => incidentsAlong(cameras, feed.rows ?? []), [cameras, feed.rows]);
  return (
    <View style={styles.stack}>
      <FeedStatus feed={feed} summary={region?.name} zone={region?.timeZone} />
      <FeedPlaceholder feed={feed} what="incidents" skeletons={1} />
      {feed.status === 'ready' && incidents.length === 0 && (
        <Text color="muted" style={styles.none}>
          {feed.complete ? 'None reported.' : 'None in the reports that arrived.'}
        </Text>
      )}
      {incidents.map((event) => (
        <IncidentRow key={event.id} event={event} />
      ))}
    </View>
  );
}

export function GroupIncidents({ slots }: { slots: Slot[] }): ReactElement | null {
  const regions = useMemo(() => {
    const cameras = slots.filter((slot) => typeof slot !== 'string');
    return [...grouped(cameras, ({ id }) => regionOf(id))];
  }, [slots]);
  if (regions.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title="Incidents along these cameras" />
      {regions.map(([regionId, cameras]) => (
        <RegionIncidents key={regionId} regionId={regionId} cameras={cameras} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACE.md },
  stack: { gap: SPACE.sm },
  none: { paddingHorizontal: SPACE.xs },
});
