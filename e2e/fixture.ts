import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';
import { startProduct } from '../apps/server/src/testing/product';
import { startStandIn } from '../apps/server/src/testing/stand-in';

export { expect };
export { openApp } from './open-app';
export { incidentRow } from '../apps/server/src/testing/stand-in';

type StandIn = Awaited<ReturnType<typeof startStandIn>>;
type Product = Awaited<ReturnType<typeof startProduct>>;

/** `launch(feeds, settings)` starts a stand-in with those feeds, and the real server with the web app on it. */
export const test = base.extend<{ launch: (feeds?, settings?) => Promise<Product & { standIn: StandIn }> }>({
  launch: async ({ page }, use) => {
    const stops = [];
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await use(async (feeds = {}, settings = {}) => {
      const dataDir = mkdtempSync(join(tmpdir(), 'roads-e2e-'));
      const standIn = await startStandIn({ incidents: [], ...feeds });
      stops.push(standIn.stop, () => rmSync(dataDir, { recursive: true, force: true }));
      const WEB_DIR = resolve(process.env.WEB_DIR ?? 'dist/web');
      const product = await startProduct(standIn, { dataDir }, { WEB_DIR, POLL_SECONDS: '0.5', ...settings });
      stops.unshift(() => product.kill());
      return { ...product, standIn };
    });
    for (const stop of stops) await stop();
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },
});

/** What axe finds serious or critical on the page as it stands. */
export async function seriousFindings(page) {
  await page.evaluate(axe.source);
  // A dialog gets its role only once it has finished opening.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes
          .slice(0, 3)
          .map(({ html }) => html.slice(0, 160))
          .join(' | ')}`,
    );
}
