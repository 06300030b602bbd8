import { useMemo } from 'react';
import { type FeedView, useFeed } from '@/lib/feeds';
import { indexMarks, type PinIndex } from './clusters';
import { type Layer, useLayers } from './layers';
import { cameraMarks, incidentMarks, type Mark, passMarks, type PinLayer, plowMarks } from './marks';
import { type Atlas, segmentLines } from './scene';

export type MapFeeds = { [L in Layer]: FeedView<L> };

/** Every layer's feed, switched on or not, since its chip shows a count. */
export function useMapFeeds(): MapFeeds {
  return {
    incidents: useFeed('incidents'),
    conditions: useFeed('conditions'),
    cameras: useFeed('cameras'),
    plows: useFeed('plows'),
    radar: useFeed('radar'),
  };
}

function useIndex<Row>(
  layer: PinLayer,
  rows: Row[] | undefined,
  marksOf: (rows: Row[]) => Mark[],
): PinIndex | undefined {
  const isOn = useLayers((layers) => layers[layer]);
  return useMemo(
    () => (isOn && rows ? indexMarks(layer, marksOf(rows)) : undefined),
    [layer, isOn, rows, marksOf],
  );
}

export function useAtlas(feeds: MapFeeds): Atlas {
  const incidents = useIndex('incidents', feeds.incidents.rows, incidentMarks);
  const conditions = useIndex('conditions', feeds.conditions.rows, passMarks);
  const cameras = useIndex('cameras', feeds.cameras.rows, cameraMarks);
  const plows = useIndex('plows', feeds.plows.rows, plowMarks);
  const segments = conditions && feeds.conditions.rows;
  const lines = useMemo(() => segmentLines(segments ?? []), [segments]);
  return useMemo(
    () => ({ pins: { incidents, conditions, cameras, plows }, lines }),
    [incidents, conditions, cameras, plows, lines],
  );
}
