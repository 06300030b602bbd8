import { expect, incidentRow, openApp, seriousFindings, test } from './fixture';

const PICTURE = '<svg xmlns="http://www.w3.org/2000/svg" width="4" height="3"/>';
const camera = (number, changes = {}) => ({
  id: `c${number}`,
  name: `Exit ${number}`,
  roadway: 'I-80',
  lat: 39.32,
  lon: -120.5 + number / 100,
  imageUrl: `https://cams.example/${number}.svg`,
  ...changes,
});
const cameras = (count) => Array.from({ length: count }, (_, index) => camera(index + 1));
const modified = (minutesAgo) => ({
  headers: { 'last-modified': new Date(Date.now() - minutesAgo * 60_000).toUTCString() },
});

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tiles = (page) => page.getByRole('button', { name: /^Camera, / });
const tile = (page, number) => page.getByRole('button', { name: `Camera, Exit ${number},` });

test.use({ serviceWorkers: 'block' });

/** Opens the Cameras tab, and gives the product with the addresses of the pictures loaded so far. */
async function openCameras(page, launch, feeds) {
  const loaded = [];
  await page.route('https://cams.example/**', (route) => {
    loaded.push(route.request().url());
    return route.request().url().includes('broken')
      ? route.abort()
      : route.fulfill({ contentType: 'image/svg+xml', body: PICTURE });
  });
  const product = await launch(feeds);
  await openApp(page, product, '/cameras');
  return { ...product, loaded };
}

async function createGroup(page, name, numbers = []) {
  await button(page, 'Create group').click();
  await page.getByLabel('Group name').fill(name);
  await button(page, 'Save').click();
  if (numbers.length === 0) return;
  await button(page, 'Add cameras').click();
  for (const number of numbers) await pick(page, number);
}

async function pick(page, number) {
  await page.getByLabel('Search cameras to add').fill(`exit ${number}`);
  await page.getByRole('checkbox', { name: `Exit ${number} I-80` }).click();
}

test('acceptance check 1: on a fresh install, Groups shows an empty state and "Create group"', async ({
  page,
  launch,
}) => {
  await openCameras(page, launch, { cameras: cameras(2) });
  await expect(page.getByText('No groups yet')).toBeVisible();
  await expect(button(page, 'Create group')).toBeVisible();
  await expect(tiles(page)).toHaveCount(2);
  expect(await seriousFindings(page)).toEqual([]);
});

test('acceptance check 2: a new group has its 3 tiles in the order added, after a relaunch', async ({
  page,
  launch,
}) => {
  await openCameras(page, launch, { cameras: cameras(9), incidents: [incidentRow('crash')] });
  await createGroup(page, 'Canyon commute', [9, 2, 5]);
  expect(await seriousFindings(page)).toEqual([]);
  await button(page, 'Done').click();
  await page.reload();
  await button(page, 'Canyon commute').click();
  await expect(tiles(page)).toHaveText([/Exit 9/, /Exit 2/, /Exit 5/]);
  await expect(page.getByRole('button', { name: /^Collision.*Kingvale/ })).toBeVisible();
});

test('acceptance check 3: a 31st camera shows the limit, and the count stays 30', async ({
  page,
  launch,
}) => {
  await openCameras(page, launch, { cameras: cameras(31) });
  await createGroup(
    page,
    'Everything',
    Array.from({ length: 31 }, (_, index) => index + 1),
  );
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('A group holds at most 30 cameras')).toBeVisible();
  await expect(sheet.getByText('30 of 30 cameras')).toBeVisible();
  await expect(sheet.getByRole('checkbox', { name: 'Exit 31 I-80' })).not.toBeChecked();
});

test('acceptance check 4: an empty name keeps Save disabled, and a duplicate is "already used"', async ({
  page,
  launch,
}) => {
  await openCameras(page, launch, { cameras: cameras(1) });
  await createGroup(page, 'Canyon commute');
  await button(page, 'Groups').click();
  await button(page, 'Create group').click();
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByLabel('Group name').fill(' canyon  COMMUTE');
  await expect(page.getByText('Name already used')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
});

test('groups are reordered by drag and by keyboard', async ({ page, launch }) => {
  await openCameras(page, launch, { cameras: cameras(1) });
  await createGroup(page, 'Work');
  await button(page, 'Groups').click();
  await createGroup(page, 'Ski');
  await expect(button(page, 'Delete group')).toBeVisible();
  await page.goBack();
  // A drag that begins before the list has measured itself is ignored, so the whole gesture is repeated.
  await expect(async () => {
    await page.getByTestId('drag Ski').hover();
    const { x, y } = await page.getByTestId('drag Work').boundingBox();
    await page.mouse.down();
    await page.waitForTimeout(300);
    await page.mouse.move(x + 20, y + 5, { steps: 20 });
    await page.waitForTimeout(300);
    await page.mouse.up();
    await expect(button(page, 'Move Ski up')).toBeDisabled({ timeout: 3000 });
  }).toPass({ timeout: 40_000 });
  await button(page, 'Move Ski down').press('Enter');
  await expect(button(page, 'Move Work up')).toBeDisabled();
  expect(await seriousFindings(page)).toEqual([]);
});

test('tiles say how old each picture is, and only those in view load', async ({ page, launch }) => {
  const { loaded } = await openCameras(page, launch, {
    cameras: [
      ...cameras(3),
      camera(4, { imageUrl: 'https://cams.example/broken.svg' }),
      camera(5, { disabled: true }),
      ...cameras(300).slice(5),
    ],
    'cams.example/1.svg': modified(3),
    'cams.example/2.svg': modified(20),
  });
  await expect(tile(page, 1)).toHaveAccessibleName('Camera, Exit 1, I-80, 3 minutes ago');
  await expect(tile(page, 2)).toHaveAccessibleName('Camera, Exit 2, I-80, 20 minutes ago, stale');
  await expect(tile(page, 3)).toContainText('Age unknown');
  await expect(tile(page, 4)).toContainText('Image unavailable');
  await expect(tile(page, 5)).toContainText('Out of service');
  expect(loaded.length).toBeLessThanOrEqual(12);

  await tile(page, 2).click();
  await page.reload();
  await expect(page.getByText(/^Taken 20 minutes ago/)).toBeVisible();
  await button(page, 'Add to favorites').click();
  await expect(button(page, 'Remove from favorites')).toBeVisible();
  expect(await seriousFindings(page)).toEqual([]);
});

test('a camera that leaves the feed leaves its group, with a toast', async ({ page, launch }) => {
  const { standIn } = await openCameras(page, launch, { cameras: cameras(9) });
  await createGroup(page, 'Work', [1, 9]);
  await button(page, 'Done').click();
  standIn.set('cameras', cameras(8));
  await expect(page.getByText(/^Removed 1 camera from your groups/)).toBeVisible({ timeout: 30_000 });
  await expect(tiles(page)).toHaveText([/Exit 1/]);
});
