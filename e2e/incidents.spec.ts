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
  expect(await seriousFindings(page)).toEqual([]);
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

const many = Array.from({ length: 80 }, (_, index) =>
  incidentRow(`spin-${index}`, {
    location: `Exit ${100 + index}`,
    type: index % 3 === 0 ? 'hazard' : 'collision',
    startAt: new Date(Date.parse('2026-01-05T08:00:00Z') - index * 60_000).toISOString(),
  }),
);
const exit = (page, number) => rows(page).filter({ hasText: `Exit ${number}` });
const isInOrder = (page) =>
  rows(page).evaluateAll((all) => {
    const tops = all.map((row) => row.getBoundingClientRect().top);
    return tops.length > 3 && tops.every((top, index) => index === 0 || top > tops[index - 1]);
  });

test('Tab follows the order shown, through recycled and filtered rows', async ({ page, launch }) => {
  await openApp(page, await launch({ incidents: many }), '/incidents');
  await exit(page, 100).focus();
  for (let number = 101; number < 130; number++) {
    await expect(exit(page, number)).toBeAttached();
    await expect.poll(() => isInOrder(page)).toBe(true);
    // Past the row's star, to the next row.
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(exit(page, number)).toBeFocused();
  }
  await button(page, 'Worst first').click();
  await expect(exit(page, 101)).toBeVisible();
  await expect.poll(() => isInOrder(page)).toBe(true);
  await page.getByRole('searchbox').fill('spun out');
  await button(page, /^Collisions, /).click();
  await expect.poll(() => isInOrder(page)).toBe(true);
});

test('a refresh that adds incidents moves neither the row being read nor the focus', async ({
  page,
  launch,
}) => {
  const product = await launch({ incidents: many.slice(3) });
  await openApp(page, product, '/incidents');
  await exit(page, 103).hover();
  await page.mouse.wheel(0, 1200);
  const row = exit(page, 113);
  await expect(row).toBeInViewport();
  await row.focus();
  const { y } = await row.boundingBox();
  await product.standIn.publish(many);
  await expect(page.getByText(/80 incidents/)).toBeVisible();
  await expect.poll(async () => Math.abs((await row.boundingBox()).y - y)).toBeLessThan(2);
  await expect(row).toBeFocused();
});
