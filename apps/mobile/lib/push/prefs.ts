import { DEFAULT_ALERT_TYPES, type NotificationPrefs, prefsSchema } from '@roads/core';
import { useMyRoutes } from '@/lib/stores/my-routes';
import { createSavedStore } from '@/lib/stores/saved-store';

/** The preferences that aren't part of My routes. */
export const useAlertPrefs = createSavedStore({
  name: 'alert-prefs',
  version: 1,
  schema: prefsSchema.omit({ routes: true, routeOptions: true }),
  defaults: { enabled: true, types: DEFAULT_ALERT_TYPES, quietStart: null, quietEnd: null, alertHours: null },
});

export function currentPrefs(): NotificationPrefs {
  const { loaded: _, ...prefs } = useAlertPrefs.getState();
  const alerting = useMyRoutes.getState().routes.filter(({ alerts }) => alerts);
  const options = alerting
    .filter(({ direction, stretch, conditions }) => direction || stretch || conditions)
    .map(({ id, direction, stretch, conditions }) => [id, { direction, stretch, conditions }] as const);
  return { ...prefs, routes: alerting.map(({ id }) => id), routeOptions: Object.fromEntries(options) };
}
