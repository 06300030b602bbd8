import type { ReactElement } from 'react';
import { TabStack } from '@/components/navigation/TabStack';

/** A link straight to one of these screens still has the menu beneath it. */
export const unstable_settings = { anchor: 'index' };

export default function MoreLayout(): ReactElement {
  return <TabStack title="More" />;
}
