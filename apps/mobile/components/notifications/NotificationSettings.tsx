import { INCIDENT_TYPES } from '@roads/core';
import { type ReactElement, useState } from 'react';
import { Button, CheckboxRow, RowGroup, Screen, SwitchRow } from '@/components/ui';
import { TYPE_LOOKS } from '@/constants/looks';
import { pushService } from '@/lib/push';
import { useAlertPrefs } from '@/lib/push/prefs';
import { sendTestNotification } from '@/lib/push/sync';
import { showToast } from '@/lib/toast';
import { AlertStatus } from './AlertStatus';
import { QuietHours, RouteAlertHours } from './Hours';
import { RouteAlerts } from './RouteAlerts';
import { TrackedList } from './TrackedList';

function AlertTypes(): ReactElement {
  const types = useAlertPrefs((prefs) => prefs.types);
  return (
    <RowGroup
      title="Incident types"
      footer="For route alerts. Closures include any incident that shuts the road."
    >
      {INCIDENT_TYPES.map((type) => {
        const { word, icon, hue } = TYPE_LOOKS[type];
        const others = types.filter((other) => other !== type);
        return (
          <CheckboxRow
            key={type}
            label={word}
            icon={icon}
            iconColor={hue}
            value={types.includes(type)}
            onChange={(on) => void pushService.savePrefs({ types: on ? [...others, type] : others })}
          />
        );
      })}
    </RowGroup>
  );
}

function TestButton({ disabled }: { disabled: boolean }): ReactElement {
  const [isSending, setSending] = useState(false);
  async function send(): Promise<void> {
    setSending(true);
    const isSent = await sendTestNotification();
    setSending(false);
    showToast(isSent ? 'Test sent.' : "The test couldn't be sent. Check your connection and try again.");
  }
  return (
    <Button
      variant="secondary"
      icon="send"
      label="Send a test notification"
      busy={isSending}
      disabled={disabled}
      onPress={send}
    />
  );
}

export function NotificationSettings(): ReactElement {
  const isEnabled = useAlertPrefs(({ enabled }) => enabled);
  return (
    <Screen>
      <AlertStatus />
      <RowGroup>
        <SwitchRow
          icon={isEnabled ? 'bell' : 'bellOff'}
          label="Notifications"
          detail="Tracked incidents and your routes"
          value={isEnabled}
          onChange={(enabled) => void pushService.savePrefs({ enabled })}
        />
      </RowGroup>
      <RouteAlerts />
      <TrackedList />
      <QuietHours />
      <RouteAlertHours />
      <AlertTypes />
      <TestButton disabled={!isEnabled} />
    </Screen>
  );
}
