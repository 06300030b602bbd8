import { useIsOnline } from '@/lib/feeds/presence';
import { useDevice, useLink } from './link';
import { useAlertPrefs } from './prefs';

/** `unasked` and `open-only` both mean that nothing can wake the app; the first can be put right by asking. */
export type AlertState = 'off' | 'refused' | 'waiting' | 'blocked' | 'unasked' | 'open-only' | 'on';

export function useAlertState(): AlertState {
  const isEnabled = useAlertPrefs(({ enabled }) => enabled);
  const hasRegistration = useDevice(({ registration }) => registration !== null);
  const { permission, accepted, unsent, isDeaf } = useLink();
  const isOnline = useIsOnline();
  if (unsent?.refusal) return 'refused';
  if (!isEnabled) return unsent ? 'waiting' : 'off';
  if (permission === 'denied') return 'blocked';
  if (unsent || isDeaf || !isOnline) return 'waiting';
  if (permission === 'undetermined') return 'unasked';
  return (accepted ? accepted.push === 'ready' : hasRegistration) ? 'on' : 'open-only';
}
