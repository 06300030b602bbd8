import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { tracking } from '../testing/client';
import { serverOn } from '../testing/server';
import { incidentRow } from '../testing/stand-in';

const later = (minute, changes = {}) => ({ updatedAt: `2026-01-05T09:${minute}:00Z`, ...changes });
const I80 = { routes: ['standin:I-80'] };

async function tracked(rows, state = {}, feeds = {}) {
  const server = await serverOn({ incidents: rows, ...feeds });
  const phone = await server.phone({ tracked: tracking((await server.feed()).data), ...state });
  return { ...server, me: phone };
}

describe('tracking', () => {
  test('acceptance check 5: a bumped updatedAt sends one "updated" push within a poll cycle', async () => {
    const { standIn, me } = await tracked([incidentRow('a')]);
    await standIn.publish([incidentRow('a', later(10))]);
    await me.save();
    await me.save({ revision: 2, tracked: [] });
    await me.save({ revision: 3 });
    expect(await me.heard()).toEqual(['updated standin:a']);
  });

  test('acceptance check 6: two polls without it send "no longer tracked", and its return resumes it', async () => {
    const { standIn, me } = await tracked([incidentRow('a')], { prefs: I80 });
    await standIn.publish([], 2);
    expect((await me.messages())[0].body).toContain('no longer tracked by the department');
    await standIn.publish([incidentRow('a')]);
    expect(await me.heard()).toEqual(['ended standin:a', 'resumed standin:a']);
  });

  test('a Track that arrives after the ending is told of it', async () => {
    const { standIn, feed, phone } = await serverOn({ incidents: [incidentRow('a')] });
    const onScreen = tracking((await feed()).data);
    await standIn.publish([], 2);
    expect(await (await phone({ tracked: onScreen })).heard()).toEqual(['ended standin:a']);
  });

  test('a claim to have seen the future hides nothing', async () => {
    const { standIn, me } = await tracked([incidentRow('a')], {
      tracked: [{ incidentId: 'standin:a', lastSeenUpdatedAt: '2099-01-01T00:00:00+01:00' }],
    });
    await standIn.publish([incidentRow('a', later(10))]);
    expect(await me.heard()).toEqual(['updated standin:a']);
  });

  test('on a server that lost its data, known ids carry on and an unknown one ends after two polls', async () => {
    const { standIn, phone } = await serverOn({
      incidents: [incidentRow('same'), incidentRow('moved', later(10))],
    });
    const me = await phone({
      tracked: tracking(['same', 'moved', 'gone'].map((id) => incidentRow(`standin:${id}`))),
    });
    await standIn.polls(4);
    await me.save({ revision: 2 });
    await standIn.publish([incidentRow('same'), incidentRow('moved', later(10)), incidentRow('gone')], 2);
    expect(await me.heard()).toEqual(['updated standin:moved', 'ended standin:gone', 'resumed standin:gone']);
  });

  test('an unknown id does not end while the feed is failing', async () => {
    const { standIn, phone } = await serverOn({ incidents: { status: 500 }, 'planned-events': [] });
    const me = await phone({ tracked: tracking([incidentRow('standin:a')]) });
    await standIn.polls(4, 'planned-events');
    expect(await me.heard()).toEqual([]);
  });

  test('planned work tracked within the hour before it starts sends one warning', async () => {
    const work = incidentRow('work', { startAt: new Date(Date.now() + 1_800_000).toISOString() });
    const { standIn, feed, phone } = await serverOn({ incidents: [], 'planned-events': [work] });
    const me = await phone({ tracked: tracking((await feed('planned-events')).data) });
    await standIn.polls(2, 'planned-events');
    await me.save({ revision: 2 });
    expect(await me.heard()).toEqual(['starting standin:work']);
  });
});

describe('route alerts', () => {
  test('acceptance check 7: with one route chosen, an incident on another sends no push', async () => {
    const { standIn, me } = await tracked([], { prefs: { routes: ['Standin: i 80'] } });
    await standIn.publish([incidentRow('elsewhere', { roadway: 'US-50' }), incidentRow('mine')]);
    expect(await me.heard()).toEqual(['new standin:mine']);
  });

  test('each install is judged by its own settings, and hears of an incident once', async () => {
    const { standIn, feed, phone } = await serverOn({ incidents: [] });
    await feed();
    const clock = (hours) => new Date(Date.now() + hours * 3.6e6).toISOString().slice(11, 16);
    const phones = await Promise.all([
      phone({ prefs: I80 }),
      phone({ prefs: { ...I80, types: ['closure'] } }),
      phone({ prefs: { ...I80, quietStart: clock(-1), quietEnd: clock(1) }, timeZone: 'UTC' }),
      phone({ prefs: { ...I80, routeOptions: { 'standin:I-80': { direction: 'WB' } } } }),
      phone({ prefs: { ...I80, enabled: false } }),
    ]);
    await standIn.publish([incidentRow('a')]);
    await standIn.publish([incidentRow('a', later(10, { isFullClosure: true }))]);
    expect(await Promise.all(phones.map(({ heard }) => heard()))).toEqual([
      ['new standin:a'],
      ['new standin:a'],
      ['new standin:a (muted)', 'new standin:a'],
      [],
      [],
    ]);
  });

  test('conditions that turn worse send one message about the route', async () => {
    const segments = (condition) =>
      ['Donner', 'Truckee'].map((name) => ({ id: name, name, roadway: 'I-80', condition }));
    const prefs = { ...I80, routeOptions: { 'standin:I-80': { conditions: true } } };
    const { standIn, feed, me } = await tracked([], { prefs }, { conditions: segments('dry') });
    await feed('conditions');
    await standIn.publish(segments('icy'), 3, 'conditions');
    expect(await me.messages()).toMatchObject([
      { kind: 'route', routeId: 'standin:I-80', reason: 'conditions', title: 'I-80: icy' },
    ]);
  });
});

