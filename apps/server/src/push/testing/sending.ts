import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { until } from '../../testing/stand-in';
import { scratchFolder, scratchStore } from '../../testing/store';
import { openPush } from '../index';
import { pushSettingsShape } from '../settings';
import { startApnsMock } from './apns-mock';
import { startFcmMock } from './fcm-mock';
import { addFollowers, news, queueNews } from './followers';
import { startWebPushMock } from './web-push-mock';

/** A mock of each channel, a second Web Push service, and the settings that point a server at them all. */
export async function startMocks() {
  const folder = scratchFolder();
  const [apns, fcm, web, otherWeb] = await Promise.all([
    startApnsMock(folder),
    startFcmMock(folder),
    startWebPushMock(),
    startWebPushMock(),
  ]);
  onTestFinished(async () => void (await Promise.all([apns, fcm, web, otherWeb].map((mock) => mock.stop()))));
  const settings = {
    ...apns.settings,
    ...fcm.settings,
    WEB_PUSH_EXTRA_ORIGINS: `${web.origin}, ${otherWeb.origin}`,
  };
  return { apns, fcm, web, otherWeb, settings, folder };
}

/** A store, the mocks, and helpers to send from one to the other. Everything stops when the test ends. */
export async function sending() {
  const [store, mocks] = [await scratchStore(), await startMocks()];
  const results: string[] = [];
  const logs: string[] = [];
  const opened = [];
  const rows = () => store.db.selectFrom('outbox').selectAll().orderBy('install').execute();
  const wake = () => opened.forEach((push) => push.wake());

  /** As an API-only process would. */
  async function open(changes = {}, on = store) {
    const push = await openPush({
      store: on,
      settings: z.object(pushSettingsShape).parse({ ...mocks.settings, ...changes }),
      log: pino({}, { write: (line) => void logs.push(line) }),
      now: Date.now,
      onResult: (_, result) => results.push(result),
    });
    onTestFinished(() => push.stop());
    opened.push(push);
    return push;
  }

  return {
    ...mocks,
    store,
    results,
    rows,
    open,
    log: () => logs.join(''),
    async start(changes = {}, on = store) {
      const push = await open(changes, on);
      push.startSending();
      return push;
    },
    async follow(mock, count = 1, following = {}) {
      const registrations = Array.from({ length: count }, () => mock.register());
      await addFollowers(store, registrations, following);
      return registrations;
    },
    async queue(notice = news('a')) {
      await queueNews(store, notice);
      wake();
      return notice.message;
    },
    /** Waits until `count` results are in, and stored. */
    settled: (count) =>
      until(
        `${count} results`,
        async () => results.length >= count && (await rows()).every((row) => row.holder === null),
      ),
    drained: () => until('an empty outbox', async () => (await rows()).length === 0),
    rejected: async () =>
      (
        await store.db.selectFrom('installs').select('address').where('rejected_at', 'is not', null).execute()
      ).map(({ address }) => address),
    /** Moves the clock on, from where it keeps running. */
    skip(time) {
      const later = Date.now() + time;
      vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true, now: later });
      onTestFinished(() => void vi.useRealTimers());
      wake();
    },
  };
}

/** What one answer from a service does to one phone's push, once the service has accepted another. */
export async function reactionTo(channel: 'apns' | 'fcm' | 'web', answer) {
  const world = await sending();
  const mock = world[channel];
  const [registration] = await world.follow(mock);
  const push = await world.start();
  await world.queue();
  await world.drained();
  mock.answerWith(answer);
  const sentAt = Date.now();
  await world.queue();
  await world.settled(2);
  await push.stop();
  const [row] = await world.rows();
  return {
    result: world.results[1],
    kept: row !== undefined,
    wait: row && row.due_at - sentAt,
    rejected: (await world.rejected()).length > 0,
    paused: !(await push.reaches(registration)),
  };
}

export const REACTIONS = {
  rejected: { result: 'rejected', kept: false, rejected: true, paused: false },
  failed: { result: 'failed', kept: false, rejected: false, paused: false },
  retried: { result: 'retry', kept: true, rejected: false, paused: false },
  refused: { result: 'refused', kept: true, rejected: false, paused: false },
  paused: { result: 'refused', kept: true, rejected: false, paused: true },
};
