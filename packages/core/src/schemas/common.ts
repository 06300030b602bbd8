import { z } from 'zod';

/** Always `Date.toISOString()` form, so two instants compare correctly as text. */
export const instantSchema = z.iso.datetime({ precision: 3 });

const DIRECTIONS = ['NB', 'SB', 'EB', 'WB', 'both', 'unknown'] as const;
export const directionSchema = z.enum(DIRECTIONS).catch('unknown');
export type Direction = (typeof DIRECTIONS)[number];

export const latLonSchema = z.tuple([z.number(), z.number()]);
export type LatLon = z.infer<typeof latLonSchema>;

export const boundsSchema = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});
export type Bounds = z.infer<typeof boundsSchema>;

export const positionFields = { lat: z.number().nullable(), lon: z.number().nullable() };

export const roadFields = {
  /** The label that locals use: "I-70", "CO 9", "Guanella Pass Rd". */
  roadway: z.string(),
  /** `<region>:I-70`; null on a local road. */
  routeId: z.string().nullable(),
  direction: directionSchema,
};

/** Mileposts that run the whole length of the route. Ones that restart at a county line are left null. */
export const mileFields = { startMile: z.number().nullable(), endMile: z.number().nullable() };

export const stampFields = {
  /** When something a traveller sees last changed. */
  updatedAt: instantSchema,
  /** The provider's own stamp, which often moves with nothing else. */
  confirmedAt: instantSchema.nullable(),
  /** Absent from a report that looks cut short: "not in the latest report". */
  unconfirmed: z.boolean(),
};

export const clockTimeSchema = z
  .string()
  .trim()
  .regex(/^([01]?\d|2[0-3]):[0-5]\d$/, 'must be a 24-hour time such as 22:30')
  .overwrite((time) => time.padStart(5, '0'));

/** 1 is Monday and 7 is Sunday. */
export const weekdaysSchema = z.array(z.int().min(1).max(7)).max(7);

export const errorSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
  /** With 409: the revision that the server holds. */
  revision: z.int().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
