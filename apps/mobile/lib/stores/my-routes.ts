import { MAX_ROUTES, type Route, routeIdSchema, routeOptionsSchema } from '@roads/core';
import { z } from 'zod';
import { showToast } from '@/lib/toast';
import { createSavedStore } from './saved-store';

const myRouteSchema = routeOptionsSchema.extend({
  id: routeIdSchema,
  label: z.string(),
  alerts: z.boolean(),
});
export type MyRoute = z.infer<typeof myRouteSchema>;

/** The user's routes in every region, in the order chosen. */
export const useMyRoutes = createSavedStore({
  name: 'my-routes',
  version: 1,
  schema: z.object({ routes: z.array(myRouteSchema) }),
  defaults: { routes: [] },
});

export function useMyRoute(id: string): MyRoute | undefined {
  return useMyRoutes(({ routes }) => routes.find((route) => route.id === id));
}

/** Adds a route with its alerts on. At the limit the user is told, and nothing changes. */
export function addMyRoute({ id, label }: Pick<Route, 'id' | 'label'>): void {
  useMyRoutes.setState((state) => {
    if (state.routes.some((route) => route.id === id)) return state;
    if (state.routes.length < MAX_ROUTES) return { routes: [...state.routes, { id, label, alerts: true }] };
    showToast(`You can follow up to ${MAX_ROUTES} routes. Remove one to add another.`);
    return state;
  });
}

export function removeMyRoute(id: string): void {
  useMyRoutes.setState(({ routes }) => ({ routes: routes.filter((route) => route.id !== id) }));
}

export function changeMyRoute(id: string, change: Partial<Omit<MyRoute, 'id'>>): void {
  useMyRoutes.setState(({ routes }) => ({
    routes: routes.map((route) => (route.id === id ? { ...route, ...change } : route)),
  }));
}
