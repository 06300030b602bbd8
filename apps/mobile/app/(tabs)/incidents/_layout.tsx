import type { ReactElement } from 'react';
import { TabStack } from '@/components/navigation/TabStack';

export default function IncidentsLayout(): ReactElement {
  return <TabStack title="Incidents" />;
}
