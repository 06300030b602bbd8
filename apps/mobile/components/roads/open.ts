import { router } from 'expo-router';

export function openRoute(id: string): void {
  router.push({ pathname: '/route/[id]', params: { id } });
}

export function openEvent(id: string): void {
  router.push({ pathname: '/incident/[id]', params: { id } });
}
