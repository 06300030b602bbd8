import type { IconName } from '@/constants/icons';

export const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: '(map)', title: 'Map', icon: 'map' },
  { name: 'incidents', title: 'Incidents', icon: 'incidents' },
  { name: 'roads', title: 'Roads', icon: 'road' },
  { name: 'cameras', title: 'Cameras', icon: 'camera' },
  { name: 'more', title: 'More', icon: 'more' },
];
