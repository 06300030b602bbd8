import { ECDH } from 'node:crypto';
import type { RegistrationOn } from './channel';

const KNOWN_HOSTS = [
  'fcm.googleapis.com',
  'android.googleapis.com',
  'jmt17.google.com',
  'updates.push.services.mozilla.com',
  '*.push.apple.com',
  '*.notify.windows.com',
];

/** The entry that allows an endpoint, or null. An endpoint is client input, and we would POST to it. */
export function allowedHost(endpoint: string, extraOrigins: readonly string[]): string | null {
  const url = URL.parse(endpoint);
  if (!url || url.username || url.password || !/^https?:$/.test(url.protocol)) return null;
  if (extraOrigins.includes(url.origin)) return url.origin;
  if (url.protocol !== 'https:' || url.port) return null;
  const allows = (host: string): boolean =>
    host.startsWith('*') ? url.hostname.endsWith(host.slice(1)) : url.hostname === host;
  return KNOWN_HOSTS.find(allows) ?? null;
}

function isPublicKey(text: string): boolean {
  const key = Buffer.from(text, 'base64url');
  try {
    return key.equals(ECDH.convertKey(key, 'prime256v1') as Buffer) && key.length === 65;
  } catch {
    return false;
  }
}

export function subscriptionFault(
  { endpoint, keys }: RegistrationOn<'webpush'>['subscription'],
  extraOrigins: readonly string[],
): string | null {
  if (!allowedHost(endpoint, extraOrigins)) {
    return 'subscription.endpoint must be an https URL on a known push service, or on an origin in WEB_PUSH_EXTRA_ORIGINS';
  }
  if (!isPublicKey(keys.p256dh)) {
    return 'subscription.keys.p256dh must be an uncompressed P-256 public key in base64url';
  }
  if (Buffer.from(keys.auth, 'base64url').length !== 16) {
    return 'subscription.keys.auth must be 16 bytes in base64url';
  }
  return null;
}
