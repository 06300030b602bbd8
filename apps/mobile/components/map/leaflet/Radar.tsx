import type { RadarFrame } from '@roads/core';
import L from 'leaflet';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui';
import { COLUMN, SPACE, TARGET } from '@/constants/layout';
import { echoFill, RADAR_OPACITY } from '@/lib/map/paints';
import { useLayer } from './context';
import { tileLayer } from './tile-layer';

export function Radar({ frame }: { frame: RadarFrame }): ReactElement | null {
  const [failed, setFailed] = useState<RadarFrame | null>(null);
  useLayer(
    useCallback(() => {
      const echoes = frame.echoes.map(({ ring, strength }) =>
        L.polygon(ring, {
          pane: 'radar',
          stroke: false,
          fillColor: echoFill(strength),
          fillOpacity: 1,
          interactive: false,
        }),
      );
      if (frame.tileUrl === null) return L.layerGroup(echoes);
      return tileLayer(frame.tileUrl, { pane: 'radar', opacity: RADAR_OPACITY })
        .on('loading', () => setFailed(null))
        .on('tileerror', () => setFailed(frame));
    }, [frame]),
  );
  if (failed !== frame) return null;
  return (
    <View style={styles.notice}>
      <Notice icon="radar" title="Radar didn't load" message="A clear map doesn't mean a clear sky." />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: SPACE.lg,
    right: TARGET + SPACE.xl,
    bottom: SPACE.xl,
    maxWidth: COLUMN / 2,
    pointerEvents: 'none',
  },
});
