import { expect, incidentRow, openApp, test } from './fixture';

const hoursOn = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const section = (name, condition, startMile, changes = {}) => ({
  id: name,
  name,
  roadway: 'I-80',
  condition,
  startMile,
  endMile: startMile + 10,
  polyline: [
    [39.3, -122 + startMile / 100],
    [39.3, -121.9 + startMile / 100],
  ],
  updatedAt: hoursOn(-1),
  ...changes,
});
const ROAD = [
  section('Kingvale to Norden', 'icy', 160),
  section('Baxter to Cisco', 'icy_spots', 140),
  section('Norden to Truckee', 'snow', 170),
  section('Cisco to Kingvale', 'dry', 150),
  section('Echo Summit', 'icy', 60, { roadway: 'US-50' }),
];
const DRY = ROAD.map((row) => ({ ...row, condition: 'dry' }));
const quiet = { conditions: DRY, 'planned-events': [] };
const I80 = '/route/standin:I-80';

const button = (page, name) => page.getByRole('button', { name });

/** From top to bottom, as they are drawn. */
const namesOf = (rows) =>
  rows.evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.querySelector('[aria-label]').ariaLabel.split(/[,.]/)[0]),
  );
const sections = (page) => namesOf(button(page, /Updated .* ago\.$/));

test.use({ viewport: { width: 390, height: 1600 }, permissions: ['notifications'] });

test('acceptance check 10: filtering road conditions to icy shows only icy segments', async ({
  page,
  launch,
}) => {
  await openApp(page, await launch({ conditions: ROAD }), '/roads');
  await button(page, 'Conditions').click();
  await expect
    .poll(() => sections(page))
    .toEqual([
      'Kingvale to Norden',
      'Echo Summit',
      'Norden to Truckee',
      'Baxter to Cisco',
      'Cisco to Kingvale',
    ]);
  await button(page, 'Icy, 2').click();
  await expect.poll(() => sections(page)).toEqual(['Kingvale to Norden', 'Echo Summit']);

  await page.getByRole('searchbox', { name: 'Search by route or place' }).fill('us 50');
  await expect.poll(() => sections(page)).toEqual(['Echo Summit']);
  await button(page, /^Echo Summit/).click();
  await expect(page).toHaveURL(/\/\?segment=standin%3AEcho(%20|\+)Summit$/);
});

test('planned work is one row a job, and can be cut to full closures', async ({ page, launch }) => {
  const work = (id, from, changes = {}) =>
    incidentRow(id, { type: 'construction', startAt: hoursOn(from), endAt: hoursOn(from + 6), ...changes });
  const planned = [
    ...[30, 54, 78].map((from) => work(`paving-${from}`, from, { jobId: 'paving' })),
    work('bridge', 300, { location: 'Cisco', isFullClosure: true }),
    work('signs', -1, {
      location: 'Baxter',
      schedule: { kind: 'prose', text: 'Some nights, weather permitting' },
    }),
  ];
  await openApp(page, await launch({ 'planned-events': planned }), '/roads');
  await button(page, 'Planned').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'This week',
    'Later',
    /^Dates in the agency/,
  ]);
  await expect(button(page, /^I-80 eastbound/)).toHaveCount(3);
  await expect(page.getByText('Some nights, weather permitting')).toBeVisible();

  await button(page, 'Full closures, 1').click();
  await expect(button(page, /^I-80 eastbound/)).toHaveText([/at Cisco/]);
});

test('a route page reads in the order of travel, and a chosen stretch outlasts a relaunch', async ({
  page,
  launch,
}) => {
  const incidents = [incidentRow('shut', { isFullClosure: true, location: 'Truckee', startMile: 179 })];
  await openApp(page, await launch({ ...quiet, conditions: ROAD, incidents }), I80);
  const closed = page.getByText('Closed eastbound at Truckee', { exact: true });
  const eastward = ['Baxter to Cisco', 'Cisco to Kingvale', 'Kingvale to Norden', 'Norden to Truckee'];
  await expect(closed).toBeVisible();
  await expect.poll(() => sections(page)).toEqual(eastward);
  await button(page, 'Westbound').click();
  await expect.poll(() => sections(page)).toEqual([...eastward].reverse());
  await expect(closed).toBeHidden();

  await button(page, 'Add to My routes').click();
  await button(page, /^Stretch/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Cisco, / })
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Baxter, / })
    .click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Baxter to Cisco' })).toBeVisible();
  await expect.poll(() => sections(page)).toEqual(eastward.slice(0, 2));
  await expect(closed).toBeHidden();
});

test('a route has no reported problems only while every feed answers', async ({ page, launch }) => {
  const product = await launch(quiet);
  await openApp(page, product, I80);
  const clear = page.getByText(/^No reported problems as of \d+:\d\d/);
  await expect(clear).toBeVisible();

  await product.standIn.publish({ status: 500 }, 1, 'conditions');
  await button(page, /^Refresh Stand-in/).click();
  await expect(page.getByText('Some reports are missing')).toBeVisible();
  await expect(clear).toBeHidden();
});

test('a conditions alert opens the route page', async ({ page, launch }) => {
  const product = await launch(quiet);
  await openApp(page, product, I80);
  await button(page, 'Add to My routes').click();
  const saved = page.waitForResponse(
    (response) => response.ok() && /"conditions":true/.test(response.request().postData() ?? ''),
  );
  await page.getByRole('switch', { name: /^Conditions alerts/ }).click();
  await saved;
  await page.goto(`${product.url}/more/updates`);

  await product.standIn.publish([ROAD[0], ...DRY.slice(1)], 1, 'conditions');
  await button(page, /I-80: icy/)
    .first()
    .click();
  await expect(page).toHaveURL(/\/route\/standin(:|%3A)I-80$/);
  await expect(button(page, /^Kingvale to Norden, .*\. Icy\./)).toBeVisible();
});
