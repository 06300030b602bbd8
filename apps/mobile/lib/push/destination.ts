import { z } from 'zod';

const subjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('incident'), incidentId: z.string().min(1) }),
  z.object({ kind: z.literal('route'), routeId: z.string().min(1) }),
]);

type Destination =
  | { pathname: '/incident/[id]' | '/route/[id]'; params: { id: string } }
  | { pathname: '/more/updates'; params?: undefined };

/** The screen that a push opens. It needs only the kind and the id. */
export function destinationOf(payload: unknown): Destination {
  const subject = subjectSchema.safeParse(payload).data;
  if (!subject) return { pathname: '/more/updates' };
  return subject.kind === 'incident'
    ? { pathname: '/incident/[id]', params: { id: subject.incidentId } }
    : { pathname: '/route/[id]', params: { id: subject.routeId } };
}
