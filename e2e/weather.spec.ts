import { SAMPLE_REGION_INFO } from '@roads/sample';
import { expect, openApp, seriousFindings, test } from './fixture';

test.use({ timezoneId: 'America/Los_Angeles' });

const HOSTILE = '<script>throw 1</script><img src=x onerror="throw 1"> gusts < 50 & rising';
const WARNING = {
  id: 'urn:oid:2.49/1',
  event: 'Winter Storm Warning',
  severity: 'severe',
  areaDesc: 'Donner Summit',
  onset: '2026-01-05T08:00:00Z',
  expires: '2099-01-07T00:00:00Z',
  text: `* WHAT...${HOSTILE}`,
};

test('acceptance check 11: the stand-in returns one warning, and Winter weather lists its event and expiry', async ({
  page,
  launch,
}) => {
  const expired = { ...WARNING, id: 'over', event: 'Blizzard Warning', expires: '2026-01-05T09:00:00Z' };
  await openApp(page, await launch({ 'weather-alerts': [WARNING, expired] }), '/more/weather');
  const row = page.getByRole('button', { name: /^Winter Storm Warning\./ });
  await expect(row).toContainText('Winter Storm Warning');
  await expect(row).toContainText('Until Jan 6, 2099, 4:00 PM');
  await expect(page.getByText('Blizzard Warning')).toHaveCount(0);
  await expect(page.getByText('Data unavailable, retry')).toHaveCount(3);
  expect(await seriousFindings(page)).toEqual([]);
});

test("opens a warning from the Roads tab, with its text as text, and again by the page's address", async ({
  page,
  launch,
}) => {
  await openApp(page, await launch({ 'weather-alerts': [WARNING] }), '/roads');
  await page.getByRole('button', { name: /^Winter Storm Warning for Donner Summit/ }).click();
  await expect(page.getByText(HOSTILE)).toBeVisible();
  await page.reload();
  await expect(page.getByText(HOSTILE)).toBeVisible();
  expect(await seriousFindings(page)).toEqual([]);
});

test('leads from an alert that is gone to the current ones', async ({ page, launch }) => {
  await openApp(page, await launch({ 'weather-alerts': [WARNING] }), '/alert/standin:gone');
  await page.getByRole('button', { name: 'See current alerts' }).click();
  await expect(page.getByRole('button', { name: /^Winter Storm Warning\./ })).toBeVisible();
});

test('fills all four cards from the sample, and leads there from its further warnings', async ({
  page,
  launch,
}) => {
  await openApp(page, await launch(), '/roads', SAMPLE_REGION_INFO.name);
  await page.getByRole('button', { name: '1 more winter warning' }).click();
  await expect(page.getByText('Live', { exact: true })).toHaveCount(4);
  await expect(page.getByText(/^Scanned /)).toBeVisible();
  await expect(page.getByText(/^Issued /)).toBeVisible();
  await page.getByRole('button', { name: 'Show 4 more snowfall reports' }).click();
  await expect(page.getByText('Trace')).toBeVisible();
  expect(await seriousFindings(page)).toEqual([]);
});

test('leads from a route page to a weather screen that can be used', async ({ page, launch }) => {
  await openApp(page, await launch(), '/route/sample:I-80', SAMPLE_REGION_INFO.name);
  await page.getByRole('button', { name: '1 more winter warning' }).click();
  await page.getByRole('button', { name: /^Wind Advisory\./ }).click({ timeout: 15_000 });
  await expect(page.getByText('This is sample data, not a real alert.')).toBeVisible();
});
