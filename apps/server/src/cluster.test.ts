import { expect, onTestFinished, test } from 'vitest';
import { startWebPushMock } from './push/testing/web-push-mock';
import { clientOf, tracking } from './testing/client';
import { startProduct } from './testing/product';
import { incidentRow, startStandIn, until } from './testing/stand-in';
import { POSTGRES_URL, scratchAddress, scratchStore } from './testing/store';

const PHONES = 60;
const WAVES = 6;

test.runIf(POSTGRES_URL)(
  'with a poller and a sender killed in mid-storm, no message is lost and none is queued twice',
  { timeout: 240_000 },
  async () => {
    const address = await scratchAddress();
    const [standIn, service] = [
      await startStandIn({ incidents: [incidentRow('followed')] }),
      await startWebPushMock(),
    ];
    onTestFinished(() => service.stop().then(standIn.stop));
    service.answerWith({ status: 201, delay: 150 });
    async function run(ROLE) {
      const product = await startProduct(standIn, address, { ROLE, WEB_PUSH_EXTRA_ORIGINS: service.origin });
      onTestFinished(() => product.kill());
      return product;
    }
    const [first, second, ...workers] = await Promise.all(
      ['serve', 'serve', 'poll', 'poll', 'send', 'send'].map(run),
    );
    const [pollers, senders] = [workers.slice(0, 2), workers.slice(2)];

    const tracked = tracking((await first.feed()).data);
    const phones = await Promise.all(
      Array.from({ length: PHONES }, async () => {
        const push = service.register();
        return {
          endpoint: push.subscription.endpoint,
          ...(await first.phone({ push, tracked, prefs: { routes: ['standin:I-80'] } })),
        };
      }),
    );
    const holders = pollers.filter(({ log }) => log().includes('"msg":"polling"'));
    expect(holders).toHaveLength(1);

    const { db } = await scratchStore(address);
    const hasCommitted = (id) =>
      db.selectFrom('records').select('key').where('key', '=', `event standin:${id}`).executeTakeFirst();
    const crashes = [];
    for (let wave = 1; wave <= WAVES; wave++) {
      crashes.push(...[1, 2, 3, 4, 5].map((n) => incidentRow(`${wave}-${n}`)));
      standIn.set('incidents', [incidentRow('followed', { description: `Wave ${wave}` }), ...crashes]);
      await until(`wave ${wave} to be stored`, () => hasCommitted(`${wave}-1`), 60);
      // Just after a commit, the poller is still queueing, and the senders are busy with the wave before.
      if (wave === 3) await Promise.all([holders[0].kill(), senders[0].kill()]);
    }
    await standIn.polls(1);
    await until(
      'the outbox to empty',
      async () => !(await db.selectFrom('outbox').select('install').limit(1).executeTakeFirst()),
      120,
    );

    const owed = [
      ...crashes.map(({ id }) => `new standin:${id}`),
      ...Array(WAVES).fill('updated standin:followed'),
    ].sort();
    for (const { path, headers, endpoint } of phones) {
      const { data } = await clientOf(second.url).read(`${path}/messages`, { headers });
      expect(data.map(({ reason, incidentId }) => `${reason} ${incidentId}`).sort()).toEqual(owed);
      // A newer message about an incident may replace an older one, so each incident's last must have arrived.
      const latest = new Map(data.map(({ incidentId, id }) => [incidentId, id]));
      expect(service.messages(endpoint).map(({ id }) => id)).toEqual(
        expect.arrayContaining([...latest.values()]),
      );
    }
    expect((await second.feed()).data).toHaveLength(crashes.length + 1);
  },
);
