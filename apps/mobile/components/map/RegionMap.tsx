import type { Region } from '@roads/core';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openEvent } from '@/components/roads/open';
import { haptic, IconButton } from '@/components/ui';
import { SPACE, TARGET } from '@/constants/layout';
import type { Pin } from '@/lib/map/clusters';
import { useAtlas, useMapFeeds } from '@/lib/map/feeds';
import { LAYER_NAMES, useLayers } from '@/lib/map/layers';
import type { Mark } from '@/lib/map/marks';
import { keyOf, sceneIn } from '@/lib/map/scene';
import { type Viewport, viewportOf } from '@/lib/map/viewport';
import { Callout, type Choice } from './Callout';
import { ClusterSheet } from './ClusterSheet';
import { LayerChips } from './LayerChips';
import { Legend } from './Legend';
import { LocateButton } from './LocateButton';
import { MapCanvas } from './MapCanvas';
import { MapStanding } from './MapStanding';
import { useLinkedSegment } from './useLinkedSegment';

/** The chips, and the line that gives the data's age. */
const TOP_CONTROLS = 2 * TARGET;
const PANEL_WIDTH = 420;

export function RegionMap({ region }: { region: Region }): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const layers = useLayers();
  const feeds = useMapFeeds();
  const atlas = useAtlas(feeds);
  const [frame, setFrame] = useState(region.bounds);
  const [viewport, setViewport] = useState<Viewport>(() => viewportOf(frame, width));
  const [choice, setChoice] = useState<Choice | null>(null);
  const [members, setMembers] = useState<Mark[] | null>(null);
  const [traveler, setTraveler] = useState<Mark['point'] | null>(null);
  const [showsLegend, setShowsLegend] = useState(false);
  const scene = useMemo(() => sceneIn(atlas, viewport), [atlas, viewport]);
  const isDrawn = ({ layer, id }: Choice): boolean =>
    layers[layer] && feeds[layer].rows?.some((row) => row.id === id) === true;
  const chosen = choice && isDrawn(choice) ? choice : null;

  const onLine = useCallback((id: string) => setChoice({ layer: 'conditions', id }), []);
  useLinkedSegment(feeds.conditions, (id, bounds) => {
    onLine(id);
    setFrame(bounds);
  });

  function open({ layer, id }: Mark): void {
    setMembers(null);
    if (layer === 'incidents') openEvent(id);
    else setChoice({ layer, id });
  }

  function onPin(pin: Pin): void {
    haptic();
    const opening = pin.clusterId === null ? undefined : atlas.pins[pin.layer]?.open(pin.clusterId);
    if (!opening) open(pin);
    else if ('frame' in opening) setFrame(opening.frame);
    else setMembers(opening.list);
  }

  const refreshing = LAYER_NAMES.some((layer) => feeds[layer].refreshing);
  const refresh = async (): Promise<void> =>
    void (await Promise.all(LAYER_NAMES.map((layer) => feeds[layer].refresh())));
  // Only iOS runs the screen on under its tab bar.
  const bottom = Platform.OS === 'ios' ? insets.bottom : 0;
  const sides = { left: insets.left, right: insets.right };

  // The controls come before the map, so that a keyboard reaches them without passing every pin.
  return (
    <View testID="region-map" style={styles.screen}>
      <View style={[styles.overlay, sides, { top: insets.top + SPACE.sm, bottom: bottom + SPACE.xl }]}>
        <LayerChips feeds={feeds} />
        <View style={styles.panel}>
          <MapStanding region={region} feeds={feeds} refresh={refresh} refreshing={refreshing} />
        </View>
        <View style={styles.foot}>
          <View style={[styles.panel, styles.callout]}>
            {chosen && <Callout choice={chosen} feeds={feeds} onClose={() => setChoice(null)} />}
          </View>
          <View style={[styles.buttons, chosen && width < PANEL_WIDTH + 2 * TARGET && styles.hidden]}>
            <IconButton floating icon="info" label="Legend" onPress={() => setShowsLegend(true)} />
            <IconButton
              floating
              icon="map"
              label={`Show all of ${region.name}`}
              onPress={() => setFrame({ ...region.bounds })}
            />
            <LocateButton
              region={region}
              onFound={(point, bounds) => {
                setTraveler(point);
                setFrame(bounds);
              }}
            />
            <IconButton floating icon="refresh" label="Refresh map" onPress={refresh} busy={refreshing} />
          </View>
        </View>
      </View>
      <MapCanvas
        label={`Map of ${region.name}`}
        regionId={region.id}
        frame={frame}
        covered={{ top: insets.top + TOP_CONTROLS, bottom }}
        scene={scene}
        chosen={chosen && keyOf(chosen)}
        radar={layers.radar ? feeds.radar.rows?.[0] : undefined}
        traveler={traveler}
        handlers={{ onViewport: setViewport, onPin, onLine, onGround: () => setChoice(null) }}
      />
      {showsLegend && <Legend region={region} feeds={feeds} onClose={() => setShowsLegend(false)} />}
      {members && <ClusterSheet members={members} onOpen={open} onClose={() => setMembers(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', zIndex: 1, gap: SPACE.xs, pointerEvents: 'box-none' },
  panel: { maxWidth: PANEL_WIDTH, paddingHorizontal: SPACE.lg, gap: SPACE.sm, pointerEvents: 'box-none' },
  foot: { flex: 1, flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  callout: { flex: 1, justifyContent: 'flex-end' },
  hidden: { display: 'none' },
  buttons: { alignSelf: 'flex-end', gap: SPACE.sm, paddingRight: SPACE.md, pointerEvents: 'box-none' },
});
