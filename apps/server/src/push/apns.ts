import { createPrivateKey } from 'node:crypto';
import apn, { type Notification, type Provider, type ResponseFailure } from '@parse/node-apn';
import type { Message } from '@roads/core';
import {
  type Channel,
  collapseIdOf,
  type Outcome,
  payloadWithin,
  type RegistrationOn,
  REQUEST_TIMEOUT,
  SENT,
  unanswered,
} from './channel';
import { type PushSettings, readSettingFile } from './settings';

type Environment = RegistrationOn<'apns'>['environment'];

const PAYLOAD_BYTES = 4096;
const KEY_SETTINGS = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;

/** Also what a wrong environment or bundle id looks like. */
const BAD_TOKEN = ['BadDeviceToken', 'DeviceTokenNotForTopic'];
const BAD_TOPIC = ['BadTopic', 'MissingTopic', 'TopicDisallowed'];
const SPENT_CONNECTION = ['IdleTimeout', 'Shutdown', 'UnrelatedKeyIdInToken'];

/** The library reports an expired provider token as an error, and other refusals as a response. */
function codeOf({ status, response, error }: ResponseFailure): string {
  return response?.reason ?? (status === 403 ? error?.message : undefined) ?? '';
}

function outcomeOf(failure: ResponseFailure): Outcome {
  const { status, response, error } = failure;
  if (typeof status !== 'number')
    return unanswered((error?.cause as (() => unknown) | undefined)?.call(error) ?? {});
  const code = codeOf(failure);
  const reason = `${status} ${code}`.trim();
  if (status === 410)
    return { result: 'rejected', reason, deadSince: Number(response?.timestamp) || undefined };
  if (BAD_TOKEN.includes(code)) return { result: 'doubted', reason };
  if (SPENT_CONNECTION.includes(code)) return { result: 'retry', reason, firstWait: 1000 };
  if (status === 403 || BAD_TOPIC.includes(code)) return { result: 'refused', reason, certain: true };
  if (status === 429 || status >= 500) return { result: 'retry', reason, firstWait: 10_000 };
  return { result: 'failed', reason };
}

function payloadOf(message: Message): object {
  const aps = {
    alert: { title: message.title, body: message.body },
    sound: 'default',
    'thread-id': collapseIdOf(message),
    'interruption-level': message.urgent ? 'time-sensitive' : 'active',
  };
  // The app gets its data only from an object named `body`, beside `aps`.
  return { aps, body: message };
}

function signingKey(pem: string): string {
  if (createPrivateKey(pem).asymmetricKeyDetails?.namedCurve !== 'prime256v1')
    throw new Error('Not a P-256 key');
  return pem;
}

/** Null when the operator gave no key. */
export function apnsChannel(
  settings: PushSettings,
  ca: string[] | undefined,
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
  const signer = { key, keyId, teamId };
  const origins: Record<Environment, URL> = {
    production: new URL(settings.APNS_URL ?? 'https://api.push.apple.com'),
    development: new URL(
      settings.APNS_SANDBOX_URL ?? settings.APNS_URL ?? 'https://api.sandbox.push.apple.com',
    ),
  };
  const connections = new Map<Environment, Provider>();

  function connectionTo(environment: Environment): Provider {
    const { hostname, port } = origins[environment];
    const connection =
      connections.get(environment) ??
      new apn.Provider({
        token: signer,
        address: hostname,
        port: Number(port || 443),
        // The library takes an undefined `ca` for a certificate.
        ...(ca && { ca }),
        requestTimeout: REQUEST_TIMEOUT,
        // The library would retry at once; the outbox decides when.
        connectionRetryLimit: 0,
      });
    connections.set(environment, connection);
    return connection;
  }

  async function attempt(
    notification: Notification,
    { token, environment }: RegistrationOn<'apns'>,
  ): Promise<ResponseFailure | undefined> {
    const connection = connectionTo(environment);
    const [failure] = (await connection.send(notification, token)).failed;
    // The library keeps a connection that has gone silent, or that Apple is done with.
    const spent =
      failure &&
      (failure.error?.message === 'apn write timeout' || SPENT_CONNECTION.includes(codeOf(failure)));
    if (spent && connections.get(environment) === connection) {
      connections.delete(environment);
      void connection.shutdown();
    }
    return failure;
  }

  return {
    name: 'apns',
    mostInFlight: 500,
    serviceOf: ({ environment }) => environment,
    pack(message, expiresAt) {
      const notification = new apn.Notification({
        topic,
        pushType: 'alert',
        expiry: Math.ceil(expiresAt / 1000),
        collapseId: collapseIdOf(message),
        rawPayload: payloadWithin(PAYLOAD_BYTES, message, payloadOf),
      });
      return {
        async send(registration) {
          let failure = await attempt(notification, registration);
          // By now the library has signed a new token.
          if (failure && codeOf(failure) === 'ExpiredProviderToken')
            failure = await attempt(notification, registration);
          return failure ? outcomeOf(failure) : SENT;
        },
      };
    },
    close() {
      for (const connection of connections.values()) void connection.shutdown();
      return Promise.resolve();
    },
  };
}
