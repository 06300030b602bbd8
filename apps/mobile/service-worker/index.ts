import { messageSchema, subjectOf } from '@roads/core';
import {
  cleanupOutdatedCaches,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { destinationOf } from '../lib/push/destination';
import { PUSH_CACHE, TAKE_OVER, type WorkerNews } from '../lib/push/worker-protocol';

declare const self: ServiceWorkerGlobalScope;
/** Every file of this build, filled in when the worker is bundled. */
declare const BUILD_FILES: PrecacheEntry[];

const MOST_PUSHES_KEPT = 50;

precacheAndRoute(BUILD_FILES);
cleanupOutdatedCaches();
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/v1\//, /^\/metrics/] }),
);

const windows = (): Promise<readonly WindowClient[]> => self.clients.matchAll({ type: 'window' });

async function keep(id: string, payload: unknown): Promise<void> {
  const cache = await caches.open(PUSH_CACHE);
  await cache.put(`/pushes/${encodeURIComponent(id)}`, new Response(JSON.stringify(payload)));
  for (const old of (await cache.keys()).slice(0, -MOST_PUSHES_KEPT)) await cache.delete(old);
}

/** Every push is shown, even one that can't be read: Safari ends the subscription otherwise. */
async function show(data: PushMessageData | null): Promise<void> {
  const payload: unknown = await new Response(data?.text()).json().catch(() => null);
  const message = messageSchema.safeParse(payload).data;
  const tag = message ? subjectOf(message) : 'update';
  const link = linkTo(payload);
  const open = await windows();
  const silent = open.some(({ visibilityState }) => visibilityState === 'visible');
  if (message) await keep(message.id, message).catch(() => undefined);
  // Without `renotify`, an update that replaces an older notification would make no sound.
  const options = {
    body: message?.body ?? 'There is an update on what you follow.',
    tag,
    renotify: true,
    silent,
    icon: '/icon-192.png',
    data: { payload, link },
  };
  await self.registration.showNotification(message?.title ?? 'Road Conditions', options);
  for (const client of open) client.postMessage({ type: 'shown', payload, tag } satisfies WorkerNews);
}

function linkTo(payload: unknown): string {
  const { pathname, params } = destinationOf(payload);
  return pathname.replace('[id]', encodeURIComponent(params?.id ?? ''));
}

async function openFrom({ data, tag }: Notification): Promise<void> {
  const { payload, link } = data as { payload: unknown; link: string };
  const [client] = await windows();
  client?.postMessage({ type: 'clicked', payload, tag } satisfies WorkerNews);
  await (client ? client.focus() : self.clients.openWindow(link));
}

self.addEventListener('push', (event) => event.waitUntil(show(event.data)));
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openFrom(event.notification));
});
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => {
  if (event.data === TAKE_OVER) event.waitUntil(self.skipWaiting());
});
