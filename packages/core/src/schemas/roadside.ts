import { z } from 'zod';
import { instantSchema, positionFields, roadFields } from './common';

export const cameraSchema = z.object({
  id: z.string(),
  name: z.string(),
  ...roadFields,
  ...positionFields,
  mile: z.number().nullable(),
  imageUrl: z.string(),
  imageTakenAt: instantSchema.nullable(),
  disabled: z.boolean(),
});
export type Camera = z.infer<typeof cameraSchema>;

/** When each camera's image was last modified, by camera id; null where its host doesn't say. */
export const imageTimesSchema = z.object({ data: z.record(z.string(), instantSchema.nullable()) });
export type ImageTimes = z.infer<typeof imageTimesSchema>;

export const plowSchema = z.object({
  id: z.string(),
  routeId: z.string().nullable(),
  ...positionFields,
  /** Degrees clockwise from north. */
  heading: z.number().nullable(),
  updatedAt: instantSchema,
});
export type Plow = z.infer<typeof plowSchema>;
