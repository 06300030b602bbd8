import { expect, openApp, seriousFindings, test } from './fixture';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('keeps units, appearance, a bought accent and the state across a reload', async ({ page, launch }) => {
  await openApp(page, await launch(), '/more/settings');
  await button(page, 'Kilometers, cm').click();
  await button(page, 'Light').click();
  await button(page, 'Pine, in the supporter pack').click();
  await page.getByRole('button', { name: /^Buy/ }).click();
  await button(page, 'Pine').click();
  expect(await seriousFindings(page)).toEqual([]);
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^State or province/ }).click();
  await page.getByRole('button', { name: /^British Columbia/ }).click();

  await page.reload();
  for (const name of ['Kilometers, cm', 'Light', 'Pine'])
    await expect(button(page, name)).toHaveAttribute('aria-pressed', 'true');
  await expect(button(page, 'State or province, British Columbia')).toBeVisible();
  expect(await seriousFindings(page)).toEqual([]);
});

test('says that data is deleted only once the server has answered', async ({ page, context, launch }) => {
  await openApp(page, await launch(), '/more/settings');
  await page.getByRole('button', { name: /^Delete my data/ }).click();
  await context.setOffline(true);
  await button(page, 'Delete from the server').click();
  await expect(page.getByText('Your data may still be on the server')).toBeVisible();

  await context.setOffline(false);
  const answer = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await button(page, 'Delete from the server').click();
  expect((await answer).ok()).toBe(true);
  await expect(page.getByText('Deleted from the server')).toBeVisible();
});

test('credits every region on offer, and gives the version', async ({ page, request, launch }) => {
  const product = await launch();
  await openApp(page, product, '/more/about');
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  const { data } = await (await request.get(`${product.url}/v1/regions`)).json();
  expect(data.length).toBeGreaterThan(2);
  for (const { credit } of data) await expect(page.getByText(credit)).toBeVisible();
  expect(await seriousFindings(page)).toEqual([]);
});
