import { z } from 'zod';
import { createSavedStore } from './saved-store';

const settingsSchema = z.object({
  /** Null until the first launch has asked. */
  regionId: z.string().nullable(),
  units: z.enum(['imperial', 'metric']),
  mapStyle: z.enum(['standard', 'satellite', 'hybrid']),
  appearance: z.enum(['dark', 'light', 'system']),
  accent: z.string(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Change it with `useSettings.setState({ units: 'metric' })`. */
export const useSettings = createSavedStore({
  name: 'settings',
  version: 1,
  schema: settingsSchema,
  defaults: { regionId: null, units: 'imperial', mapStyle: 'standard', appearance: 'dark', accent: 'amber' },
});
