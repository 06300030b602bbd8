import { z } from 'zod';
import type { IconName } from '@/constants/icons';
import { createSavedStore } from '@/lib/stores/saved-store';

/** Each layer draws the feed of the same name. */
export const LAYERS = {
  incidents: { label: 'Incidents', icon: 'incidents' },
  conditions: { label: 'Conditions', icon: 'road' },
  cameras: { label: 'Cameras', icon: 'camera' },
  plows: { label: 'Plows', icon: 'plow' },
  radar: { label: 'Radar', icon: 'radar' },
} as const satisfies Record<string, { label: string; icon: IconName }>;
export type Layer = keyof typeof LAYERS;
export const LAYER_NAMES = Object.keys(LAYERS) as Layer[];

export const useLayers = createSavedStore({
  name: 'map-layers',
  version: 1,
  schema: z.object({
    incidents: z.boolean(),
    conditions: z.boolean(),
    cameras: z.boolean(),
    plows: z.boolean(),
    radar: z.boolean(),
  }),
  defaults: { incidents: true, conditions: true, cameras: true, plows: true, radar: false },
});

/** "incidents, cameras" */
export function layerWords(layers: Layer[]): string {
  return layers.map((layer) => LAYERS[layer].label.toLowerCase()).join(', ');
}
