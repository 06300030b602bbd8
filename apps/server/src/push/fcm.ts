import { createPrivateKey } from 'node:crypto';
import type { SecureContext } from 'node:tls';
import { type Message, MINUTE } from '@roads/core';
import { JWT } from 'google-auth-library';
import { fetch as undiciFetch, type RequestInit } from 'undici';
import { z } from 'zod';
import {
  type Channel,
  collapseIdOf,
  type Outcome,
  payloadWithin,
  type RegistrationOn,
  reasonCode,
  REQUEST_TIMEOUT,
  secondsUntil,
  SENT,
  unanswered,
} from './channel';
import { type Answer, CONNECTIONS, openAgent, post } from './post';
import { type PushSettings, readSettingFile } from './settings';

const PAYLOAD_BYTES = 4096;
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const accountSchema = z.object({
  project_id: z.string().regex(/^[\w:.-]+$/),
  client_email: z.string(),
  private_key: z.string().refine((pem) => createPrivateKey(pem).asymmetricKeyType === 'rsa'),
  token_uri: z.url().default('https://oauth2.googleapis.com/token'),
});

function outcomeOf({ status, body, retryAfter }: Answer): Outcome {
  if (status === 200) return SENT;
  const code = reasonCode(body, 'errorCode');
  const reason = `${status} ${code}`.trim();
  if (code === 'UNREGISTERED') return { result: 'rejected', reason };
  // Also what the key of another project looks like.
  if (code === 'SENDER_ID_MISMATCH') return { result: 'doubted', reason };
  if (status === 400 && /registration token|"message\.token"/i.test(body))
    return { result: 'rejected', reason };
  // A 404 with no code means a wrong project. A third party's refusal is about one token, which isn't Android's.
  if (status === 401 || status === 403 || status === 404) {
    return { result: 'refused', reason, certain: code !== 'THIRD_PARTY_AUTH_ERROR' };
  }
  if (status === 429) return { result: 'retry', reason, firstWait: retryAfter ?? MINUTE, retryAfter };
  if (status >= 500) return { result: 'retry', reason, firstWait: retryAfter ?? 10_000, retryAfter };
  return { result: 'failed', reason };
}

function exchangeFailure(error: unknown): Outcome {
  const { status } = error as { status?: number };
  if (!status) return unanswered(error);
  const reason = `${status} from the token exchange`;
  const passing = status === 429 || status >= 500;
  return passing
    ? { result: 'retry', reason, firstWait: 10_000 }
    : { result: 'refused', reason, certain: true };
}

/** Null when the operator gave no key. */
export function fcmChannel(
  settings: PushSettings,
  trust: SecureContext,
): Channel<RegistrationOn<'fcm'>> | null {
  if (!settings.FCM_KEY_FILE) return null;
  const account = readSettingFile(
    'FCM_KEY_FILE',
    settings.FCM_KEY_FILE,
    "a Firebase service account's JSON key",
    (text) => accountSchema.parse(JSON.parse(text)),
  );
  const agent = openAgent(trust);
  const url = new URL(`/v1/projects/${account.project_id}/messages:send`, settings.FCM_URL);

  // The library knows one token address, and ignores the one in the key file.
  const exchange = (_: unknown, request: RequestInit): unknown =>
    undiciFetch(account.token_uri, { ...request, dispatcher: agent });
  const signIn = (): JWT =>
    new JWT({
      email: account.client_email,
      key: account.private_key,
      scopes: [SCOPE],
      transporterOptions: { timeout: REQUEST_TIMEOUT, fetchImplementation: exchange as typeof fetch },
    });
  let session = signIn();

  async function deliver(body: string, mayRenew: boolean): Promise<Outcome> {
    const used = session;
    let token;
    try {
      ({ token } = await used.getAccessToken());
    } catch (error) {
      return exchangeFailure(error);
    }
    const answer = await post(
      agent,
      url,
      { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body,
    );
    if (answer.status !== 401 || reasonCode(answer.body, 'errorCode') || !mayRenew) return outcomeOf(answer);
    if (session === used) session = signIn();
    return deliver(body, false);
  }

  return {
    name: 'fcm',
    mostInFlight: CONNECTIONS,
    serviceOf: () => 'android',
    pack(message, expiresAt) {
      // No `collapse_key`: a phone keeps only four. The tags replace the entry on screen, with the app open or not.
      const tag = collapseIdOf(message);
      const payload = payloadWithin(PAYLOAD_BYTES, message, (whole: Message) => ({
        notification: { title: whole.title, body: whole.body },
        data: { body: JSON.stringify(whole), tag },
      }));
      const notification = { channel_id: message.urgent ? 'closures' : 'incidents', tag };
      return {
        send({ token }) {
          const android = { priority: 'HIGH', ttl: `${secondsUntil(expiresAt)}s`, notification };
          return deliver(JSON.stringify({ message: { token, ...payload, android } }), true);
        },
      };
    },
    close: () => agent.destroy(),
  };
}
