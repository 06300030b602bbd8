import type { Bounds, LatLon, RadarFrame } from '@roads/core';
import type { Pin } from '@/lib/map/clusters';
import type { Scene } from '@/lib/map/scene';
import type { Viewport } from '@/lib/map/viewport';

/** The one interface to a map: react-native-maps on a phone, Leaflet on the web. */
export interface MapCanvasProps {
  label: string;
  regionId: string;
  /** The map moves to show these bounds whenever it is given a new object. */
  frame: Bounds;
  /** How much of the map's top and foot lies under controls. */
  covered?: { top: number; bottom: number };
  scene: Scene;
  /** The `keyOf` the pin or line to single out. */
  chosen?: string | null;
  radar?: RadarFrame;
  traveler?: LatLon | null;
  /** Without these, the map is a picture. */
  handlers?: MapHandlers;
}

export interface MapHandlers {
  onViewport: (viewport: Viewport) => void;
  onPin: (pin: Pin) => void;
  onLine: (segmentId: string) => void;
  onGround: () => void;
}
