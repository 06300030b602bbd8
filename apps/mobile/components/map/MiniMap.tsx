import type { RadarFrame, RoadEvent } from '@roads/core';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { useRegion } from '@/lib/feeds';
import { eventScene } from '@/lib/map/scene';
import { boundsAround, widened } from '@/lib/map/viewport';
import { MapCanvas } from './MapCanvas';

interface Props {
  /** What the picture shows, for a screen reader. */
  label: string;
  /** The region on show, unless given. */
  regionId?: string;
  /** Pins and frames this event. Without one, the map frames the whole region. */
  event?: RoadEvent;
  radar?: RadarFrame;
  height?: number;
}

/** Wide enough to take in a town or two, even in the mountains. */
const EVENT_SPAN = 0.22;

/** A map that is only a picture. An event with no position has none. */
export function MiniMap({ label, regionId, event, radar, height = 180 }: Props): ReactElement | null {
  const region = useRegion(regionId);
  const scene = useMemo(() => eventScene(event), [event]);
  const frame = useMemo(() => {
    if (!event) return region?.bounds;
    const points = scene.pins.map(({ point }) => point);
    return points.length > 0 ? widened(boundsAround(points, EVENT_SPAN), 0.2) : undefined;
  }, [event, scene, region?.bounds]);
  if (!region || !frame) return null;
  return (
    <View accessible role="img" aria-label={label} style={[styles.box, { height }]}>
      <MapCanvas label={label} regionId={region.id} frame={frame} scene={scene} radar={radar} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.md, borderCurve: 'continuous', overflow: 'hidden', pointerEvents: 'box-only' },
});
