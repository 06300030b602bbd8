import type { LatLon } from '@roads/core';
import L from 'leaflet';
import { type ReactNode, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { TARGET } from '@/constants/layout';
import { useLeaflet } from './context';

interface Props {
  point: LatLon;
  pane?: 'markerPane' | 'towns';
  height?: number;
  /** Without one it is decoration. */
  label?: string;
  onPress?: () => void;
  children: ReactNode;
}

/** More than any map is tall, as Leaflet adds a marker's distance from the top to its z-index. */
const PER_HEIGHT = 10_000;
const CENTERED = {
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  height: TARGET,
  whiteSpace: 'nowrap',
} as const;

/** React's own elements at a point on the map. Leaflet is handed no HTML, so a feed's text stays text. */
export function Placed({
  point: [lat, lon],
  pane = 'markerPane',
  height = 0,
  label,
  onPress,
  children,
}: Props): ReactNode {
  const map = useLeaflet();
  const interactive = onPress !== undefined;
  const [{ marker, host }] = useState(() => {
    const html = document.createElement('div');
    const icon = L.divIcon({ html, className: '', iconSize: [TARGET, TARGET] });
    return { host: html, marker: L.marker([lat, lon], { icon, pane, interactive, keyboard: false }) };
  });
  const press = useEffectEvent(() => onPress?.());

  useLayoutEffect(() => {
    // Leaflet's click, unlike the browser's, doesn't follow a drag that began on the pin.
    marker.addTo(map).on('click', () => press());
    return () => void marker.remove().off('click');
  }, [map, marker]);
  useLayoutEffect(() => {
    marker.setLatLng([lat, lon]).setZIndexOffset(height * PER_HEIGHT);
  }, [marker, lat, lon, height]);

  return createPortal(
    <div
      role={interactive ? 'button' : 'img'}
      aria-label={label}
      aria-hidden={label === undefined}
      title={interactive ? label : undefined}
      tabIndex={interactive ? 0 : undefined}
      style={CENTERED}
      onFocus={({ currentTarget }) => {
        if (currentTarget.matches(':focus-visible'))
          map.panInside([lat, lon], { padding: [TARGET, 4 * TARGET] });
      }}
      onKeyDown={(event) => {
        if (event.key !== 'Enter' && event.key !== ' ') return;
        event.preventDefault();
        onPress?.();
      }}
    >
      {children}
    </div>,
    host,
  );
}
