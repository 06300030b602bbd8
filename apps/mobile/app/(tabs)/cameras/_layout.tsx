import type { ReactElement } from 'react';
import { TabStack } from '@/components/navigation/TabStack';

export default function CamerasLayout(): ReactElement {
  return <TabStack title="Cameras" />;
}
