import type { Page } from '@playwright/test';

/** Goes through first launch, picking `region` and no routes, and then opens `path`. */
export async function openApp(page: Page, { url }: { url: string }, path = '/', region = 'Stand-in') {
  await page.goto(url);
  await page.getByText(region, { exact: true }).click();
  await page.getByRole('button', { name: /^skip/i }).click();
  await page.waitForURL(({ pathname }) => !pathname.startsWith('/welcome'));
  if (path !== '/') await page.goto(url + path);
}
