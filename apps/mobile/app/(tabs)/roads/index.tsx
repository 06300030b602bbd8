import type { ReactElement } from 'react';
import { RoadsTab } from '@/components/roads/RoadsTab';

export default function RoadsScreen(): ReactElement {
  return <RoadsTab />;
}
