import { createDecipheriv, createPublicKey, type ECDH, hkdfSync } from 'node:crypto';
import { createServer } from 'node:http';
import { browserAt } from './keys';
import { startMock, verifiedJwt } from './mock';

/** RFC 8291, written from the standard so that it shares no code with the sender. */
function decrypt(body: Buffer, browser: ECDH, auth: Buffer) {
  const [salt, senderKey, record] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), browser.getPublicKey(), senderKey]);
  const secret = Buffer.from(hkdfSync('sha256', browser.computeSecret(senderKey), auth, info, 32));
  const derive = (label, length) =>
    Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${label}\0`, length));
  const decipher = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12));
  decipher.setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([decipher.update(record.subarray(0, -16)), decipher.final()]);
  return padded.subarray(0, padded.lastIndexOf(2)).toString();
}

function vapidClaims(token: string, key: string) {
  const point = Buffer.from(key, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) => half.toString('base64url'));
  return verifiedJwt(
    token,
    'ES256',
    createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } }),
  );
}

/**
 * A push service on loopback, over plain HTTP: put its `origin` in WEB_PUSH_EXTRA_ORIGINS. It verifies VAPID
 * and decrypts each body, as the browser would.
 */
export async function startWebPushMock() {
  const browsers = new Map<string, ReturnType<typeof browserAt> & { serverKey?: string }>();
  const refuse = (status, reason) => ({ status, body: { reason } });

  const mock = await startMock(createServer(), 'http', { status: 201 }, ({ method, url, headers }, body) => {
    const address = mock.origin + url;
    const browser = browsers.get(address);
    if (method !== 'POST' || !browser) return { status: 404 };
    const [, token, key] = /^vapid t=(\S+), ?k=(\S+)$/.exec(headers.authorization ?? '') ?? [];
    if (!token) return refuse(401, 'BadAuthorizationHeader');
    const claims = vapidClaims(token, key);
    const lifetime = claims?.exp - Date.now() / 1000;
    const contact = /^(mailto|https):/.test(claims?.sub) && !claims.sub.includes('localhost');
    if (claims?.aud !== mock.origin || !(lifetime > 0 && lifetime <= 86_400) || !contact)
      return refuse(403, 'BadJwtToken');
    if ((browser.serverKey ?? key) !== key) return refuse(400, 'VapidPkHashMismatch');
    if (!/^\d+$/.test(headers.ttl)) return refuse(400, 'BadTtl');
    if (!/^[\w-]{1,32}$/.test(headers.topic ?? 'none')) return refuse(400, 'BadWebPushTopic');
    if (headers['content-encoding'] !== 'aes128gcm') return refuse(400, 'BadWebPushRequest');
    if (body.length > 4096) return refuse(413, 'PayloadTooLarge');
    const payload = decrypt(body, browser.curve, browser.auth);
    return { address, payload, message: JSON.parse(payload) };
  });

  const service = {
    ...mock,
    /** A new registration, as the `push` of a device's state. */
    register: (serverKey?: string) => ({ channel: 'webpush', subscription: service.subscribe(serverKey) }),
    /** A new `{endpoint, keys}`. Given the server's public key, it takes pushes signed with no other. */
    subscribe(serverKey?: string) {
      const browser = browserAt(mock.origin);
      browsers.set(browser.subscription.endpoint, { ...browser, serverKey });
      return browser.subscription;
    },
  };
  return service;
}
