import { expect, incidentRow, openApp, seriousFindings, test } from './fixture';

const AT = '2026-01-05T08:10:00Z';
const MARKUP = '<img src=x onerror="throw 1">';
const PIXEL = `data:image/svg+xml;base64,${btoa('<svg xmlns="http://www.w3.org/2000/svg" width="4" height="3"/>')}`;

const FEEDS = {
  incidents: [
    incidentRow('crash'),
    incidentRow('shut', {
      location: 'Echo Summit',
      roadway: 'US-50',
      lat: 38.81,
      lon: -120.03,
      isFullClosure: true,
    }),
  ],
  conditions: [
    {
      id: 'grade',
      name: 'Camino to Riverton',
      roadway: 'US-50',
      condition: 'icy',
      polyline: [
        [38.75, -120.68],
        [38.75, -120.45],
      ],
      updatedAt: AT,
    },
  ],
  cameras: [{ id: 'cam', name: MARKUP, roadway: 'I-80', lat: 39.1, lon: -120.95, imageUrl: PIXEL }],
  plows: [{ id: 'plow', lat: 38.5, lon: -120.5, heading: 90, updatedAt: AT }],
};

const button = (page, name) => page.getByRole('button', { name, exact: true });
const callout = (page) => page.getByRole('region', { name: 'Selected on the map' });
const CRASH = 'Collision on I-80 eastbound at Kingvale';

test('acceptance check 8: offline with a warm cache, the map shows the cached pins and the banner', async ({
  page,
  context,
  launch,
}) => {
  const product = await launch(FEEDS);
  await openApp(page, product);
  await expect(button(page, CRASH)).toBeVisible();
  await expect(page.getByText('Stand-in · updated just now')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(/^Last updated .*\d:\d\d [AP]M/)).toBeVisible();
  await expect(button(page, CRASH)).toBeVisible();
});

test('the map opens offline, with its pins and its towns', async ({ page, context, launch }) => {
  const product = await launch(FEEDS);
  await openApp(page, product);
  await expect(button(page, CRASH)).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);

  await product.kill();
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText(/^Last updated .*\d:\d\d [AP]M/)).toBeVisible();
  await expect(button(page, CRASH)).toBeVisible();
  await expect(button(page, 'US-50 eastbound closed at Echo Summit')).toBeVisible();
  await expect(page.getByText('Carson City')).toBeVisible();
});

test('a pin opens its incident, by keyboard too, and those at one spot are listed', async ({
  page,
  launch,
}) => {
  const twin = incidentRow('twin', {
    ...FEEDS.incidents[1],
    id: 'twin',
    type: 'hazard',
    isFullClosure: false,
  });
  await openApp(page, await launch({ ...FEEDS, incidents: [...FEEDS.incidents, twin] }));
  await button(page, CRASH).press('Enter');
  await expect(page).toHaveURL(/\/incident\/standin(:|%3A)crash$/);

  await page.goBack();
  await button(page, '2 incidents, including a full closure').click();
  await button(page, 'Hazard on US-50 eastbound at Echo Summit').click();
  await expect(page).toHaveURL(/\/incident\/standin(:|%3A)twin$/);
});

test("a plow tells its age, and a camera's callout keeps its name as text and opens it", async ({
  page,
  launch,
}) => {
  await openApp(page, await launch(FEEDS));
  await button(page, 'Snow plow heading east').click();
  await expect(callout(page)).toContainText(/Seen here .* ago/);

  await button(page, `Camera, ${MARKUP}`).click();
  await expect(callout(page).getByText(MARKUP)).toBeVisible();
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
  expect(await seriousFindings(page)).toEqual([]);
  await button(page, /^Open camera/).click();
  await expect(page).toHaveURL(/\/camera\/standin(:|%3A)cam$/);
});

test('a row of Roads centers the map on its segment, each time it is tapped', async ({ page, launch }) => {
  await openApp(page, await launch(FEEDS));
  for (let round = 0; round < 2; round++) {
    await page.getByRole('tab', { name: 'Roads' }).click();
    await button(page, 'Conditions').click();
    await button(page, /Camino to Riverton/).click();
    await expect(callout(page)).toContainText('Camino to Riverton');
    await expect(page.getByText('Pollock Pines')).toBeInViewport();
    await expect(button(page, CRASH)).toHaveCount(0);
    await button(page, 'Close').click();
    await button(page, 'Show all of Stand-in').click();
    await expect(button(page, CRASH)).toBeInViewport();
  }
});

