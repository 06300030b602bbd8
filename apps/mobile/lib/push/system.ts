import type { PushRegistration } from '@roads/core';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Permission, SystemChannel } from './system-channel';

/** Android 13 shows no permission prompt until a channel exists, and importance can't be raised later. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync('incidents', {
    name: 'Incidents and conditions',
    importance: DEFAULT,
  });
  await Notifications.setNotificationChannelAsync('closures', { name: 'Full closures', importance: HIGH });
}

function permissionOf({
  granted,
  ios,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function registrationOf({ type, data }: Notifications.DevicePushToken): Promise<PushRegistration> {
  const token = String(data);
  if (type !== 'ios') return { channel: 'fcm', token };
  const environment = (await getIosPushNotificationServiceEnvironmentAsync()) ?? 'production';
  return { channel: 'apns', token, environment };
}

export const system: SystemChannel = {
  async permission() {
    await createChannels();
    return permissionOf(await Notifications.getPermissionsAsync());
  },
  async requestPermission() {
    await createChannels();
    return permissionOf(await Notifications.requestPermissionsAsync()) === 'granted' ? 'granted' : 'denied';
  },
  async register({ renew }) {
    if (renew) await Notifications.unregisterForNotificationsAsync();
    return registrationOf(await Notifications.getDevicePushTokenAsync());
  },
  listen({ onPush, onTap, onRegistration }) {
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        const show = onPush(request.content.data);
        return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: show, shouldSetBadge: false };
      },
    });
    const tapped = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    };
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(tapped),
      // Asking for the token in here would fire this listener again, for ever.
      Notifications.addPushTokenListener((token) => void registrationOf(token).then(onRegistration)),
    ];
    tapped(Notifications.getLastNotificationResponse());
    return () => {
      Notifications.setNotificationHandler(null);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
  openSettings: () => void openSettings(),
};
