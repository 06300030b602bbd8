import { startWebPushMock } from '../apps/server/src/push/testing/web-push-mock';
import { expect, incidentRow, openApp, seriousFindings, test } from './fixture';

const DETAIL = '/incident/standin%3Aa';
const CHANGED = incidentRow('a', { updatedAt: '2026-01-05T09:00:00Z', description: 'Tow trucks on scene' });

let pushService;
test.beforeEach(async ({ context }) => {
  pushService = await startWebPushMock();
  await context.grantPermissions(['notifications']);
  // The browser's own push service is out of reach, so it subscribes to the mock.
  await context.addInitScript((subscription) => {
    PushManager.prototype.getSubscription = async () => null;
    PushManager.prototype.subscribe = async () => ({ toJSON: () => subscription });
  }, pushService.subscribe());
});
test.afterEach(() => pushService.stop());

const saved = (page, text) =>
  page.waitForResponse((response) => {
    const body = response.request().postData() ?? '';
    return response.ok() && body.includes(text) && body.includes('webpush');
  });

async function start(page, launch, path) {
  const server = await launch(
    { incidents: [incidentRow('a')] },
    { WEB_PUSH_EXTRA_ORIGINS: pushService.origin },
  );
  await openApp(page, server, path);
  return server;
}

async function startTracking(page, launch) {
  const server = await start(page, launch, DETAIL);
  await Promise.all([saved(page, 'standin:a'), page.getByRole('button', { name: /^track/i }).click()]);
  return server;
}

test('acceptance check 5: a tracked incident that changes is pushed and shown', async ({ page, launch }) => {
  const { standIn, url } = await startTracking(page, launch);
  standIn.set('incidents', [CHANGED]);
  await expect(page.getByRole('alert')).toContainText('Tow trucks on scene');
  await expect
    .poll(() => pushService.messages())
    .toMatchObject([{ reason: 'updated', incidentId: 'standin:a' }]);
  await page.goto(`${url}/more/updates`);
  await expect(page.getByRole('button', { name: /Tow trucks on scene/ })).toHaveCount(1);
  await expect(page.getByText('Alerts on')).toBeVisible();
  expect(await seriousFindings(page)).toEqual([]);
});

test('acceptance check 6: a tracked incident that leaves the feed has ended', async ({ page, launch }) => {
  const { standIn } = await startTracking(page, launch);
  standIn.set('incidents', []);
  await expect(page.getByRole('alert')).toContainText('no longer tracked by the department');
  await expect(page.getByText('This incident has ended.')).toBeVisible();
  await expect.poll(() => pushService.messages()).toMatchObject([{ reason: 'ended' }]);
});

test('acceptance check 7: with one route chosen, an incident on another sends no push', async ({
  page,
  launch,
}) => {
  const { standIn } = await start(page, launch, '/more/notifications');
  await page.getByRole('switch', { name: /Only on certain days/ }).check();
  expect(await seriousFindings(page)).toEqual([]);
  await page.getByRole('switch', { name: /Only on certain days/ }).uncheck();
  await page.getByRole('button', { name: /Choose routes/ }).click();
  await page.getByRole('searchbox', { name: 'Search routes' }).fill('interstate 80');
  await Promise.all([saved(page, 'standin:I-80'), page.getByRole('checkbox', { name: 'I-80' }).check()]);
  const other = [incidentRow('a'), incidentRow('other', { roadway: 'US-50' })];
  await standIn.publish(other, 2);
  await standIn.publish([...other, incidentRow('mine')]);
  await expect.poll(() => pushService.messages()).toMatchObject([{ incidentId: 'standin:mine' }]);
});

test('a push to the closed app shows a notification whose link opens the incident, with no server', async ({
  page,
  context,
  launch,
}) => {
  const { standIn, url, kill } = await startTracking(page, launch);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.goto(`${url}/v1/health`);
  standIn.set('incidents', [CHANGED]);
  await expect.poll(() => pushService.accepted.length).toBe(1);
  await kill();

  const devTools = await context.newCDPSession(page);
  const registered = new Promise((resolve) =>
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations }) => resolve(registrations[0])),
  );
  await devTools.send('ServiceWorker.enable');
  const { registrationId } = await registered;
  await page.evaluate(() => {
    globalThis.shown = new Promise((resolve) => (navigator.serviceWorker.onmessage = resolve));
  });
  await devTools.send('ServiceWorker.deliverPushMessage', {
    origin: url,
    registrationId,
    data: pushService.accepted[0].payload,
  });
  const notifications = await page.evaluate(async () => {
    await globalThis.shown;
    const showing = await (await navigator.serviceWorker.ready).getNotifications();
    return showing.map(({ body, tag, data }) => ({ body, tag, link: data.link }));
  });
  expect(notifications).toEqual([{ body: 'Tow trucks on scene.', tag: 'standin:a', link: DETAIL }]);

  await page.goto(url + notifications[0].link);
  await expect(page.getByText('Tow trucks on scene').filter({ visible: true }).first()).toBeVisible();
});
