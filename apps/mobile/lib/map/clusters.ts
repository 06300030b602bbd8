import type { Bounds, LatLon } from '@roads/core';
import Supercluster from 'supercluster';
import { TARGET } from '@/constants/layout';
import type { Mark, PinLayer } from './marks';
import { boundsAround, MAX_ZOOM, TILE } from './viewport';

/** A mark, or a cluster with the look and id of its first member. */
export interface Pin extends Mark {
  count: number;
  clusterId: number | null;
}

/** What a tap on a cluster does: look closer, or list members that no zoom would pull apart. */
export type Opening = { frame: Bounds } | { list: Mark[] };

export interface PinIndex {
  pinsIn: (bounds: Bounds, zoom: number) => Pin[];
  /** Places within a cluster where some of its members really are. */
  spotsOf: (clusterId: number) => LatLon[];
  open: (clusterId: number) => Opening;
}

const GROUPS: Record<PinLayer, { noun: string; radius: number }> = {
  incidents: { noun: 'incidents', radius: TARGET },
  conditions: { noun: 'road reports', radius: TARGET },
  plows: { noun: 'snow plows', radius: TARGET },
  cameras: { noun: 'cameras', radius: 1.75 * TARGET },
};

/** Past a town's streets, zooming in is more work than picking from a list. */
const LIST_PAST_ZOOM = 13;
const CLOSEST_SPAN = 0.02;

export function groupWords(layer: PinLayer, count: number): string {
  return `${count} ${GROUPS[layer].noun}`;
}

function closureWords(closures: number): string {
  if (closures === 0) return '';
  return closures === 1 ? ', including a full closure' : `, including ${closures} full closures`;
}

const pointAt = ([lon = 0, lat = 0]: number[]): LatLon => [lat, lon];

type Tally = { first: number; closures: number };

export function indexMarks(layer: PinLayer, marks: readonly Mark[]): PinIndex {
  const tree = new Supercluster<Tally, Tally>({
    radius: GROUPS[layer].radius,
    extent: TILE,
    maxZoom: MAX_ZOOM,
    reduce: (sum, { first, closures }) => {
      sum.first = Math.min(sum.first, first);
      sum.closures += closures;
    },
  }).load(
    marks.map(({ point: [lat, lon], closed }, first) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: { first, closures: Number(closed === true) },
    })),
  );
  const markAt = (first: number): Mark => marks[first] as Mark;

  return {
    pinsIn: ({ west, south, east, north }, zoom) =>
      tree
        .getClusters([west, south, east, north], Math.min(Math.round(zoom), MAX_ZOOM))
        .sort((a, b) => a.properties.first - b.properties.first)
        .map(({ properties, geometry }) => {
          const first = markAt(properties.first);
          if (!('cluster' in properties)) return { ...first, count: 1, clusterId: null };

          const { point_count: count, cluster_id: clusterId, closures } = properties;
          const label = groupWords(layer, count) + closureWords(closures);
          return { ...first, point: pointAt(geometry.coordinates), heading: null, label, count, clusterId };
        }),

    spotsOf: (clusterId) =>
      tree
        .getChildren(clusterId)
        .flatMap((part) =>
          'cluster' in part.properties ? tree.getChildren(part.properties.cluster_id) : part,
        )
        .map(({ geometry }) => pointAt(geometry.coordinates)),

    open(clusterId) {
      const members = tree
        .getLeaves(clusterId, Infinity)
        .sort((a, b) => a.properties.first - b.properties.first)
        .map(({ properties }) => markAt(properties.first));
      if (tree.getClusterExpansionZoom(clusterId) > LIST_PAST_ZOOM) return { list: members };
      const points = members.map(({ point }) => point);
      return { frame: boundsAround(points, CLOSEST_SPAN) };
    },
  };
}
