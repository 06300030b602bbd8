import { focusManager, onlineManager } from '@tanstack/react-query';
import { now } from '@/lib/clock/now';
import { followFeeds } from './follow-feeds';
import { useDevice, useLink } from './link';
import { listenForMessages } from './listen';
import { refreshRegistration } from './permission';
import { receivePush } from './receive';
import { pushService } from './service';
import { sendState, SENT_STORES } from './sync';
import { system } from './system';
import { dropLongEnded } from './tracking';

const UPKEEP_EVERY = 30_000;
/** A weak signal drops one request and passes the next, so the first resends don't wait for the upkeep. */
const QUICK_RESENDS = [2000, 5000, 10_000];

/** Keeps the server told and listens to it for as long as the app is open. Returns a way to stop. */
export function startAlerts(onTap: (payload: unknown) => void): () => void {
  let listening: AbortController | undefined;
  let hasRenewed = false;
  let resends = 0;
  let resend: ReturnType<typeof setTimeout> | undefined;

  function listenAfresh(): void {
    listening?.abort();
    listening = new AbortController();
    const install = useLink.getState().accepted?.install;
    if (install && focusManager.isFocused()) void listenForMessages(install, listening.signal);
  }

  function resume(): void {
    dropLongEnded(now());
    listenAfresh();
    void pushService.register();
    void refreshRegistration();
  }

  const upkeep = setInterval(() => {
    dropLongEnded(now());
    if (useLink.getState().unsent && focusManager.isFocused()) void pushService.register();
  }, UPKEEP_EVERY);

  const stops = [
    ...SENT_STORES.map((store) => store.subscribe(() => void sendState())),
    useLink.subscribe(({ accepted }, before) => {
      if (accepted?.install.id !== before.accepted?.install.id) listenAfresh();
      if (accepted?.push !== 'rejected' || hasRenewed) return;
      hasRenewed = true;
      void refreshRegistration(true);
    }),
    useLink.subscribe(({ unsent }, before) => {
      if (unsent === before.unsent) return;
      clearTimeout(resend);
      const wait = unsent?.refusal === null ? QUICK_RESENDS[resends] : undefined;
      resends = unsent ? resends + 1 : 0;
      if (wait) resend = setTimeout(() => void pushService.register(), wait);
    }),
    focusManager.subscribe((isFocused) => (isFocused ? resume() : listening?.abort())),
    onlineManager.subscribe((isOnline) => isOnline && resume()),
    followFeeds(),
    system.listen({
      onPush: receivePush,
      onTap(payload) {
        receivePush(payload);
        onTap(payload);
      },
      onRegistration(registration) {
        if (useLink.getState().permission === 'granted') useDevice.setState({ registration });
      },
    }),
  ];
  resume();

  return () => {
    clearInterval(upkeep);
    clearTimeout(resend);
    listening?.abort();
    stops.forEach((stop) => stop());
  };
}
