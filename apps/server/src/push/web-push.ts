import type { SecureContext } from 'node:tls';
import { HOUR } from '@roads/core';
import { LRUCache } from 'lru-cache';
import { encrypt, getVapidHeaders, type VapidKeys } from 'web-push';
import {
  type Channel,
  collapseIdOf,
  type Outcome,
  payloadWithin,
  type RegistrationOn,
  reasonCode,
  secondsUntil,
  SENT,
} from './channel';
import { type Answer, CONNECTIONS, openAgent, post } from './post';
import type { PushSettings } from './settings';
import { allowedHost } from './web-push-hosts';

/** Every service takes this much once it is encrypted. */
const PAYLOAD_BYTES = 3000;
/** A VAPID token lasts 12 hours, and Apple asks for at most one new one an hour. */
const TOKEN_REUSE = 6 * HOUR;
/** Apple's and Google's words for a subscription that was made under another VAPID key. */
const OTHER_KEY = /VapidPkHashMismatch|does not correspond|do not correspond/i;

function outcomeOf({ status, body, retryAfter }: Answer): Outcome {
  if (status >= 200 && status < 300) return SENT;
  const reason = `${status} ${reasonCode(body, 'reason')}`.trim();
  if (status === 404 || status === 410) return { result: 'rejected', reason };
  // Our key is never typed in, so it can't be the wrong one: the browser has to subscribe again.
  if ((status === 400 || status === 403) && OTHER_KEY.test(body)) return { result: 'rejected', reason };
  if (status === 401 || status === 403) return { result: 'refused', reason, certain: false };
  if ([406, 408, 429].includes(status) || status >= 500) {
    return { result: 'retry', reason, firstWait: 1000, retryAfter };
  }
  return { result: 'failed', reason };
}

export function webPushChannel(
  settings: PushSettings,
  { publicKey, privateKey }: VapidKeys,
  trust: SecureContext,
): Channel<RegistrationOn<'webpush'>> {
  const agent = openAgent(trust);
  const authorizations = new LRUCache<string, string>({
    max: 500,
    ttl: TOKEN_REUSE,
    memoMethod: (origin) =>
      getVapidHeaders(origin, settings.WEB_PUSH_CONTACT, publicKey, privateKey, 'aes128gcm').Authorization,
  });
  return {
    name: 'webpush',
    mostInFlight: CONNECTIONS,
    serviceOf: ({ subscription }) => allowedHost(subscription.endpoint, settings.WEB_PUSH_EXTRA_ORIGINS),
    pack(message, expiresAt) {
      const payload = Buffer.from(JSON.stringify(payloadWithin(PAYLOAD_BYTES, message, (whole) => whole)));
      const topic = collapseIdOf(message);
      return {
        async send({ subscription: { endpoint, keys } }) {
          const url = new URL(endpoint);
          const headers = {
            authorization: authorizations.memo(url.origin),
            'content-encoding': 'aes128gcm',
            'content-type': 'application/octet-stream',
            ttl: String(secondsUntil(expiresAt)),
            // Anything lower waits until a dozing phone next wakes.
            urgency: 'high',
            topic,
          };
          const { cipherText } = encrypt(keys.p256dh, keys.auth, payload, 'aes128gcm');
          return outcomeOf(await post(agent, url, headers, cipherText));
        },
      };
    },
    close: () => agent.destroy(),
  };
}
