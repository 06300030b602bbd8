import { router } from 'expo-router';

export function openAlert(id: string): void {
  router.push({ pathname: '/alert/[id]', params: { id } });
}

/** From a detail, a plain push would open a second set of tabs on top of it. */
export function openWeather(): void {
  const go = router.canDismiss() ? router.dismissTo : router.navigate;
  go('/more/weather', { withAnchor: true });
}
