import type { RoadEvent } from '@roads/core';
import { markRead } from './inbox';
import { addTracked, isTracked, noteSeen, removeTracked } from './tracking';

export { useUnreadCount } from './inbox';
export { type TrackedIncident, useIsTracked, useTracked, useTrackedIncident } from './tracking';

/** Tracks or untracks. `AlertsHost` does the rest: the explanation, the permission, and any refusal. */
export function toggleTracking(event: RoadEvent): void {
  if (isTracked(event.id)) removeTracked(event.id);
  else addTracked(event.id, event);
}

/** The user has looked at this revision: its messages are read, and `lastSeenUpdatedAt` moves up to it. */
export function markSeen(event: RoadEvent): void {
  noteSeen(event);
  markRead((message) => message.kind === 'incident' && message.incidentId === event.id);
}
