import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { chromium } from '@playwright/test';
import { startProduct } from '../apps/server/src/testing/product';
import { startStandIn } from '../apps/server/src/testing/stand-in';
import { inScratch } from '../bench/scratch';
import { chromiumOptions } from '../e2e/chromium';
import { openApp } from '../e2e/open-app';

// Takes the README's pictures from the web app, on the sample storm.
const FOLDER = 'docs/screenshots';
const SCREENS = { map: '/', incidents: '/incidents', route: '/route/sample:I-80', cameras: '/cameras' };
const SETTLE_MS = 3000;

await inScratch(async (dataDir, defer) => {
  const standIn = await startStandIn();
  defer(standIn.stop);
  const product = await startProduct(
    standIn,
    { dataDir },
    { WEB_DIR: resolve(process.env.WEB_DIR ?? 'dist/web') },
  );
  defer(() => product.kill());
  const browser = await chromium.launch(chromiumOptions());
  defer(() => browser.close());
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    timezoneId: 'America/Los_Angeles',
  });
  await openApp(page, product, '/', 'Sample storm');
  mkdirSync(FOLDER, { recursive: true });
  for (const [name, path] of Object.entries(SCREENS)) {
    await page.goto(product.url + path);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${FOLDER}/${name}.png` });
  }
});
