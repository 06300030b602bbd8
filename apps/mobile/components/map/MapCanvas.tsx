import type { Bounds, LatLon, RadarFrame } from '@roads/core';
import { memo, type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, {
  type LatLng,
  Marker,
  Polygon,
  Polyline,
  type Region,
  UrlTile,
  WMSTile,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { Pin } from '@/lib/map/clusters';
import { echoFill, linePaint, RADAR_OPACITY } from '@/lib/map/paints';
import { CHOSEN_WIDTH, DASHES, heightOf, keyOf, type Line } from '@/lib/map/scene';
import { isWms } from '@/lib/map/tiles';
import { TILE, viewportOf, widened } from '@/lib/map/viewport';
import { useSettings } from '@/lib/stores/settings';
import { useTheme } from '@/lib/theme';
import type { MapCanvasProps } from './canvas';
import { PinFace, TravelerDot } from './PinFace';

const MIDDLE = { x: 0.5, y: 0.5 };
const GLIDE = 400;
const SETTLES_IN = 500;
const SAME_TAP = 400;

const coordinateOf = ([latitude, longitude]: LatLon): LatLng => ({ latitude, longitude });

function regionAround(frame: Bounds): Region {
  const { south, west, north, east } = widened(frame, 0.08);
  const middle = coordinateOf([(south + north) / 2, (west + east) / 2]);
  return { ...middle, latitudeDelta: north - south, longitudeDelta: east - west };
}

function boundsOf({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  const [rise, run] = [latitudeDelta / 2, longitudeDelta / 2];
  return { south: latitude - rise, north: latitude + rise, west: longitude - run, east: longitude + run };
}

interface PinProps {
  pin: Pin;
  chosen: boolean;
  onPress?: (pin: Pin) => void;
}

function PinMarker({ pin, chosen, onPress }: PinProps): ReactElement {
  const { scheme } = useTheme();
  const { layer, icon, hue, closed, heading, count } = pin;
  // Android copies a marker's view to a bitmap on every frame for as long as it tracks changes.
  const look = [icon, hue, closed, heading, count, chosen, scheme].join();
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(look), SETTLES_IN);
    return () => clearTimeout(timer);
  }, [look]);
  return (
    <Marker
      coordinate={coordinateOf(pin.point)}
      anchor={MIDDLE}
      zIndex={heightOf(pin)}
      tracksViewChanges={settled !== look}
      accessibilityLabel={pin.label}
      accessibilityRole="button"
      stopPropagation
      onPress={() => onPress?.(pin)}
    >
      <PinFace {...{ layer, icon, hue, closed, heading, count, chosen }} />
    </Marker>
  );
}

interface LineProps {
  line: Line;
  chosen: boolean;
  onPress?: (id: string) => void;
}

const RoadLine = memo(function RoadLine({ line, chosen, onPress }: LineProps): ReactElement {
  const theme = useTheme();
  const coordinates = useMemo(() => line.polyline.map(coordinateOf), [line.polyline]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={linePaint(line.hue, theme)}
      strokeWidth={chosen ? CHOSEN_WIDTH : line.width}
      lineDashPattern={line.dashed ? DASHES : undefined}
      zIndex={line.height}
      tappable
      onPress={() => onPress?.(line.id)}
    />
  );
});

function Radar({ frame: { tileUrl, frameAt, echoes } }: { frame: RadarFrame }): ReactElement {
  const Tiles = tileUrl && isWms(tileUrl) ? WMSTile : UrlTile;
  return (
    <>
      {tileUrl !== null && (
        <Tiles key={frameAt} urlTemplate={tileUrl} tileSize={TILE} opacity={RADAR_OPACITY} />
      )}
      {echoes.map(({ ring, strength }, index) => (
        <Polygon
          key={index}
          coordinates={ring.map(coordinateOf)}
          fillColor={echoFill(strength)}
          strokeColor="transparent"
        />
      ))}
    </>
  );
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { label, frame, covered, scene, chosen, radar, traveler, handlers } = props;
  const map = useRef<MapView>(null);
  const { scheme } = useTheme();
  const { width } = useWindowDimensions();
  const mapStyle = useSettings((settings) => settings.mapStyle);
  const glide = useReducedMotion() ? 1 : GLIDE;
  // Android drops a move, and padding, that come before its map is ready.
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready) map.current?.animateToRegion(regionAround(frame), glide);
  }, [frame, glide, ready]);

  // Apple's map reports a tap on a line as a tap on the ground as well.
  const lineTappedAt = useRef(0);
  const onLine = handlers?.onLine;
  const pressLine = useCallback(
    (id: string) => {
      lineTappedAt.current = Date.now();
      onLine?.(id);
    },
    [onLine],
  );

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      initialRegion={regionAround(frame)}
      mapType={mapStyle}
      userInterfaceStyle={scheme}
      mapPadding={
        ready && covered ? { top: covered.top, bottom: covered.bottom, left: 0, right: 0 } : undefined
      }
      pointerEvents={handlers ? 'auto' : 'none'}
      scrollEnabled={handlers !== undefined}
      zoomEnabled={handlers !== undefined}
      // North stays up, so that a plow's pointer is its heading.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setReady(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press' && Date.now() - lineTappedAt.current > SAME_TAP)
          handlers?.onGround();
      }}
      onRegionChangeComplete={(region) => handlers?.onViewport(viewportOf(boundsOf(region), width))}
    >
      {radar && <Radar frame={radar} />}
      {scene.lines.map((line) => (
        <RoadLine
          key={line.id}
          line={line}
          chosen={keyOf({ layer: 'conditions', id: line.id }) === chosen}
          onPress={pressLine}
        />
      ))}
      {scene.pins.map((pin) => (
        <PinMarker key={keyOf(pin)} pin={pin} chosen={keyOf(pin) === chosen} onPress={handlers?.onPin} />
      ))}
      {traveler && (
        <Marker coordinate={coordinateOf(traveler)} anchor={MIDDLE} accessibilityLabel="Your location">
          <TravelerDot />
        </Marker>
      )}
    </MapView>
  );
}
