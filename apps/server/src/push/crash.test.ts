import { addressOf } from '@roads/core';
import { hash } from 'node:crypto';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { tracking } from '../testing/client';
import { startProduct } from '../testing/product';
import { incidentRow, startStandIn, until } from '../testing/stand-in';
import { scratchAddress, scratchStore } from '../testing/store';
import { appleSays } from './testing/apns-mock';
import { googleSays } from './testing/fcm-mock';
import { startMocks } from './testing/sending';

const [KILLS, PHONES, INCIDENTS_A_ROUND] = [4, 30, 6];
const { seed } = fc.readConfigureGlobal();

/** From 0 to 1, fixed by the seed and the names, in whatever order the pushes arrive. */
const chance = (...names) => hash('sha256', `${seed} ${names}`, 'buffer').readUInt16BE() / 2 ** 16;

test('killed at random moments while services fail at random, it loses no push and repeats only those in flight', async () => {
  const { apns, fcm, web, settings } = await startMocks();
  const mocks = [apns, fcm, web];
  const rows = Array.from({ length: KILLS * INCIDENTS_A_ROUND }, (_, n) =>
    incidentRow(`i${n}`, { isFullClosure: n % 3 === 0 }),
  );
  const standIn = await startStandIn({ incidents: rows });
  onTestFinished(standIn.stop);
  const address = await scratchAddress();
  const product = await startProduct(standIn, address, settings);
  onTestFinished(() => product.kill());
  const { db } = await scratchStore(address);

  const tracked = tracking((await product.feed()).data);
  const phones = new Map();
  for (let number = 0; number < PHONES; number++) {
    const push = mocks[number % mocks.length].register();
    phones.set(addressOf(push), { number, ...(await product.phone({ push, tracked })) });
  }
  const nameOf = (to, incidentId) => `phone ${phones.get(to).number} ${incidentId}`;
  const accepted = () => mocks.flatMap((mock) => mock.accepted);

  const tries = new Map();
  let onPush = () => undefined;
  const refusals = [
    appleSays(400, 'IdleTimeout'),
    { ...googleSays(503, 'UNAVAILABLE'), headers: { 'retry-after': '1' } },
    { status: 500 },
  ];
  mocks.forEach((mock, index) =>
    mock.answerWith(({ address: to, message }) => {
      onPush();
      const name = nameOf(to, message.incidentId);
      const attempt = tries.set(name, (tries.get(name) ?? 0) + 1).get(name);
      const luck = attempt > 2 ? 1 : chance(name, attempt);
      if (luck < 0.2) return luck < 0.05 ? 'hang up' : refusals[index];
      return { status: 200, delay: 300 * chance(name, 'delay') };
    }),
  );

  const inFlight = [];
  for (let round = 0; round < KILLS; round++) {
    let pushesLeft = Math.ceil(chance(round, 'pushes') * PHONES * INCIDENTS_A_ROUND);
    const killed = new Promise((resolve) => {
      onPush = () =>
        --pushesLeft === 0 && setTimeout(() => resolve(product.kill()), 250 * chance(round, 'moment'));
    });
    for (const row of rows.slice(round * INCIDENTS_A_ROUND).slice(0, INCIDENTS_A_ROUND)) {
      Object.assign(row, { description: 'One lane is open', updatedAt: '2026-01-05T09:00:00Z' });
    }
    await killed;
    const leased = await db
      .selectFrom('outbox')
      .innerJoin('installs', 'installs.id', 'outbox.install')
      .select(['address', 'subject'])
      .where('holder', 'is not', null)
      .execute();
    inFlight.push(...leased.map((row) => nameOf(row.address, row.subject)));
    await product.start();
  }
  await standIn.polls(2);
  await until(
    'an empty outbox',
    async () => !(await db.selectFrom('outbox').select('install').executeTakeFirst()),
    45,
  );

  const owed = [...phones.keys()].flatMap((to) => tracked.map(({ incidentId }) => nameOf(to, incidentId)));
  const got = accepted().map(({ address: to, message }) => nameOf(to, message.incidentId));
  const count = (names, name) => names.filter((other) => other === name).length;
  expect(new Set(got)).toEqual(new Set(owed));
  expect(inFlight.length).toBeGreaterThan(0);
  expect(owed.filter((name) => count(got, name) - 1 > count(inFlight, name))).toEqual([]);
  // A repeat has the id of its original, by which the phone shows it once.
  for (const [to, phone] of phones) {
    const ids = (await phone.messages()).map(({ id }) => id).sort();
    expect([...new Set(mocks.flatMap((mock) => mock.messages(to)).map(({ id }) => id))].sort()).toEqual(ids);
  }
}, 120_000);