describe('messages', () => {
  test('"wait" holds until there is one', async () => {
    const { standIn, read, me } = await tracked([incidentRow('a')]);
    const page = (query) => read(`${me.path}/messages?${query}`, { headers: me.headers });
    const held = page('wait=50');
    await standIn.publish([incidentRow('a', later(10))]);
    const { data, cursor } = await held;
    expect(data).toMatchObject([{ reason: 'updated', incident: { id: 'standin:a' } }]);
    expect(await page(`after=${cursor}&wait=0.05`)).toEqual({ data: [], cursor });
    expect((await page('after=another-99')).data).toHaveLength(1);
  });

  test('shutting down answers those who are waiting', async () => {
    const { read, stop, me } = await tracked([]);
    const held = read(`${me.path}/messages?wait=60`, { headers: me.headers });
    await sleep(200);
    await stop();
    expect((await held).data).toEqual([]);
  });

  test('a test notification joins the history, and deleting the install forgets it all', async () => {
    const { call, me } = await tracked([]);
    const send = (method, path = '') => call(me.path + path, { method, headers: me.headers });
    await send('POST', '/test');
    expect(await me.messages()).toMatchObject([{ kind: 'test' }]);
    expect([
      (await send('DELETE')).status,
      (await send('GET', '/messages')).status,
      (await send('DELETE')).status,
    ]).toEqual([204, 404, 204]);
    await me.save();
    expect(await me.messages()).toEqual([]);
  });
});

describe('refusals', () => {
  const ids = (count) => tracking(Array.from({ length: count }, (_, n) => incidentRow(`standin:${n}`)));
  const foreign = {
    channel: 'webpush',
    subscription: { endpoint: 'https://push.example/1', keys: { p256dh: 'x', auth: 'y' } },
  };

  test('each names its cause and leaves the saved state alone', async () => {
    const { standIn, call, me } = await tracked([incidentRow('a')], { revision: 5 });
    const refusal = async (response) => `${response.status} ${(await response.json()).error.message}`;
    const raw = (body, headers = me.headers) =>
      call(me.path, { method: 'PUT', headers: { ...headers, 'content-type': 'application/json' }, body });
    for (const [changes, answer] of [
      [{ timeZone: 'Mountain' }, '400 timeZone: must be an IANA zone'],
      [{ prefs: { quietStart: '10 pm' } }, '400 prefs.quietStart: must be a 24-hour time'],
      [{ prefs: { routes: ['I-80'] } }, '400 prefs.routes.0: must be a route id'],
      [
        { prefs: { routes: Array.from({ length: 201 }, (_, n) => `standin:SR-${n + 1}`) } },
        'at most 200 routes',
      ],
      [{ tracked: ids(101) }, 'at most 100 incidents'],
      [{ push: foreign }, '400 push: '],
      [{ padding: 'x'.repeat(70_000) }, '413 A request may be at most 64 kB'],
      [{ revision: 4, tracked: [] }, '409 Revision 4 is older than 5'],
    ]) {
      expect(await refusal(await me.put(changes))).toContain(answer);
    }
    expect(await (await me.put({ revision: 4 })).json()).toMatchObject({ revision: 5 });
    expect(await refusal(await raw('{"revision":'))).toMatch(/^400 .*JSON/);
    expect((await call(me.path, { method: 'DELETE' })).status).toBe(401);
    expect(
      (await call(me.path, { method: 'DELETE', headers: { authorization: `Bearer ${'f'.repeat(64)}` } }))
        .status,
    ).toBe(401);
    await standIn.publish([incidentRow('a', later(10))]);
    expect(await me.heard()).toEqual(['updated standin:a']);
  });

  test('of racing saves, the latest revision wins', async () => {
    const { standIn, me } = await tracked([incidentRow('a')]);
    await Promise.all(
      [9, 3, 7, 2, 8].map((revision) => me.put({ revision, ...(revision !== 9 && { tracked: [] }) })),
    );
    await standIn.publish([incidentRow('a', later(10))]);
    expect(await me.heard()).toEqual(['updated standin:a']);
  });
});
