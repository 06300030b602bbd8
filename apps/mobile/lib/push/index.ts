import type { RoadEvent } from '@roads/core';
import { markRead } from './inbox';
import { pushService } from './service';
import { isTracked, noteSeen } from './tracking';

export { useUnreadCount } from './inbox';
export { pushService } from './service';
export { deleteMyData } from './sync';
export { type TrackedIncident, useIsTracked, useTracked, useTrackedIncident } from './tracking';

/** Tracks or untracks. `AlertsHost` shows the rest: the explanation, the permission, and any refusal. */
export function toggleTracking(event: RoadEvent): void {
  void (isTracked(event.id) ? pushService.untrack(event.id) : pushService.track(event.id, event));
}

/** The user has looked at this revision: its messages are read, and `lastSeenUpdatedAt` moves up to it. */
export function markSeen(event: RoadEvent): void {
  noteSeen(event);
  markRead((message) => message.kind === 'incident' && message.incidentId === event.id);
}
