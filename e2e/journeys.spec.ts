import { expect, incidentRow, openApp, test } from './fixture';

const CLOSED = incidentRow('a', { type: 'closure', isFullClosure: true });
const CHANGED = { ...CLOSED, updatedAt: '2026-01-05T09:00:00Z', description: 'Reopening at noon' };

test.use({ serviceWorkers: 'block' });

test('behind a closure with a dropping signal, a Track gets through and the missed change shows once', async ({
  page,
  context,
  launch,
}) => {
  await context.grantPermissions(['notifications']);
  const server = await launch({ incidents: [CLOSED] });
  await openApp(page, server, '/incident/standin%3Aa');
  const track = page.getByRole('button', { name: /^track/i });
  await expect(track).toBeVisible();

  await context.setOffline(true);
  await track.click();
  await expect(page.getByText('Waiting for signal')).toBeVisible();
  await server.standIn.publish([CHANGED], 2);

  // The first Track arrives but its answer is lost, and so is the first answer with messages.
  for (const url of ['**/v1/devices/*', '**/v1/devices/*/messages*'])
    await page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await context.setOffline(false);
  await expect(page.getByRole('alert')).toContainText('Reopening at noon', { timeout: 20_000 });
  await expect(page.getByText(/Last updated/)).toHaveCount(0);

  await page.goto(`${server.url}/more/updates`);
  await expect(page.getByRole('button', { name: /Reopening at noon/ })).toHaveCount(1);
  await expect(page.getByText('Waiting for signal')).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();
});
