import { z } from 'zod';
import { instantSchema, latLonSchema, positionFields } from './common';

export const ALERT_SEVERITIES = ['extreme', 'severe', 'moderate', 'minor', 'unknown'] as const;

export const weatherAlertSchema = z.object({
  id: z.string(),
  event: z.string(),
  headline: z.string(),
  severity: z.enum(ALERT_SEVERITIES).catch('unknown'),
  areaDesc: z.string(),
  onset: instantSchema,
  /** When the hazard ends. */
  expires: instantSchema,
  text: z.string(),
});
export type WeatherAlert = z.infer<typeof weatherAlertSchema>;

export const snowfallSchema = z.object({
  id: z.string(),
  stationName: z.string(),
  ...positionFields,
  /** Above zero. Under 0.05 is a trace. */
  inches: z.number(),
  periodHours: z.int(),
  observedAt: instantSchema,
});
export type SnowfallReport = z.infer<typeof snowfallSchema>;

export const radarSchema = z.object({
  id: z.string(),
  frameAt: instantSchema,
  /** A template with `{z}/{x}/{y}`, or with WMS's `{minX},{minY},{maxX},{maxY}`, `{width}` and `{height}`. */
  tileUrl: z.string().nullable(),
  /** Shapes to draw where there are no tiles, as in the sample. `strength` runs from 1 to 3. */
  echoes: z.array(z.object({ strength: z.int(), ring: z.array(latLonSchema) })),
});
export type RadarFrame = z.infer<typeof radarSchema>;

export const severityIndexSchema = z.object({
  id: z.string(),
  imageUrl: z.string(),
  issuedAt: instantSchema.nullable(),
});
export type SeverityIndex = z.infer<typeof severityIndexSchema>;
