import { describe, expect, test } from 'vitest';
import { serverOn } from '../testing/server';
import { incidentRow, until } from '../testing/stand-in';

const LATER = { updatedAt: '2026-01-05T09:00:00Z', description: 'Tow truck on scene' };
const idsIn = (rows) => rows.map(({ id }) => id);

describe('feeds', () => {
  test('a region is polled only once someone wants it', async () => {
    const { standIn, read, feed } = await serverOn({ incidents: [incidentRow('a')] });
    expect(idsIn((await read('/regions')).data)).toEqual(['bc', 'ca', 'ia', 'wa', 'sample', 'standin']);
    await feed('incidents', 'sample');
    expect(standIn.requestsFor('incidents')).toEqual([]);
    expect(await feed()).toMatchObject({
      data: [{ id: 'standin:a', routeId: 'standin:I-80' }],
      complete: true,
      missing: [],
    });
  });

  test('a region that needs a key is offered with it, and the key is never served or logged', async () => {
    const page = { body: 'Bad key s3cret-key' };
    const { standIn, call, log } = await serverOn({}, { CO_API_KEY: ' s3cret-key ' });
    standIn.set('data.cotrip.org/api/v1/incidents', page);
    const [regions, incidents] = [await call('/regions'), await call('/regions/CO/incidents')];
    expect(incidents.status).toBe(503);
    const served = (await regions.text()) + (await incidents.text());
    expect(served).toContain('Colorado');
    expect(log()).toContain('a poll failed');
    expect(served + log()).not.toContain('s3cret');
  });

  test('"since" gives only what changed, and the whole feed for a version it does not know', async () => {
    const { standIn, read, feed } = await serverOn({
      incidents: ['a', 'b', 'c'].map((id) => incidentRow(id)),
    });
    const { version } = await feed();
    const since = (mark) => read(`/regions/standin/incidents?since=${mark}`);
    expect(await since(version)).toMatchObject({ changed: [], removed: [], version });
    await standIn.publish([incidentRow('a', LATER), incidentRow('c'), incidentRow('d')], 2);
    const changes = await since(version);
    expect([idsIn(changes.changed), changes.removed, changes.data]).toEqual([
      ['standin:a', 'standin:d'],
      ['standin:b'],
      undefined,
    ]);
    for (const foreign of ['abcdef-1', `${version}999`, 'nonsense'])
      expect((await since(foreign)).data).toHaveLength(3);
  });

  test('the ETag holds until the next poll, even one that changes nothing', async () => {
    const { standIn, call } = await serverOn({ incidents: [incidentRow('a')] }, { POLL_SECONDS: '1.5' });
    const first = await call('/regions/standin/incidents', { headers: { 'accept-encoding': 'gzip' } });
    expect(first.headers.get('content-encoding')).toBe('gzip');
    const again = () =>
      call('/regions/standin/incidents', { headers: { 'if-none-match': first.headers.get('etag') } });
    expect((await again()).status).toBe(304);
    await standIn.polls(0);
    await until('a new asOf', async () => (await again()).status === 200);
  });

  test('a source that fails is named, and the rest of the feed stands', async () => {
    const work = incidentRow('work', { type: 'construction', endAt: null });
    const { standIn, feed, call } = await serverOn({
      incidents: [incidentRow('a')],
      'planned-events': [work],
      cameras: { status: 500 },
    });
    await feed();
    await standIn.publish({ status: 502 }, 1, 'planned-events');
    const { data, complete, missing } = await feed();
    expect([idsIn(data), complete, missing]).toEqual([
      ['standin:a', 'standin:work'],
      false,
      ['planned events'],
    ]);
    const cameras = await call('/regions/standin/cameras');
    expect([cameras.status, (await cameras.json()).error.code]).toEqual([503, 'feed_unavailable']);
  });

  test('the route list joins the maintained one with what the feeds name', async () => {
    const { feed } = await serverOn({ incidents: [incidentRow('a', { roadway: 'Interstate 5' })] });
    expect((await feed('routes')).data.slice(0, 2)).toEqual([
      { id: 'standin:I-5', label: 'I-5', group: 'interstate' },
      { id: 'standin:I-80', label: 'I-80', group: 'interstate' },
    ]);
  });

  test("an incident's timeline runs from its report to its end, whatever its id holds", async () => {
    const id = `a/b ?'%`;
    const { standIn, read, feed } = await serverOn({ incidents: [incidentRow(id)] });
    await feed();
    await standIn.publish([incidentRow(id, LATER)]);
    await standIn.publish([], 2);
    const { data, history } = await read(`/incidents/${encodeURIComponent(`standin:${id}`)}`);
    expect([data.status, data.description]).toEqual(['ended', 'Tow truck on scene']);
    expect(history.map(({ reason }) => reason)).toEqual(['reported', 'updated', 'ended']);
  });

  test.each([
    ['/regions/atlantis/incidents', 404, 'unknown_region'],
    ['/regions/bc/plows', 404, 'unpublished_feed'],
    ['/regions/standin/gossip', 404, 'not_found'],
    ['/incidents/standin:nothing', 404, 'unknown_incident'],
    ['/incidents/standin:%00', 400, 'bad_request'],
    ['/incidents/%zz', 400, 'bad_request'],
  ])('%s is refused with %i %s', async (path, status, code) => {
    const { call } = await serverOn({ incidents: [] });
    const response = await call(path);
    expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
  });
});

describe('being a polite client', () => {
  test('it names itself, asks conditionally, and counts a 304 as a poll', async () => {
    const answer = (rows, etag) => (request) =>
      request.headers['if-none-match'] === etag
        ? { status: 304 }
        : { headers: { etag }, body: JSON.stringify(rows) };
    const { standIn, feed } = await serverOn({ incidents: answer([incidentRow('a')], '"1"') });
    await feed();
    await standIn.publish(answer([], '"2"'), 2);
    expect((await feed()).data).toEqual([]);
    expect(standIn.requestsFor('incidents').at(-1)).toMatchObject({
      'if-none-match': '"2"',
      'user-agent': expect.stringMatching(/^road-conditions\//),
      'accept-encoding': expect.stringContaining('gzip'),
    });
  });

  test('it keeps to Retry-After, across a restart too', async () => {
    const feeds = { incidents: { status: 429, headers: { 'retry-after': '600' } }, conditions: [] };
    const first = await serverOn(feeds);
    await first.feed('conditions');
    await first.standIn.polls(5, 'conditions');
    expect(first.standIn.requestsFor('incidents')).toHaveLength(1);
    await first.stop();
    const { standIn } = await serverOn(feeds, {}, first.address);
    await standIn.polls(5, 'conditions');
    expect(standIn.requestsFor('incidents')).toEqual([]);
  });

  test('it refuses an answer over 64 MB', async () => {
    const { call, log } = await serverOn(
      { incidents: { body: Buffer.alloc(65 * 1024 * 1024, ' ') } },
      { POLL_SECONDS: '60' },
    );
    expect((await call('/regions/standin/incidents')).status).toBe(503);
    await until('the failure to be logged', () => log().includes('more than 64 MB'));
  });
});
