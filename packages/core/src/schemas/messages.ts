import { z } from 'zod';
import { instantSchema } from './common';
import { roadEventSchema } from './events';

const messageFields = {
  /** The same by push and from the server, so that the phone shows it once. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** Kept in the history but never pushed: quiet hours, or outside the hours for route alerts. */
  muted: z.boolean(),
  /** About a road that is, or just was, shut. */
  urgent: z.boolean(),
  createdAt: instantSchema,
};

export const messageSchema = z.discriminatedUnion('kind', [
  z.object({
    ...messageFields,
    kind: z.literal('incident'),
    incidentId: z.string(),
    reason: z.enum(['new', 'updated', 'ended', 'resumed', 'starting']),
    /** Enough to open the detail with no signal. Long text is clipped. Null for an id the server never saw. */
    incident: roadEventSchema.nullable(),
  }),
  z.object({
    ...messageFields,
    kind: z.literal('route'),
    routeId: z.string(),
    /** What it replaces: a closure's news is never hidden by lesser news of the same route. */
    subject: z.string(),
    reason: z.literal('conditions'),
  }),
  z.object({ ...messageFields, kind: z.literal('test'), reason: z.literal('test') }),
]);
/** An entry in an install's history, and also the whole payload of a push. */
export type Message = z.infer<typeof messageSchema>;

export const messagePageSchema = z.object({ data: z.array(messageSchema), cursor: z.string() });
export type MessagePage = z.infer<typeof messagePageSchema>;
