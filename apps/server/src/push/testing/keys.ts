import { createECDH, generateKeyPairSync, randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@roads/core';
import forge from 'node-forge';

export function rsaKeys() {
  return generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

let certificate: { key: string; cert: string } | undefined;

/** Self-signed for 127.0.0.1, and made afresh by each process. */
export function loopbackCertificate() {
  if (certificate) return certificate;
  const { publicKey, privateKey } = rsaKeys();
  const draft = forge.pki.createCertificate();
  const name = [{ name: 'commonName', value: 'localhost' }];
  draft.publicKey = forge.pki.publicKeyFromPem(publicKey);
  draft.serialNumber = '01';
  draft.validity.notBefore = new Date(Date.now() - DAY);
  draft.validity.notAfter = new Date(Date.now() + DAY);
  draft.setSubject(name);
  draft.setIssuer(name);
  draft.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]);
  draft.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return (certificate = { key: privateKey, cert: forge.pki.certificateToPem(draft) });
}

/** Writes a new .p8 key, and the loopback certificate to trust, into `folder`. */
export function appleAccount(folder: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  const settings = {
    APNS_KEY_FILE: join(folder, `${randomBytes(4).toString('hex')}.p8`),
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_BUNDLE_ID: 'com.example.roads',
    PUSH_CA_FILE: join(folder, 'ca.pem'),
  };
  writeFileSync(settings.APNS_KEY_FILE, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  writeFileSync(settings.PUSH_CA_FILE, loopbackCertificate().cert);
  return { publicKey, settings };
}

/** What a browser makes when it subscribes at `origin`. */
export function browserAt(origin: string) {
  const [curve, auth] = [createECDH('prime256v1'), randomBytes(16)];
  const keys = { p256dh: curve.generateKeys('base64url'), auth: auth.toString('base64url') };
  return {
    curve,
    auth,
    subscription: { endpoint: `${origin}/push/${randomBytes(16).toString('hex')}`, keys },
  };
}
