import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { rsaKeys } from './keys';
import { startMock, verifiedJwt } from './mock';

const EMAIL = 'sender@roads-test.iam.gserviceaccount.com';
let keys: ReturnType<typeof rsaKeys> | undefined;

export function googleSays(status: number, errorCode?: string, message = 'Refused') {
  const details = errorCode
    ? [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }]
    : [];
  return { status, body: { error: { code: status, message, details } } };
}

/** FCM HTTP v1 and Google's token exchange on loopback. `settings` point a server at both. */
export async function startFcmMock(folder: string) {
  const { publicKey, privateKey } = (keys ??= rsaKeys());
  /** Access tokens in force. Emptying it revokes them. */
  const accessTokens = new Set<string>();

  function exchange(form: URLSearchParams) {
    const claims = verifiedJwt(form.get('assertion') ?? '', 'RS256', publicKey);
    const granted =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      claims?.iss === EMAIL &&
      claims.aud === 'https://oauth2.googleapis.com/token' &&
      claims.scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
      claims.exp - claims.iat <= 3600;
    if (!granted)
      return { status: 400, body: { error: 'invalid_grant', error_description: 'Invalid JWT Signature.' } };
    const token = randomBytes(24).toString('hex');
    accessTokens.add(token);
    return { status: 200, body: { access_token: token, expires_in: 3599, token_type: 'Bearer' } };
  }

  const success = { status: 200, body: { name: 'projects/roads-test/messages/1' } };
  const mock = await startMock(createServer(), 'http', success, ({ url, headers }, body) => {
    if (url === '/token') return exchange(new URLSearchParams(body.toString()));
    if (!accessTokens.has(headers.authorization?.replace(/^Bearer /, ''))) return googleSays(401);
    if (url !== '/v1/projects/roads-test/messages:send') return googleSays(404);
    const { message: payload } = JSON.parse(body.toString());
    const { token, notification, data, android } = payload;
    const valid =
      Object.values(data).every((value) => typeof value === 'string') &&
      /^\d+s$/.test(android.ttl) &&
      Buffer.byteLength(JSON.stringify({ notification, data })) <= 4096;
    return valid
      ? { address: token, payload, message: JSON.parse(data.body) }
      : googleSays(400, 'INVALID_ARGUMENT');
  });

  function keyFile(changes = {}) {
    const path = join(folder, `${randomBytes(4).toString('hex')}.json`);
    const account = {
      project_id: 'roads-test',
      client_email: EMAIL,
      private_key: privateKey,
      token_uri: `${mock.origin}/token`,
    };
    writeFileSync(path, JSON.stringify({ type: 'service_account', ...account, ...changes }));
    return path;
  }

  return {
    ...mock,
    accessTokens,
    keyFile,
    settings: { FCM_KEY_FILE: keyFile(), FCM_URL: mock.origin },
    register: () => ({ channel: 'fcm', token: `phone:${randomBytes(32).toString('base64url')}` }),
  };
}
