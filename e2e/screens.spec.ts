import { SAMPLE_REGION_INFO } from '@roads/sample';
import { expect, openApp, seriousFindings, test } from './fixture';

const MORE = ['updates', 'notifications', 'weather', 'widgets', 'store', 'settings', 'about'];
const TABS = ['/', '/incidents', '/roads', '/cameras', '/cameras/groups', '/more'];
const DETAILS = { incident: 'incidents', camera: 'cameras', alert: 'weather-alerts' };

/** How far the page, or anything that scrolls up and down in it, reaches past its own right edge. */
const overflowOf = (page) =>
  page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('html, div')]
        .filter((box) => box.tagName === 'HTML' || getComputedStyle(box).overflowY === 'auto')
        .map((box) => box.scrollWidth - box.clientWidth),
    ),
  );

async function inspect(page, name) {
  await expect(page.getByRole('heading').or(page.getByRole('button')).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  for (const width of [320, 1280]) {
    await page.setViewportSize({ width, height: 720 });
    await expect.poll(() => overflowOf(page), `${name} overflows at ${width}`).toBeLessThanOrEqual(1);
    expect.soft(await seriousFindings(page), `${name} at ${width}`).toEqual([]);
  }
}

test.describe.configure({ mode: 'parallel' });

for (const theme of ['Dark', 'Light']) {
  test(`every screen is accessible and fits its window in the ${theme.toLowerCase()} theme`, async ({
    page,
    launch,
  }) => {
    test.slow();
    const product = await launch();
    await openApp(page, product, '/more/settings', SAMPLE_REGION_INFO.name);
    await page.getByRole('button', { name: theme, exact: true }).click();

    const paths = ['/welcome', ...TABS, ...MORE.map((name) => `/more/${name}`), '/route/sample:I-80'];
    for (const [screen, feed] of Object.entries(DETAILS)) {
      const answer = await page.request.get(`${product.url}/v1/regions/sample/${feed}`);
      const [{ id }] = (await answer.json()).data;
      paths.push(`/${screen}/${encodeURIComponent(id)}`);
    }
    for (const path of [...paths, '/incident/sample:unknown', '/nowhere']) {
      await page.goto(product.url + path);
      await inspect(page, path);
    }

    await page.goto(`${product.url}/roads`);
    for (const pane of ['Conditions', 'Planned']) {
      await page.getByRole('button', { name: pane, exact: true }).click();
      await inspect(page, pane);
    }
  });
}
