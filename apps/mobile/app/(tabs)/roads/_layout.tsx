import type { ReactElement } from 'react';
import { TabStack } from '@/components/navigation/TabStack';

export default function RoadsLayout(): ReactElement {
  return <TabStack title="Roads" />;
}
