import { type Bounds, regionOf } from '@roads/core';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { type FeedView, useRegion } from '@/lib/feeds';
import { useLayers } from '@/lib/map/layers';
import { boundsAround, widened } from '@/lib/map/viewport';
import { useSettings } from '@/lib/stores/settings';
import { showToast } from '@/lib/toast';

const LEAST_SPAN = 0.25;

/** Shows the segment that `/?segment=<id>` names, once its feed is in. */
export function useLinkedSegment(
  conditions: FeedView<'conditions'>,
  show: (id: string, frame: Bounds) => void,
): void {
  const { segment: param } = useLocalSearchParams<{ segment?: string | string[] }>();
  const id = [param].flat()[0];
  const navigation = useNavigation<{
    setParams: (params: object) => void;
    addListener: (event: 'blur', listener: () => void) => () => void;
  }>();
  const shownId = useRegion()?.id;
  const ownId = useRegion(id && regionOf(id))?.id ?? shownId;
  const isSettled = conditions.status === 'ready' || conditions.status === 'unpublished';

  const follow = useEffectEvent((segmentId: string) => {
    if (ownId !== shownId) return useSettings.setState({ regionId: ownId });
    const polyline = conditions.rows?.find((segment) => segment.id === segmentId)?.polyline ?? [];
    if (polyline.length === 0) return showToast("That section of road isn't on the map.");
    useLayers.setState({ conditions: true });
    const frame = widened(boundsAround(polyline, LEAST_SPAN), 0.1);
    // The callout takes the foot of the map.
    const size = Math.max(frame.north - frame.south, (frame.east - frame.west) * 0.7);
    show(segmentId, { ...frame, south: frame.south - size * 0.8 });
  });

  useEffect(() => {
    if (id && isSettled) follow(id);
  }, [id, isSettled]);

  // Forgotten on leaving, so that the same row brings the map back to it a second time.
  useEffect(
    () =>
      id ? navigation.addListener('blur', () => navigation.setParams({ segment: undefined })) : undefined,
    [id, navigation],
  );
}
