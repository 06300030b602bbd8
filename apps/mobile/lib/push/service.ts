import type { Message, NotificationPrefs, RoadEvent } from '@roads/core';
import { addMyRoute, useMyRoutes } from '@/lib/stores/my-routes';
import { showToast } from '@/lib/toast';
import { offerPermission } from './permission';
import { useAlertPrefs } from './prefs';
import { messageHandlers } from './receive';
import { sendState } from './sync';
import { addTracked, removeTracked } from './tracking';

/** Every change is kept on the phone first. A promise settles once the backend has been tried, and never rejects. */
export interface PushService {
  /** With no id, the stored one is used. */
  register(installId?: string): Promise<void>;
  savePrefs(prefs: Partial<Omit<NotificationPrefs, 'routeOptions'>>): Promise<void>;
  /** `known` is the revision on screen, from which changes are told. */
  track(incidentId: string, known?: RoadEvent): Promise<void>;
  untrack(incidentId: string): Promise<void>;
  /** Once for each message, whether it came by push or from the backend. Returns a way to stop. */
  onMessage(handler: (message: Message) => void): () => void;
}

function alertOnlyFor(ids: string[]): void {
  for (const id of ids) addMyRoute({ id, label: id.slice(id.indexOf(':') + 1) });
  useMyRoutes.setState(({ routes }) => ({
    routes: routes.map((route) => ({ ...route, alerts: ids.includes(route.id) })),
  }));
}

/** The real service or the local one, according to the backend that the app is connected to. */
export const pushService: PushService = {
  register: (installId) => sendState({ again: true, installId }),
  savePrefs({ routes, ...prefs }) {
    if (routes) alertOnlyFor(routes);
    useAlertPrefs.setState(prefs);
    if (prefs.enabled) void offerPermission();
    return sendState();
  },
  async track(incidentId, known) {
    if (!addTracked(incidentId, known ?? null)) return;
    if (useAlertPrefs.getState().enabled) void offerPermission();
    else showToast('Tracked, but notifications are off. Turn them on under More.');
    await sendState();
  },
  untrack(incidentId) {
    removeTracked(incidentId);
    return sendState();
  },
  onMessage(handler) {
    messageHandlers.add(handler);
    return () => void messageHandlers.delete(handler);
  },
};
