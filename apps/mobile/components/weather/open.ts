import { router } from 'expo-router';

export function openAlert(id: string): void {
  router.push({ pathname: '/alert/[id]', params: { id } });
}
