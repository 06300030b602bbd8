import { randomBytes } from 'node:crypto';
import { createSecureServer } from 'node:http2';
import { appleAccount, loopbackCertificate } from './keys';
import { startMock, verifiedJwt } from './mock';

export const appleSays = (status: number, reason: string, more = {}) => ({
  status,
  body: { reason, ...more },
});

/** APNs on loopback: HTTP/2 only, over TLS, with the provider token verified. `settings` point a server at it. */
export async function startApnsMock(folder: string) {
  const { publicKey, settings } = appleAccount(folder);
  const server = createSecureServer({ ...loopbackCertificate(), settings: { maxConcurrentStreams: 200 } });
  const sessions = [];
  server.on('session', (session) => sessions.push(session.on('error', () => undefined)));

  const mock = await startMock(server, 'https', { status: 200 }, ({ method, url, headers }, body) => {
    const [, address] = /^\/3\/device\/([\da-f]+)$/.exec(url) ?? [];
    if (method !== 'POST') return appleSays(405, 'MethodNotAllowed');
    if (!address) return appleSays(404, 'BadPath');
    const token = verifiedJwt(headers.authorization?.replace(/^bearer /, ''), 'ES256', publicKey);
    if (token?.kid !== settings.APNS_KEY_ID || token.iss !== settings.APNS_TEAM_ID)
      return appleSays(403, 'InvalidProviderToken');
    if (Date.now() / 1000 - token.iat > 3600) return appleSays(403, 'ExpiredProviderToken');
    if (headers['apns-topic'] !== settings.APNS_BUNDLE_ID) return appleSays(400, 'DeviceTokenNotForTopic');
    if (headers['apns-push-type'] !== 'alert') return appleSays(400, 'InvalidPushType');
    if (headers['apns-collapse-id']?.length > 64) return appleSays(400, 'BadCollapseId');
    if (body.length > 4096) return appleSays(413, 'PayloadTooLarge');
    const payload = JSON.parse(body.toString());
    return { address, payload, message: payload.body };
  });

  return {
    ...mock,
    sessions,
    settings: { ...settings, APNS_URL: mock.origin },
    register: (environment = 'production') => ({
      channel: 'apns',
      token: randomBytes(32).toString('hex'),
      environment,
    }),
  };
}
