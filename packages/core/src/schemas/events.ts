import { z } from 'zod';
import {
  clockTimeSchema,
  instantSchema,
  mileFields,
  positionFields,
  roadFields,
  stampFields,
  weekdaysSchema,
} from './common';

export const INCIDENT_TYPES = [
  'collision',
  'advisory',
  'hazard',
  'weather_advisory',
  'wind_advisory',
  'heavy_traffic',
  'closure',
  'chain_control',
  'construction',
  'other',
] as const;
export type IncidentType = (typeof INCIDENT_TYPES)[number];

export const chainRuleSchema = z.object({
  /** The agency's name for the level: "R-2", "Traction law". */
  level: z.string(),
  /** `commercial` rules leave cars alone; `passenger` ones are written for cars. */
  vehicles: z.enum(['all', 'passenger', 'commercial']),
  /** What a driver needs, as one sentence. */
  requirement: z.string(),
});
export type ChainRule = z.infer<typeof chainRuleSchema>;

const weeklyRuleSchema = z.object({
  /** The days on which a shift starts. */
  days: weekdaysSchema,
  start: clockTimeSchema,
  /** At or before `start` means the next day, so equal times are 24 hours. */
  end: clockTimeSchema,
});
export type WeeklyRule = z.infer<typeof weeklyRuleSchema>;

const windowSchema = z.object({ start: instantSchema, end: instantSchema.nullable() });
export type ScheduleWindow = z.infer<typeof windowSchema>;

export const scheduleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('windows'), windows: z.array(windowSchema) }),
  /** Shifts in the road's zone, between the event's `startAt` and `endAt`, except on the dates given. */
  z.object({ kind: z.literal('weekly'), rules: z.array(weeklyRuleSchema), except: z.array(z.iso.date()) }),
  /** The agency gave the dates only in words, so nothing is worked out from them. */
  z.object({ kind: z.literal('prose'), text: z.string() }),
]);
export type Schedule = z.infer<typeof scheduleSchema>;

/** `unlisted`: it left the feed, which says nothing about the road. The others are the provider's word. */
const END_REASONS = ['unlisted', 'cleared', 'reopened', 'cancelled'] as const;
export type EndReason = (typeof END_REASONS)[number];

/** An incident, or a planned event when it has a `schedule`. A planned event in effect is both. */
export const roadEventSchema = z.object({
  id: z.string(),
  type: z.enum(INCIDENT_TYPES).catch('other'),
  ...roadFields,
  /** A few words: "Vail Pass", "between Calhan and Limon". May be empty. */
  location: z.string(),
  description: z.string(),
  ...positionFields,
  endLat: z.number().nullable(),
  endLon: z.number().nullable(),
  ...mileFields,
  startAt: instantSchema,
  plannedEndAt: instantSchema.nullable(),
  lanesAffected: z.string().nullable(),
  /** The road itself is shut in a direction: never a ramp or a lane. */
  isFullClosure: z.boolean(),
  chainRule: chainRuleSchema.nullable(),
  status: z.enum(['active', 'ended']),
  endReason: z.enum(END_REASONS).nullable(),
  ...stampFields,
  schedule: scheduleSchema.nullable(),
  /** A planned event's last end, the same as `plannedEndAt`. */
  endAt: instantSchema.nullable(),
  /** Shared by the repeats of one job. */
  jobId: z.string().nullable(),
  /** Whether it affected the road at the last poll. Always true of an unplanned incident. */
  inEffect: z.boolean(),
});
export type RoadEvent = z.infer<typeof roadEventSchema>;

const historyEntrySchema = z.object({
  /** The event's `updatedAt` after this change. */
  at: instantSchema,
  reason: z.enum(['reported', 'updated', 'ended', 'resumed']),
  text: z.string(),
  /** The same with its times labelled, for a phone in another zone. */
  textWithZone: z.string(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const eventDetailSchema = z.object({
  data: roadEventSchema,
  /** Oldest first. */
  history: z.array(historyEntrySchema),
  /** The freshness of the source that reports it. */
  asOf: instantSchema,
  staleAfter: instantSchema,
});
export type EventDetail = z.infer<typeof eventDetailSchema>;
