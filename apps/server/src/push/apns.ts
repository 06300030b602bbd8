import { createPrivateKey, type KeyObject, sign } from 'node:crypto';
import type { SecureContext } from 'node:tls';
import { type Message, MINUTE } from '@roads/core';
import {
  type Channel,
  collapseIdOf,
  type Outcome,
  payloadWithin,
  type RegistrationOn,
  reasonCode,
  SENT,
} from './channel';
import { Http2Client } from './http2-client';
import { type PushSettings, readSettingFile } from './settings';

const PAYLOAD_BYTES = 4096;
/** Apple refuses a provider token that is an hour old, or renewed within 20 minutes on one connection. */
const TOKEN_REUSE = 45 * MINUTE;
const KEY_SETTINGS = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;

/** Also what a wrong environment or bundle id looks like. */
const BAD_TOKEN = ['BadDeviceToken', 'DeviceTokenNotForTopic'];
const BAD_TOPIC = ['BadTopic', 'MissingTopic', 'TopicDisallowed'];
const SPENT_CONNECTION = ['IdleTimeout', 'Shutdown', 'UnrelatedKeyIdInToken'];

function outcomeOf(status: number, code: string, body: string): Outcome {
  const reason = `${status} ${code}`.trim();
  if (status === 410) {
    return {
      result: 'rejected',
      reason,
      deadSince: Number(/"timestamp"\s*:\s*(\d+)/.exec(body)?.[1]) || undefined,
    };
  }
  if (BAD_TOKEN.includes(code)) return { result: 'doubted', reason };
  if (SPENT_CONNECTION.includes(code)) return { result: 'retry', reason, firstWait: 1000 };
  if (status === 403 || BAD_TOPIC.includes(code)) return { result: 'refused', reason, certain: true };
  if (status === 429 || status >= 500) return { result: 'retry', reason, firstWait: 10_000 };
  return { result: 'failed', reason };
}

export function apnsPayload(message: Message): object {
  const aps = {
    alert: { title: message.title, body: message.body },
    sound: 'default',
    'thread-id': collapseIdOf(message),
    'interruption-level': message.urgent ? 'time-sensitive' : 'active',
  };
  // The app gets its data only from an object named `body`, beside `aps`.
  return { aps, body: message };
}

function signingKey(pem: string): KeyObject {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('Not a P-256 key');
  return key;
}

function providerToken(
  key: KeyObject,
  kid: string,
  iss: string,
): { authorization: string; signedAt: number } {
  const signedAt = Date.now();
  const signed = [
    { alg: 'ES256', kid },
    { iss, iat: Math.floor(signedAt / 1000) },
  ]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(signed), { key, dsaEncoding: 'ieee-p1363' });
  return { authorization: `bearer ${signed}.${signature.toString('base64url')}`, signedAt };
}

/** Null when the operator gave no key. */
export function apnsChannel(
  settings: PushSettings,
  trust: SecureContext,
): Channel<RegistrationOn<'apns'>> | null {
  const {
    APNS_KEY_FILE: keyFile,
    APNS_KEY_ID: keyId,
    APNS_TEAM_ID: teamId,
    APNS_BUNDLE_ID: topic,
  } = settings;
  if (!keyFile || !keyId || !teamId || !topic) {
    const missing = KEY_SETTINGS.filter((name) => !settings[name]);
    if (missing.length === KEY_SETTINGS.length) return null;
    throw new Error(`Pushes to iOS also need ${missing.join(', ')}.`);
  }
  const key = readSettingFile('APNS_KEY_FILE', keyFile, 'the .p8 key from Apple', signingKey);
  const clients = {
    production: new Http2Client(settings.APNS_URL ?? 'https://api.push.apple.com', trust),
    development: new Http2Client(
      settings.APNS_SANDBOX_URL ?? settings.APNS_URL ?? 'https://api.sandbox.push.apple.com',
      trust,
    ),
  };
  const newToken = (): ReturnType<typeof providerToken> => providerToken(key, keyId, teamId);
  let current = newToken();

  return {
    name: 'apns',
    mostInFlight: 500,
    serviceOf: ({ environment }) => environment,
    pack(message, expiresAt) {
      const payload = Buffer.from(JSON.stringify(payloadWithin(PAYLOAD_BYTES, message, apnsPayload)));
      const headers = {
        'apns-topic': topic,
        'apns-push-type': 'alert',
        'apns-priority': 10,
        'apns-expiration': Math.ceil(expiresAt / 1000),
        'apns-collapse-id': collapseIdOf(message),
      };
      async function send(registration: RegistrationOn<'apns'>, mayRenew = true): Promise<Outcome> {
        if (Date.now() - current.signedAt >= TOKEN_REUSE) current = newToken();
        const used = current;
        const { status, body, reconnect } = await clients[registration.environment].post(
          { ':path': `/3/device/${registration.token}`, authorization: used.authorization, ...headers },
          payload,
        );
        if (status === 200) return SENT;
        const code = reasonCode(body, 'reason');
        const renew = code === 'ExpiredProviderToken' && mayRenew;
        if (renew || SPENT_CONNECTION.includes(code)) reconnect();
        if (renew && current === used) current = newToken();
        return renew ? send(registration, false) : outcomeOf(status, code, body);
      }
      return { send };
    },
    close: () => Promise.resolve(Object.values(clients).forEach((client) => client.close())),
  };
}
