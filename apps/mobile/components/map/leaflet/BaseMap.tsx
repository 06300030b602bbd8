import { useQuery } from '@tanstack/react-query';
import L from 'leaflet';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { useFeed, useRegions } from '@/lib/feeds';
import { queryClient } from '@/lib/feeds/client';
import {
  BASE_MAP_FOLDER,
  type Continent,
  CONTINENT_FILE,
  type RegionMap,
  townsToName,
} from '@/lib/map/base-map';
import type { Pin } from '@/lib/map/clusters';
import { BASE_PAINTS } from '@/lib/map/paints';
import { MAX_ZOOM, type Viewport } from '@/lib/map/viewport';
import { useTheme } from '@/lib/theme';
import { useLayer, useLeaflet } from './context';
import { Placed } from './Placed';
import { tileLayer } from './tile-layer';

/** Undefined while the file can't be had: the pins and roads are drawn without it. */
function useMapFile<T>(name: string): T | undefined {
  const queryFn = async (): Promise<T> => {
    const response = await fetch(`/${BASE_MAP_FOLDER}/${name}.json`);
    if (!response.ok) throw new Error(`The map "${name}" answered ${response.status}.`);
    return response.json() as Promise<T>;
  };
  const query = { queryKey: [BASE_MAP_FOLDER, name], queryFn, staleTime: Infinity, retry: 4 };
  return useQuery(query, queryClient).data;
}

interface Props {
  regionId: string;
  viewport: Viewport;
  pins: Pin[];
}

/** Outlines, towns, and roads from the conditions feed. The operator's tiles, if any, lie over them. */
export function BaseMap({ regionId, viewport, pins }: Props): ReactElement {
  const map = useLeaflet();
  const { scheme, colors } = useTheme();
  const paints = BASE_PAINTS[scheme];
  const continent = useMapFile<Continent>(CONTINENT_FILE);
  const region = useMapFile<RegionMap>(regionId);
  const segments = useFeed('conditions', regionId).rows;
  const tileUrl = useRegions().server?.tileUrl;
  const [tiled, setTiled] = useState(false);

  useEffect(() => {
    map.getContainer().style.setProperty('background', continent ? paints.water : paints.land);
  }, [map, continent, paints]);

  const ground = useMemo(
    () => ({ renderer: L.canvas({ pane: 'ground', padding: 0.5 }), interactive: false }),
    [],
  );
  useLayer(
    useCallback(() => {
      if (!continent) return null;
      const area = (rings: RegionMap['home'] = [], fillColor: string, color = fillColor): L.Layer =>
        L.polygon(
          rings.map((ring) => [ring]),
          { ...ground, fillColor, fillOpacity: 1, fillRule: 'nonzero', color, weight: 1 },
        );
      return L.layerGroup([
        area(continent.land, paints.land, paints.road),
        area(region?.home, paints.home, paints.border),
        L.polyline(region?.counties ?? [], { ...ground, color: paints.county, weight: 1 }),
        L.polyline(region?.rivers ?? [], { ...ground, color: paints.water, weight: 1.5 }),
        area(continent.lakes, paints.water),
        L.polyline(segments?.map(({ polyline }) => polyline) ?? [], {
          ...ground,
          color: paints.road,
          weight: 2,
        }),
      ]);
    }, [continent, region, segments, ground, paints]),
  );
  useLayer(
    useCallback(() => {
      if (!tileUrl) return null;
      return tileLayer(tileUrl, { maxZoom: MAX_ZOOM })
        .on('tileload', () => setTiled(true))
        .on('tileerror', () => setTiled(false));
    }, [tileUrl]),
  );

  const towns = useMemo(
    () =>
      region && !tiled
        ? townsToName(
            region.towns,
            viewport,
            pins.map(({ point }) => point),
          )
        : [],
    [region, tiled, viewport, pins],
  );
  const halo = { textShadowColor: paints.home, textShadowRadius: 3 };
  const credit =
    tileUrl && tiled
      ? `Tiles: ${new URL(tileUrl, location.href).host}`
      : 'US Census, Natural Earth, GeoNames';
  return (
    <>
      {towns.map(({ name, point }) => (
        <Placed key={`${name} ${point[1].toFixed(2)}`} pane="towns" point={point}>
          <Text variant="overline" color="muted" style={[styles.town, halo]}>
            {name}
          </Text>
        </Placed>
      ))}
      <Text variant="caption" color="muted" style={[styles.credit, { backgroundColor: colors.card }]}>
        {credit}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  town: { flexShrink: 0, textTransform: 'none', letterSpacing: 0, userSelect: 'none' },
  credit: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    fontSize: 10,
    lineHeight: 14,
    paddingHorizontal: SPACE.xs,
    borderTopRightRadius: RADIUS.sm,
  },
});
