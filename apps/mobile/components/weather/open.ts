import { router } from 'expo-router';

/** An alert's id names no region, so the link says whose feed holds it. */
export function openAlert(id: string, regionId: string): void {
  router.push({ pathname: '/alert/[id]', params: { id, regionId } });
}
