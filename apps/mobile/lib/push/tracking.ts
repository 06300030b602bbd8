import {
  eventIdSchema,
  instantSchema,
  iso,
  MAX_TRACKED,
  RESUME_WINDOW,
  type RoadEvent,
  roadEventSchema,
} from '@roads/core';
import { z } from 'zod';
import { now } from '@/lib/clock/now';
import { showToast } from '@/lib/toast';
import { createSavedStore } from '@/lib/stores/saved-store';

const trackedSchema = z.object({
  incidentId: eventIdSchema,
  trackedAt: instantSchema,
  /** The revision that the user last looked at. */
  lastSeenUpdatedAt: instantSchema,
  state: z.enum(['tracking', 'ended']),
  endedAt: instantSchema.nullable(),
  /** The latest known copy, so that it lists and opens with no signal. */
  incident: roadEventSchema.nullable(),
});
export type TrackedIncident = z.infer<typeof trackedSchema>;

export const useTracking = createSavedStore({
  name: 'tracking',
  version: 1,
  schema: z.object({ tracked: z.array(trackedSchema) }),
  defaults: { tracked: [] },
});

/** Every tracked incident in every region, the most recently tracked first. */
export function useTracked(): TrackedIncident[] {
  return useTracking(({ tracked }) => tracked);
}

export function useTrackedIncident(id: string): TrackedIncident | undefined {
  return useTracking(({ tracked }) => tracked.find(({ incidentId }) => incidentId === id));
}

export function useIsTracked(id: string): boolean {
  return useTracking(({ tracked }) => tracked.some(({ incidentId }) => incidentId === id));
}

export function isTracked(id: string): boolean {
  return useTracking.getState().tracked.some(({ incidentId }) => incidentId === id);
}

/** Saves only if something changed. Null removes an entry. */
function revise(change: (entry: TrackedIncident) => TrackedIncident | null): void {
  useTracking.setState((state) => {
    const tracked = state.tracked.map(change);
    if (tracked.every((entry, index) => entry === state.tracked[index])) return state;
    return { tracked: tracked.filter((entry) => entry !== null) };
  });
}

function withCopy(entry: TrackedIncident, incident: RoadEvent): TrackedIncident {
  if (incident.status === 'active') return { ...entry, incident, state: 'tracking', endedAt: null };
  return { ...entry, incident, state: 'ended', endedAt: entry.endedAt ?? iso(now()) };
}

/** False, with the user told why, when the limit is reached. An ended incident gives up its place. */
export function addTracked(incidentId: string, incident: RoadEvent | null): boolean {
  if (isTracked(incidentId)) return true;
  const { tracked } = useTracking.getState();
  if (tracked.length >= MAX_TRACKED) {
    const spare = tracked.filter(({ state }) => state === 'ended').at(-1);
    if (!spare) {
      showToast(`You can track up to ${MAX_TRACKED} incidents. Untrack one to add another.`);
      return false;
    }
    removeTracked(spare.incidentId);
  }
  const trackedAt = iso(now());
  const lastSeenUpdatedAt = incident?.updatedAt ?? trackedAt;
  const entry: TrackedIncident = {
    incidentId,
    trackedAt,
    lastSeenUpdatedAt,
    state: 'tracking',
    endedAt: null,
    incident,
  };
  useTracking.setState((state) => ({
    tracked: [
      incident ? withCopy(entry, incident) : entry,
      ...state.tracked.filter((other) => other.incidentId !== incidentId),
    ],
  }));
  return true;
}

export function removeTracked(id: string): void {
  revise((entry) => (entry.incidentId === id ? null : entry));
}

/** Takes in any later revisions of tracked incidents, which is also how one ends and resumes. */
export function noteLatest(events: readonly RoadEvent[]): void {
  if (useTracking.getState().tracked.length === 0) return;
  const byId = new Map(events.map((event) => [event.id, event]));
  revise((entry) => {
    const event = byId.get(entry.incidentId);
    const known = entry.incident?.updatedAt ?? '';
    if (!event || event.updatedAt < known) return entry;
    // At the same revision, a full copy replaces the clipped one that a message brought.
    const isNews =
      event.updatedAt > known ||
      (event.status === 'active' && entry.state === 'ended') ||
      event.description.length > (entry.incident?.description.length ?? 0);
    return isNews ? withCopy(entry, event) : entry;
  });
}

/** The ending of an id that the server has no record of. */
export function noteUnlisted(id: string): void {
  revise((entry) => {
    if (entry.incidentId !== id || entry.state === 'ended') return entry;
    const incident = entry.incident && {
      ...entry.incident,
      status: 'ended' as const,
      endReason: 'unlisted' as const,
    };
    return { ...entry, incident, state: 'ended', endedAt: iso(now()) };
  });
}

export function noteSeen({ id, updatedAt }: Pick<RoadEvent, 'id' | 'updatedAt'>): void {
  revise((entry) =>
    entry.incidentId === id && updatedAt > entry.lastSeenUpdatedAt
      ? { ...entry, lastSeenUpdatedAt: updatedAt }
      : entry,
  );
}

export function dropLongEnded(at: number): void {
  revise((entry) =>
    entry.endedAt !== null && at - Date.parse(entry.endedAt) >= RESUME_WINDOW ? null : entry,
  );
}
