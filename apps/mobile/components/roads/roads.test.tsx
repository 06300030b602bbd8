import { fireEvent, screen, within } from '@testing-library/react-native';
import { useMyRoutes } from '@/lib/stores/my-routes';
import { useSettings } from '@/lib/stores/settings';
import { advance, renderApp } from '@/testing/render-app';

/** iOS mounts every tab at once, and other tabs have searches and routes too. */
const page = () => (screen.queryByTestId('roads') ? within(screen.getByTestId('roads')) : screen);
const rows = (name) => page().queryAllByRole('button', { name });
async function press(name) {
  fireEvent.press(page().getByRole('button', { name }));
  await advance();
}
const followed = () => useMyRoutes.getState().routes;

beforeEach(async () => {
  await useMyRoutes.ready;
  useMyRoutes.setState({ routes: [] });
});

it('acceptance check 10: filtering road conditions to icy shows only icy segments', async () => {
  const app = await renderApp('/roads');
  await press('Conditions');
  const isIcy = /\. Icy[.,]/;
  expect(rows(/Updated|Old report/).length).toBeGreaterThan(rows(isIcy).length);
  expect(screen.getByRole('button', { name: /^Icy spots, \d+$/ })).toBeOnTheScreen();

  const count = Number(
    /\d+/.exec(screen.getByRole('button', { name: /^Icy, \d+$/ }).props.accessibilityLabel)[0],
  );
  await press(/^Icy, \d+$/);
  expect(count).toBeGreaterThan(0);
  expect(rows(/Updated|Old report/)).toHaveLength(count);
  expect(rows(isIcy)).toHaveLength(count);

  fireEvent.press(rows(isIcy)[0]);
  await advance();
  expect(app.getPathname()).toBe('/');
});

it('finds a route by its number, adds it to My routes and opens its page', async () => {
  const app = await renderApp('/roads');
  fireEvent.changeText(page().getByRole('searchbox', { name: 'Search by route or place' }), 'interstate 80');
  await advance();
  expect(rows(/^US-50\./)).toHaveLength(0);
  await press('Add I-80 to My routes');
  expect(followed()).toEqual([{ id: 'sample:I-80', label: 'I-80', alerts: true }]);
  await press(/^I-80\./);
  expect(app.getPathname()).toBe('/route/sample:I-80');
  expect(screen.getByRole('img', { name: /^Diagram of the road from/ })).toBeOnTheScreen();
});

it("saves a route's alerts and its conditions opt-in, and removes it", async () => {
  await renderApp('/route/sample:I-80');
  await press('Add to My routes');
  fireEvent.press(screen.getByRole('switch', { name: /^Conditions alerts/ }));
  expect(followed()).toMatchObject([{ id: 'sample:I-80', alerts: true, conditions: true }]);
  fireEvent.press(screen.getByRole('switch', { name: /^Alerts/ }));
  expect(followed()).toMatchObject([{ alerts: false }]);
  await press('Remove from My routes');
  expect(followed()).toEqual([]);
});

it('opens a route of a region that is not on show, and leaves the region as it was', async () => {
  await renderApp('/route/sample:i80', { regionId: 'co' });
  expect(screen.getByRole('img', { name: /^Diagram of the road from/ })).toBeOnTheScreen();
  expect(useSettings.getState().regionId).toBe('co');
});

it.each(['sample:I-999', 'zz:I-80', 'nonsense'])('claims nothing about the unknown route %s', async (id) => {
  await renderApp(`/route/${id}`);
  expect(screen.getByText('Route not found')).toBeOnTheScreen();
});
