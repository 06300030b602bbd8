import 'leaflet/dist/leaflet.css';
import L from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACE } from '@/constants/layout';
import { heightOf, keyOf } from '@/lib/map/scene';
import { MAX_ZOOM, type Viewport } from '@/lib/map/viewport';
import type { MapCanvasProps } from '../canvas';
import { PinFace, TravelerDot } from '../PinFace';
import { BaseMap } from './BaseMap';
import { LeafletContext } from './context';
import { Placed } from './Placed';
import { Radar } from './Radar';
import { RoadLines } from './RoadLines';

/** Beneath Leaflet's own panes for lines (400) and markers (600). */
const PANES = { ground: 150, radar: 300, towns: 500 };
const STILL = {
  dragging: false,
  keyboard: false,
  scrollWheelZoom: false,
  doubleClickZoom: false,
  touchZoom: false,
  boxZoom: false,
};

function createMap(element: HTMLElement, interactive: boolean, animated: boolean): L.Map {
  const map = L.map(element, {
    zoomControl: false,
    attributionControl: false,
    zoomSnap: 0.25,
    minZoom: 3,
    maxZoom: MAX_ZOOM,
    maxBounds: L.latLngBounds([-85, -180], [85, 180]),
    trackResize: false,
    zoomAnimation: animated,
    fadeAnimation: animated,
    inertia: animated,
    ...(interactive ? {} : STILL),
  });
  for (const [name, level] of Object.entries(PANES)) map.createPane(name).style.zIndex = String(level);
  return map;
}

function viewportIn(map: L.Map): Viewport {
  const box = map.getBounds();
  const bounds = { south: box.getSouth(), west: box.getWest(), north: box.getNorth(), east: box.getEast() };
  return { bounds, zoom: map.getZoom() };
}

export function LeafletMap(props: MapCanvasProps): ReactElement {
  const { label, regionId, frame, covered, scene, chosen, radar, traveler, handlers } = props;
  const element = useRef<HTMLDivElement>(null);
  const [shown, setShown] = useState<{ map: L.Map; viewport: Viewport } | null>(null);
  const animated = !useReducedMotion();
  const interactive = handlers !== undefined;
  const map = shown?.map;

  const fit = useEffectEvent((target: L.Map, animate: boolean) => {
    const margin = interactive ? SPACE.xl : SPACE.sm;
    target.fitBounds(L.latLngBounds([frame.south, frame.west], [frame.north, frame.east]), {
      paddingTopLeft: [margin, margin + (covered?.top ?? 0)],
      paddingBottomRight: [margin, margin + (covered?.bottom ?? 0)],
      animate,
    });
  });
  const pressGround = useEffectEvent(() => handlers?.onGround());
  const report = useEffectEvent((target: L.Map) => {
    const viewport = viewportIn(target);
    setShown({ map: target, viewport });
    handlers?.onViewport(viewport);
  });

  useEffect(() => {
    const box = element.current as HTMLDivElement;
    const created = createMap(box, interactive, animated && interactive);
    created.on('moveend', () => report(created)).on('click', () => pressGround());
    let placed = false;
    // A map on a hidden tab has no size, and can't be framed until it has one.
    const watcher = new ResizeObserver(() => {
      if (box.clientWidth === 0 || box.clientHeight === 0) return;
      created.invalidateSize();
      if (!placed || !interactive) fit(created, false);
      placed = true;
    });
    watcher.observe(box);
    return () => {
      watcher.disconnect();
      setShown(null);
      created.remove();
    };
  }, [interactive, animated]);

  useEffect(() => {
    if (map) fit(map, animated);
  }, [map, frame, animated]);

  return (
    <>
      <div
        ref={element}
        role={interactive ? 'region' : undefined}
        aria-label={interactive ? label : undefined}
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          background: 'none',
          pointerEvents: interactive ? 'auto' : 'none',
        }}
      />
      {shown && (
        <LeafletContext value={shown.map}>
          <BaseMap regionId={regionId} viewport={shown.viewport} pins={scene.pins} />
          {radar && <Radar frame={radar} />}
          <RoadLines lines={scene.lines} chosen={chosen} onPress={handlers?.onLine} />
          {scene.pins.map((pin) => {
            const { layer, icon, hue, closed, heading, count } = pin;
            const key = keyOf(pin);
            const press = handlers && { label: pin.label, onPress: () => handlers.onPin(pin) };
            return (
              <Placed key={key} point={pin.point} height={heightOf(pin)} {...press}>
                <PinFace {...{ layer, icon, hue, closed, heading, count }} chosen={key === chosen} />
              </Placed>
            );
          })}
          {traveler && (
            <Placed point={traveler} label="Your location">
              <TravelerDot />
            </Placed>
          )}
        </LeafletContext>
      )}
    </>
  );
}
