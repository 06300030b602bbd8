import {
  type Announcement,
  catchUp,
  type Delivery,
  deliveryFor,
  type DeviceState,
  type Following,
  isMuted,
  listenerOf,
  type Message,
  messageFor,
  repeatFor,
  unknownIdHasEnded,
  unknownIdNotice,
} from '@roads/core';
import type { LocalRoads } from './roads';

/** One install as the local backend holds it: what it follows, and what it has been told. */
export class LocalDevice {
  readonly told: { topic: string; message: Message }[] = [];
  private chosenAt = new Map<string, number>();
  private following = new Map<string, Following & { trackedAt: number }>();

  constructor(
    private readonly roads: LocalRoads,
    public state: DeviceState,
  ) {}

  replace(state: DeviceState, now: number): void {
    this.state = state;
    this.chosenAt = new Map(state.prefs.routes.map((id) => [id, this.chosenAt.get(id) ?? now]));
    this.following = new Map(
      state.tracked.map(({ incidentId, lastSeenUpdatedAt }) => {
        const held = this.following.get(incidentId) ?? { seenAt: '', toldEnded: false, trackedAt: now };
        return [incidentId, lastSeenUpdatedAt > held.seenAt ? { ...held, seenAt: lastSeenUpdatedAt } : held];
      }),
    );
    this.settleTracked(now);
  }

  hear(announcement: Announcement, now: number): void {
    if (announcement.to === 'trackers') {
      const following = this.following.get(announcement.event.id);
      if (!following) return;
      following.seenAt = announcement.event.updatedAt;
      following.toldEnded = announcement.event.status === 'ended';
    } else if ((this.chosenAt.get(announcement.routeId) ?? Infinity) > announcement.chosenBy) {
      return;
    }
    const routeId = announcement.to === 'trackers' ? null : announcement.routeId;
    const delivery = deliveryFor(announcement, listenerOf(this.state, routeId), now);
    if (delivery) this.tell(delivery);
  }

  /** Tells what a late Track missed, and ends the ids that no source knows. */
  settleTracked(now: number): void {
    const context = this.roads.contextAt(now);
    const listener = listenerOf(this.state, null);
    for (const [id, following] of this.following) {
      const event = this.roads.detail(id)?.data;
      if (event) {
        for (const owed of catchUp(event, following, context)) this.hear(owed, now);
      } else if (
        !following.toldEnded &&
        unknownIdHasEnded(following.trackedAt, this.roads.eventSourceHealth())
      ) {
        following.toldEnded = true;
        const notice = unknownIdNotice(id, context);
        if (listener.enabled) this.tell({ notice, muted: isMuted(notice, listener, now) });
      }
    }
  }

  tell(delivery: Delivery): void {
    const { notice, muted } = delivery;
    const isRepeat = this.told.some(({ topic, message }) => {
      if (topic !== notice.topic) return false;
      const rule = repeatFor(delivery, message);
      return message.id === notice.message.id || rule === 'received' || (rule === 'pushed' && !message.muted);
    });
    if (!isRepeat)
      this.told.push({ topic: notice.topic, message: messageFor(notice, this.state.timeZone, muted) });
  }
}
