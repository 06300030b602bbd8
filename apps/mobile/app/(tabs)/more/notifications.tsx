import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { NotificationSettings } from '@/components/notifications/NotificationSettings';

export default function NotificationsScreen(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Notifications' }} />
      <NotificationSettings />
    </>
  );
}
