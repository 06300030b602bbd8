import type { ReactElement } from 'react';
import { TabBar } from '@/components/navigation/TabBar';

export default function TabsLayout(): ReactElement {
  return <TabBar unread={0} />;
}
