import { Redirect, usePathname } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { useUnreadCount } from '@/lib/push';
import { useSettings } from '@/lib/stores/settings';

/** A redirect waits for the focus, so a link to an incident opens first and the question comes after. */
function ToWelcome(): ReactElement {
  const [href] = useState({ pathname: '/welcome', params: { next: usePathname() } } as const);
  return <Redirect href={href} />;
}

export default function TabsLayout(): ReactElement {
  const hasRegion = useSettings((settings) => settings.regionId !== null);
  const unread = useUnreadCount();
  return hasRegion ? <TabBar unread={unread} /> : <ToWelcome />;
}
