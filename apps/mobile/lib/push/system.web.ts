import { pushRegistrationSchema } from '@roads/core';
import type { Permission, SystemChannel, SystemEvents } from './system-channel';
import { PUSH_CACHE, TAKE_OVER, type WorkerNews } from './worker-protocol';

/** Absent on a page that isn't served securely, and not built for the development server. */
const workers = __DEV__ ? undefined : (navigator.serviceWorker as ServiceWorkerContainer | undefined);

const PERMISSIONS = { default: 'undetermined', granted: 'granted', denied: 'denied' } as const;

function permission(): Permission {
  return 'Notification' in window ? PERMISSIONS[Notification.permission] : 'unsupported';
}

/** A new build takes over before the page has been touched, or on a return to it when nothing is being typed. */
async function keepCurrent(container: ServiceWorkerContainer): Promise<void> {
  if (container.controller) container.addEventListener('controllerchange', () => location.reload());
  const registration = await container.register('/service-worker.js');
  const takeOver = (): void => registration.waiting?.postMessage(TAKE_OVER);
  const takeOverIfUntouched = (): void => {
    if (!navigator.userActivation?.hasBeenActive) takeOver();
  };
  const watchInstalling = (): void =>
    registration.installing?.addEventListener('statechange', takeOverIfUntouched);
  takeOver();
  watchInstalling();
  registration.addEventListener('updatefound', watchInstalling);
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) return;
    if (!document.activeElement?.matches('input, textarea')) takeOver();
    registration.update().catch(() => undefined);
  });
}

if (workers) keepCurrent(workers).catch(() => undefined);

async function collectPushes(onPush: SystemEvents['onPush']): Promise<void> {
  const cache = await caches.open(PUSH_CACHE);
  for (const request of await cache.keys()) {
    onPush(await (await cache.match(request))?.json());
    await cache.delete(request);
  }
}

async function closeNotification(tag: string): Promise<void> {
  const showing = await (await workers?.ready)?.getNotifications({ tag });
  showing?.forEach((notification) => notification.close());
}

function isMadeFor({ options }: PushSubscription, key: string): boolean {
  const held = btoa(
    String.fromCharCode(...new Uint8Array(options.applicationServerKey ?? new ArrayBuffer(0))),
  );
  return held.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '') === key;
}

export const system: SystemChannel = {
  permission: async () => permission(),
  async requestPermission() {
    if (permission() !== 'unsupported') await Notification.requestPermission();
    return permission();
  },
  async register({ webPushKey, renew }) {
    if (!workers || !webPushKey) return null;
    const { pushManager } = await workers.ready;
    const held = await pushManager.getSubscription();
    if (held && (renew || !isMadeFor(held, webPushKey))) await held.unsubscribe();
    const subscription = await pushManager.subscribe({
      userVisibleOnly: true,
      applicationServerKey: webPushKey,
    });
    return pushRegistrationSchema.parse({ channel: 'webpush', subscription: subscription.toJSON() });
  },
  listen({ onPush, onTap }) {
    if (!workers) return () => undefined;
    const onNews = ({ data: { type, payload, tag } }: MessageEvent<WorkerNews>): void => {
      if (type === 'clicked') onTap(payload);
      // A worker must show every push, so a repeat of what the app has shown is taken down afterwards.
      else if (!onPush(payload) && !document.hidden) void closeNotification(tag);
    };
    workers.addEventListener('message', onNews);
    collectPushes(onPush).catch(() => undefined);
    return () => workers.removeEventListener('message', onNews);
  },
  openSettings: null,
};
