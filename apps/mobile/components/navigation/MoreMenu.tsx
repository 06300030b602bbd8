import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, MenuRow, RowGroup, Screen } from '@/components/ui';
import { useRegion } from '@/lib/feeds';
import { useUnreadCount } from '@/lib/push';

export function MoreMenu(): ReactElement {
  const unread = useUnreadCount();
  const region = useRegion();
  return (
    <Screen>
      <RowGroup title="Alerts">
        <MenuRow
          icon="inbox"
          label="Updates"
          detail={unread > 0 ? `${unread} unread` : 'Nothing unread'}
          onPress={() => router.push('/more/updates')}
        >
          {unread > 0 && <Badge solid color="accent" label={String(unread)} />}
        </MenuRow>
        <MenuRow
          icon="bell"
          label="Notifications"
          detail="Routes, types and quiet hours"
          onPress={() => router.push('/more/notifications')}
        />
      </RowGroup>
      <RowGroup title="Before you go">
        <MenuRow
          icon="snow"
          label="Winter weather"
          detail="Warnings, radar, snowfall and severity"
          onPress={() => router.push('/more/weather')}
        />
        <MenuRow
          icon="widgets"
          label="Widgets"
          detail="Favorite cameras on your home screen"
          onPress={() => router.push('/more/widgets')}
        />
      </RowGroup>
      <RowGroup title="App">
        <MenuRow
          icon="store"
          label="Store"
          detail="Extras and your purchases"
          onPress={() => router.push('/more/store')}
        />
        <MenuRow
          icon="settings"
          label="Settings"
          detail={region?.name}
          onPress={() => router.push('/more/settings')}
        />
      </RowGroup>
    </Screen>
  );
}
