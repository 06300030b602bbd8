import { z } from 'zod';
import { directionSchema, latLonSchema, mileFields, roadFields, stampFields } from './common';

/** Worst first. `unknown` ranks above `dry`, so that a report we can't read never shows as a clear road. */
export const CONDITIONS = [
  'closed',
  'rock_slide',
  'icy',
  'blowing_snow',
  'drifted_snow',
  'snow',
  'poor_visibility',
  'icy_spots',
  'high_wind',
  'wet_slushy',
  'rain',
  'scattered_showers',
  'unknown',
  'dry',
] as const;
export type Condition = (typeof CONDITIONS)[number];
const conditionSchema = z.enum(CONDITIONS).catch('unknown');

const restrictionSchema = z.object({
  direction: directionSchema,
  /** `chains`: chains or traction tyres are required of cars. Advice and truck-only rules are `other`. */
  kind: z.enum(['closed', 'chains', 'other']).catch('other'),
  text: z.string(),
});
export type Restriction = z.infer<typeof restrictionSchema>;

export const segmentSchema = z.object({
  id: z.string(),
  name: z.string(),
  ...roadFields,
  /** The worst of what is reported. */
  condition: conditionSchema,
  /** The rest, worst first. */
  secondary: z.array(conditionSchema),
  travelNotAdvised: z.boolean(),
  /** The agency's own words. */
  agencyText: z.string(),
  restrictions: z.array(restrictionSchema),
  /** May be empty, or one point for a mountain pass. */
  polyline: z.array(latLonSchema),
  ...mileFields,
  ...stampFields,
});
export type ConditionSegment = z.infer<typeof segmentSchema>;
