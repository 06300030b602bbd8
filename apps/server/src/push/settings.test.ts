import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from '../settings';
import { sending } from './testing/sending';

test('settings are read as people write them', () => {
  const { push } = readSettings({
    WEB_PUSH_EXTRA_ORIGINS: 'HTTPS://Push.Example.com:443/, http://localhost:9000',
    WEB_PUSH_CONTACT: 'roads@example.org',
    APNS_KEY_ID: 'abc123defg',
  });
  expect(push).toMatchObject({
    WEB_PUSH_EXTRA_ORIGINS: ['https://push.example.com', 'http://localhost:9000'],
    WEB_PUSH_CONTACT: 'mailto:roads@example.org',
    APNS_KEY_ID: 'ABC123DEFG',
  });
});

test.each([
  ['WEB_PUSH_EXTRA_ORIGINS', 'http://push.example.com'],
  ['WEB_PUSH_EXTRA_ORIGINS', 'https://push.example.com/path'],
  ['WEB_PUSH_EXTRA_ORIGINS', 'push.example.com'],
  ['WEB_PUSH_CONTACT', 'me@localhost'],
  ['APNS_TEAM_ID', 'Example Inc'],
  ['APNS_URL', 'http://127.0.0.1:9000'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});

test('a key that is missing or unusable stops the start, names its setting and is not quoted', async () => {
  const { open, folder } = await sending();
  const junk = join(folder, 'junk');
  writeFileSync(junk, 'secret words');
  await expect(open({ APNS_TEAM_ID: undefined })).rejects.toThrow('also need APNS_TEAM_ID');
  for (const name of ['APNS_KEY_FILE', 'FCM_KEY_FILE', 'PUSH_CA_FILE']) {
    await expect(open({ [name]: join(folder, 'absent') })).rejects.toThrow(new RegExp(`${name}.*ENOENT`));
    await expect(open({ [name]: junk })).rejects.toThrow(new RegExp(`^${name} must be(?!.*secret)`));
  }
});
