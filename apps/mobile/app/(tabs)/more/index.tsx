import type { ReactElement } from 'react';
import { MoreMenu } from '@/components/navigation/MoreMenu';

export default function MoreScreen(): ReactElement {
  return <MoreMenu />;
}
