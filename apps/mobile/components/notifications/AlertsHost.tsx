import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/ui';
import { COLUMN, SPACE } from '@/constants/layout';
import { destinationOf } from '@/lib/push/destination';
import { useLink } from '@/lib/push/link';
import { offerPermission } from '@/lib/push/permission';
import { useAlertPrefs } from '@/lib/push/prefs';
import { startAlerts } from '@/lib/push/session';
import { useMyRoutes } from '@/lib/stores/my-routes';
import { useStorageTrouble } from '@/lib/stores/trouble';
import { AlertStatus } from './AlertStatus';
import { MessageBanner } from './MessageBanner';
import { PermissionPrompt } from './PermissionPrompt';
import { useIsChoosingRoutes } from './RouteChecklist';

const open = (payload: unknown): void => router.navigate(destinationOf(payload));

/** Choosing a route also calls for permission, but not in the middle of the checklist or of first launch. */
function RouteOffer(): null {
  const alerting = useMyRoutes(({ routes }) => routes.filter(({ alerts }) => alerts).length);
  const isChoosing = useIsChoosingRoutes();
  const isBusy = usePathname() === '/welcome' || isChoosing;
  const before = useRef(alerting);
  useEffect(() => {
    if (isBusy) return;
    const canAsk = useLink.getState().permission === 'undetermined' && useAlertPrefs.getState().enabled;
    if (alerting > before.current && canAsk) void offerPermission();
    before.current = alerting;
  }, [alerting, isBusy]);
  return null;
}

/** A failed save stays in view, below the screens and covering none of them, until it is put right. */
function FailedSave(): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  const trouble = useStorageTrouble();
  const isRefused = useLink(({ unsent }) => Boolean(unsent?.refusal));
  const showsStatus = usePathname() === '/more/notifications';
  if (!trouble && (!isRefused || showsStatus)) return null;
  return (
    <View style={[styles.foot, { marginBottom: bottom }]}>
      {trouble ? (
        <Notice
          title="Not saved"
          message={trouble.message}
          icon="error"
          color="red"
          action={{ label: 'Retry', onPress: trouble.retry }}
        />
      ) : (
        <AlertStatus />
      )}
    </View>
  );
}

/** Runs alerts while the app is open. Mount it once, after the root stack. */
export function AlertsHost(): ReactElement {
  useEffect(() => startAlerts(open), []);
  return (
    <>
      <RouteOffer />
      <FailedSave />
      <MessageBanner onOpen={open} />
      <PermissionPrompt />
    </>
  );
}

const styles = StyleSheet.create({
  foot: { width: '100%', maxWidth: COLUMN, alignSelf: 'center', padding: SPACE.sm },
});