test('a tap on a road tells its condition, and a tap beside it puts that away', async ({ page, launch }) => {
  await openApp(page, await launch(FEEDS));
  // The road is drawn on a canvas: it runs level with the closure's pin, a little west of the crash's.
  const crash = await button(page, CRASH).boundingBox();
  const closure = await button(page, /Echo Summit/).boundingBox();
  const [x, y] = [crash.x - 10, closure.y + closure.height / 2 + 15];
  await page.mouse.click(x, y);
  await expect(callout(page)).toContainText('Icy');
  await page.mouse.click(x, y - 60);
  await expect(callout(page)).toHaveCount(0);
});

test('layers are remembered, and one that failed is named', async ({ page, launch }) => {
  await openApp(page, await launch({ ...FEEDS, plows: { status: 500 } }));
  await expect(page.getByText('Plows unavailable')).toBeVisible();
  await button(page, 'Incidents, 2').click();
  await expect(button(page, CRASH)).toHaveCount(0);
  await page.reload();
  await expect(button(page, 'Incidents, 2')).toHaveAttribute('aria-pressed', 'false');
  await button(page, 'Legend').click();
  expect(await seriousFindings(page)).toEqual([]);
});

test("radar comes from the feed's template and says when it didn't load; nothing else asks for tiles", async ({
  page,
  launch,
}) => {
  const product = await launch(FEEDS);
  const tileUrl = `${product.standIn.url}/wms?bbox={minX},{minY},{maxX},{maxY}`;
  product.standIn.set('radar', [{ frameAt: AT, tileUrl }]);
  const elsewhere = [];
  page.on(
    'request',
    (request) =>
      /^http/.test(request.url()) && !request.url().startsWith(product.url) && elsewhere.push(request.url()),
  );
  await openApp(page, product);
  await expect(page.getByText('US Census, Natural Earth, GeoNames')).toBeVisible();
  expect(elsewhere).toEqual([]);

  await button(page, 'Radar').click();
  await expect(page.getByText(/^Radar at Jan 5.*12:10 AM/)).toBeVisible();
  await expect(page.getByText("Radar didn't load")).toBeVisible();
  expect(elsewhere[0]).toMatch(/\/wms\?bbox=-13\d+\.\d+,4\d+\.\d+,/);
});

test("the operator's tiles take the place of the outline", async ({ page, launch }) => {
  await page
    .context()
    .route('**/tiles/**', (route) => route.fulfill({ path: 'apps/mobile/assets/favicon.png' }));
  await openApp(page, await launch(FEEDS, { TILE_URL: 'http://127.0.0.1/tiles/{z}/{x}/{y}.png' }));
  await expect(page.getByText('Tiles: 127.0.0.1')).toBeVisible();
  await expect(page.getByText('Carson City')).toHaveCount(0);
});

test('locate me explains a refusal, and shows the traveler once allowed', async ({
  page,
  context,
  launch,
}) => {
  await context.grantPermissions([]);
  await openApp(page, await launch(FEEDS));
  await button(page, 'Show my location').click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await button(page, 'Close').click();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 39.32, longitude: -120.3 });
  await button(page, 'Show my location').click();
  await expect(page.getByRole('img', { name: 'Your location' })).toBeInViewport();
  await expect(button(page, /Echo Summit/)).not.toBeInViewport();
});

test.describe('on a first visit', () => {
  test.use({ serviceWorkers: 'block' });

  test('the map outlasts a dropped script and missing outlines', async ({ page, launch }) => {
    await page.route('**/LeafletMap-*.js', (route) => route.abort());
    await page.route('**/base-map/*.json', (route) => route.fulfill({ status: 404, json: { error: {} } }));
    await openApp(page, await launch(FEEDS));
    await expect(page.getByText("The map didn't load")).toBeVisible();
    await page.unroute('**/LeafletMap-*.js');
    await expect(button(page, CRASH)).toBeVisible();
  });
});
