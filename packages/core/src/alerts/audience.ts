import { isOfType } from '../labels';
import { RESUME_WINDOW } from '../reconcile/events';
import { affectsDirection } from '../roads';
import type { AlertHours, DeviceState, RouteOptions } from '../schemas/device';
import { INCIDENT_TYPES, type IncidentType, type RoadEvent } from '../schemas/events';
import type { Message } from '../schemas/messages';
import { eventSpan, inStretch } from '../stretch';
import type { Announcement } from './announcements';
import { inAlertHours, inQuietHours } from './hours';
import type { Notice } from './notices';
import { routeNotice } from './route-shifts';

/** All that decides what an install hears about one route or one tracked incident. Many installs share one. */
export interface Listener {
  enabled: boolean;
  timeZone: string;
  quietStart: string | null;
  quietEnd: string | null;
  route: (RouteOptions & { types: IncidentType[]; hours: AlertHours | null }) | null;
}

/** An install as a follower of `routeId`, or as a tracker when that is null. Equal listeners give equal JSON. */
export function listenerOf(
  { prefs, timeZone }: Pick<DeviceState, 'prefs' | 'timeZone'>,
  routeId: string | null,
): Listener {
  const { enabled, quietStart, quietEnd } = prefs;
  const options = routeId === null ? undefined : prefs.routeOptions?.[routeId];
  const route = {
    types: INCIDENT_TYPES.filter((type) => prefs.types.includes(type)),
    hours: prefs.alertHours ?? null,
    direction: options?.direction ?? null,
    stretch: options?.stretch ?? null,
    conditions: options?.conditions ?? false,
  };
  return { enabled, timeZone, quietStart, quietEnd, route: routeId === null ? null : route };
}

export interface Delivery {
  notice: Notice;
  muted: boolean;
}

function noticeFor(announcement: Announcement, { route }: Listener): Notice | null {
  if (announcement.to === 'trackers') return announcement.notice;
  if (!route) return null;
  if (announcement.to === 'watchers') return route.conditions ? routeNotice(announcement, route) : null;
  const { event, notice } = announcement;
  const wanted =
    route.types.some((type) => isOfType(event, type)) &&
    affectsDirection(event.direction, route.direction) &&
    inStretch(eventSpan(event), route.stretch);
  return wanted ? notice : null;
}

/** Whether a notice may not sound for this listener at `now`. Only a full closure breaks quiet hours. */
export function isMuted({ message, routeId }: Notice, listener: Listener, now: number): boolean {
  const { quietStart, quietEnd, timeZone, route } = listener;
  if (routeId !== null && !inAlertHours(route?.hours, now, timeZone)) return true;
  return !message.urgent && inQuietHours(quietStart, quietEnd, now, timeZone);
}

/** What a listener gets of an announcement, if anything. */
export function deliveryFor(announcement: Announcement, listener: Listener, now: number): Delivery | null {
  const notice = listener.enabled ? noticeFor(announcement, listener) : null;
  return notice && { notice, muted: isMuted(notice, listener, now) };
}

/** Fixed signs give each storm's chains the same id. What was told over a day before one began was of another. */
function isLaterStorm({ schedule, startAt }: RoadEvent, toldAt: string): boolean {
  return schedule === null && Date.parse(startAt) - Date.parse(toldAt) > RESUME_WINDOW;
}

/**
 * Whether an earlier message on the same topic makes this one a repeat: for whoever was `pushed` it, for
 * whoever `received` it even muted, or for nobody.
 */
export function repeatFor(
  { notice: { message }, muted }: Delivery,
  earlier: Pick<Message, 'reason' | 'createdAt'>,
): 'pushed' | 'received' | null {
  switch (message.reason) {
    case 'new':
      if (message.incident && isLaterStorm(message.incident, earlier.createdAt)) return null;
      return muted ? 'received' : 'pushed';
    case 'starting':
      return earlier.reason === 'starting' ? 'received' : null;
    case 'conditions':
      // The same poll has just told them of this closure as an incident.
      return earlier.createdAt === message.createdAt ? 'received' : null;
    default:
      return null;
  }
}
