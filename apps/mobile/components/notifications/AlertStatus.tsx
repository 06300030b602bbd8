import type { ComponentProps, ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { pushService } from '@/lib/push';
import { useLink } from '@/lib/push/link';
import { askPermission } from '@/lib/push/permission';
import { type AlertState, useAlertState } from '@/lib/push/status';
import { system } from '@/lib/push/system';

export const UNBLOCK_WORDS = system.openSettings
  ? 'To get alerts when it is closed, allow notifications in Settings.'
  : "To get alerts when it is closed, allow notifications in your browser's settings for this site.";

const OPEN_ONLY = 'Only while the app is open';
const RETRY = { label: 'Retry', onPress: () => void pushService.register() };

const NOTICES: Record<AlertState, ComponentProps<typeof Notice>> = {
  on: {
    title: 'Alerts on',
    message: 'They reach this device even when the app is closed.',
    icon: 'bell',
    color: 'green',
  },
  off: {
    title: 'Alerts off',
    message: 'Nothing is sent to this device.',
    icon: 'bellOff',
    color: 'gray',
    action: { label: 'Turn on', onPress: () => void pushService.savePrefs({ enabled: true }) },
  },
  waiting: {
    title: 'Waiting for signal',
    message: 'Your choices are saved here, and are sent once the server can be reached.',
    icon: 'offline',
    action: RETRY,
  },
  refused: { title: "Your alert settings weren't accepted", icon: 'error', color: 'red', action: RETRY },
  blocked: {
    title: 'Notifications blocked',
    message: `Updates show only while the app is open. ${UNBLOCK_WORDS}`,
    icon: 'bellOff',
    color: 'red',
    action: system.openSettings ? { label: 'Open settings', onPress: system.openSettings } : undefined,
  },
  unasked: {
    title: OPEN_ONLY,
    message: 'Allow notifications to get alerts when it is closed.',
    icon: 'bell',
    action: { label: 'Allow', onPress: () => void askPermission() },
  },
  'open-only': {
    title: OPEN_ONLY,
    message: "The server can't wake this device. Anything you miss is listed in Updates.",
    icon: 'bell',
  },
};

/** Says whether alerts work, and how to put them right when they don't. */
export function AlertStatus(): ReactElement {
  const state = useAlertState();
  const refusal = useLink(({ unsent }) => unsent?.refusal);
  return (
    <Notice {...NOTICES[state]} {...(refusal && { message: `They are kept on this device. ${refusal}` })} />
  );
}
