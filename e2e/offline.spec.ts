import { expect, incidentRow, openApp, test } from './fixture';

test('with the server gone, a reload and a deep link draw from the cache, and recover with it', async ({
  page,
  launch,
}) => {
  const server = await launch({ incidents: [incidentRow('a')] });
  const row = page.getByText('Two cars spun out (a)').filter({ visible: true }).first();
  const banner = page
    .getByText(/Last updated/)
    .filter({ visible: true })
    .first();
  await openApp(page, server, '/incidents');
  await expect(row).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await server.kill();

  await page.goto(`${server.url}/incident/standin%3Aa`);
  await expect(row).toBeVisible();
  await page.goto(`${server.url}/incidents`);
  await expect(row).toBeVisible();
  await expect(banner).toBeVisible();

  server.standIn.set('incidents', [incidentRow('a'), incidentRow('b')]);
  await server.start();
  await expect(page.getByText('Two cars spun out (b)')).toBeVisible();
  await expect(banner).toBeHidden();
});
