import type L from 'leaflet';
import { createContext, use, useEffect } from 'react';

export const LeafletContext = createContext<L.Map | null>(null);

export function useLeaflet(): L.Map {
  return use(LeafletContext) as L.Map;
}

/** Keeps a layer on the map. `build` must be memoized: a new one replaces the layer. */
export function useLayer(build: () => L.Layer | null): void {
  const map = useLeaflet();
  useEffect(() => {
    const layer = build()?.addTo(map);
    return () => void layer?.remove();
  }, [map, build]);
}
