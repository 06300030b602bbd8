import { router } from 'expo-router';

export function openRoute(id: string): void {
  router.push({ pathname: '/route/[id]', params: { id } });
}
