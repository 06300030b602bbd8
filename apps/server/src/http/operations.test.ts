import { expect, test } from 'vitest';
import { serverOn } from '../testing/server';

test('readiness, metrics and OpenAPI describe a running server', async () => {
  const { url, read, feed } = await serverOn({ incidents: [] });
  await feed();
  expect(await read('/ready')).toEqual({ status: 'ready' });
  expect(await (await fetch(`${url}/metrics`)).text()).toMatch(
    /roads_source_age_seconds\{source="standin\/incidents"\} \d/,
  );
  const { paths } = await read('/openapi.json');
  expect(JSON.stringify(paths['/v1/regions/{region}/incidents'])).toContain('isFullClosure');
  expect(JSON.stringify(paths['/v1/devices/{installId}'].put.requestBody)).toContain('quietStart');
});

test.each([
  ['is ignored by default', '', [200, 200, 429]],
  ['is believed from a trusted proxy', 'loopback', [200, 200, 200]],
])('for the rate limit, X-Forwarded-For %s', async (_, TRUST_PROXY, statuses) => {
  const { call } = await serverOn({}, { RATE_LIMIT_PER_MINUTE: '2', TRUST_PROXY });
  const seen = [];
  for (const n of [1, 2, 3])
    seen.push((await call('/regions', { headers: { 'x-forwarded-for': `192.0.2.${n}` } })).status);
  expect([seen, (await call('/health')).status]).toEqual([statuses, 200]);
});
