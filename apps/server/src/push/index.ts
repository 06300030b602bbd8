import { X509Certificate } from 'node:crypto';
import { createSecureContext, rootCertificates, type SecureContext } from 'node:tls';
import { explain, MINUTE, type PushChannel, type PushRegistration } from '@roads/core';
import type { Logger } from 'pino';
import { generateVAPIDKeys, type VapidKeys } from 'web-push';
import { dropRowsOlderThan } from '../db/outbox';
import { type Store, storedOnce } from '../db/store';
import { repeat, type Repeating } from '../repeat';
import { apnsChannel } from './apns';
import type { Channel } from './channel';
import type { PushResult } from './courier';
import { fcmChannel } from './fcm';
import { Pauses } from './pauses';
import { LONGEST_USEFUL } from './screening';
import { type Sender, startSender } from './sender';
import { type PushSettings, readSettingFile } from './settings';
import { webPushChannel } from './web-push';
import { subscriptionFault } from './web-push-hosts';

const SWEEP_EVERY = 10 * MINUTE;

export interface PushOptions {
  store: Store;
  settings: PushSettings;
  log: Logger;
  /** The product's clock, which notices are dated on. */
  now: () => number;
  onResult: (channel: PushChannel, result: PushResult) => void;
}

export interface Push {
  /** The VAPID public key, which a browser subscribes with. */
  webPushKey: string;
  /** Those that are set up and not paused. */
  channels(): Promise<PushChannel[]>;
  /** Whether this registration's own service is set up and not paused. A channel may have several. */
  reaches(registration: PushRegistration): Promise<boolean>;
  /** Why a registration must be refused, if it must. */
  registrationFault(registration: PushRegistration): string | null;
  startSending(): void;
  /** Rows were just queued. Without this they are found within a second. */
  wake(): void;
  /** Finishes or releases what is in flight. */
  stop(): Promise<void>;
}

/** Made once, since reading the roots takes far longer than a handshake. */
function trustedRoots({ PUSH_CA_FILE: path }: PushSettings): SecureContext {
  if (!path) return createSecureContext();
  return readSettingFile('PUSH_CA_FILE', path, 'a certificate in PEM form', (pem) => {
    new X509Certificate(pem);
    return createSecureContext({ ca: [...rootCertificates, pem] });
  });
}

/** Throws, naming the setting, when a key can't be used. Sends nothing until `startSending`. */
export async function openPush({ store, settings, log, now, onResult }: PushOptions): Promise<Push> {
  const keys = JSON.parse(
    await storedOnce(store.db, 'vapid', () => JSON.stringify(generateVAPIDKeys())),
  ) as VapidKeys;
  const trust = trustedRoots(settings);
  const channels: Channel[] = [
    apnsChannel(settings, trust),
    fcmChannel(settings, trust),
    webPushChannel(settings, keys, trust),
  ].filter((channel) => channel !== null);
  const pauses = new Pauses(store);
  let senders: Sender[] = [];
  let sweeper: Repeating | undefined;

  return {
    webPushKey: keys.publicKey,
    async channels() {
      const paused = await Promise.all(channels.map(({ name }) => pauses.isPaused(name)));
      return channels.filter((_, index) => !paused[index]).map(({ name }) => name);
    },
    async reaches(registration) {
      const service = channels.find(({ name }) => name === registration.channel)?.serviceOf(registration);
      return typeof service === 'string' && !(await pauses.isPaused(registration.channel, service));
    },
    registrationFault: (registration) =>
      registration.channel === 'webpush'
        ? subscriptionFault(registration.subscription, settings.WEB_PUSH_EXTRA_ORIGINS)
        : null,
    startSending() {
      senders = channels.map((channel) =>
        startSender({ store, channel, pauses, now, onResult, log: log.child({ channel: channel.name }) }),
      );
      sweeper = repeat(
        SWEEP_EVERY,
        () => dropRowsOlderThan(store, now() - LONGEST_USEFUL),
        (error) => log.error({ why: explain(error) }, 'old pushes could not be cleared'),
      );
    },
    wake: () => senders.forEach((sender) => sender.wake()),
    async stop() {
      await sweeper?.stop();
      await Promise.all(senders.splice(0).map((sender) => sender.stop()));
      await Promise.all(channels.map((channel) => channel.close()));
    },
  };
}
