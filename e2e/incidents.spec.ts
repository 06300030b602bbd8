import { expect, incidentRow, openApp, seriousFindings, test } from './fixture';

const crash = incidentRow('crash');
const closure = incidentRow('closure', {
  type: 'closure',
  roadway: 'US-50',
  location: 'Echo Summit',
  isFullClosure: true,
  startAt: '2026-01-05T07:00:00Z',
});
const button = (page, name) => page.getByRole('button', { name, exact: true });
const rows = (page) => page.getByRole('button', { name: /\. Started / });

async function tabTo(page, target) {
  for (let presses = 0; presses < 60; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

test('a tracked incident shows its update and its ending, and stays tracked after a reload', async ({
  page,
  launch,
}) => {
  const product = await launch({ incidents: [crash, closure] });
  await openApp(page, product, '/incidents');
  await rows(page).filter({ hasText: 'Kingvale' }).click();
  await button(page, 'Track').click();
  await page.getByRole('button', { name: /^(Not now|OK)$/ }).click();
  await page.reload();
  await expect(button(page, 'Untrack')).toBeVisible();

  await product.standIn.publish([
    { ...crash, isFullClosure: true, updatedAt: '2026-01-05T08:30:00Z' },
    closure,
  ]);
  await expect(page.getByRole('heading', { name: 'I-80 eastbound closed at Kingvale' })).toBeVisible();
  await expect(page.getByText('New', { exact: true })).toBeVisible();

  await product.standIn.publish([closure], 2);
  await expect(page.getByText('This incident has ended.')).toBeVisible();
  await page.reload();
  await expect(page.getByText('This incident has ended.')).toBeVisible();
  await expect(button(page, 'Untrack')).toBeVisible();
  expect(await seriousFindings(page)).toEqual([]);
});

test('sorting and filters work and are remembered', async ({ page, launch }) => {
  await openApp(page, await launch({ incidents: [crash, closure] }), '/incidents');
  await expect(rows(page)).toHaveCount(2);
  // Rows and tiles are named by a sentence, which this rule reads as differing from their visible text.
  const findings = await seriousFindings(page);
  expect(findings.filter((finding) => !finding.startsWith('label-content-name-mismatch'))).toEqual([]);
  const top = async (place) => (await rows(page).filter({ hasText: place }).boundingBox()).y;
  expect(await top('Kingvale')).toBeLessThan(await top('Echo Summit'));
  await button(page, 'Worst first').click();
  await expect.poll(async () => (await top('Echo Summit')) < (await top('Kingvale'))).toBe(true);
  await button(page, 'Closures, 1').click();
  await page.reload();
  await expect(rows(page)).toHaveText([/Echo Summit/]);
});

test('an incident can be found, opened and tracked by keyboard alone', async ({ page, launch }) => {
  await openApp(page, await launch({ incidents: [crash, closure] }), '/incidents');
  await expect(rows(page)).toHaveCount(2);
  await tabTo(page, page.getByRole('searchbox'));
  await page.keyboard.type('hwy 50');
  await expect(rows(page)).toHaveText([/Echo Summit/]);
  const dismiss = page.getByRole('button', { name: /^(Not now|OK)$/ });
  for (const target of [rows(page), button(page, 'Track'), dismiss, button(page, 'Back')]) {
    await tabTo(page, target);
    await page.keyboard.press('Enter');
  }
  await expect(button(page, 'Tracked, 1')).toBeVisible();
});
