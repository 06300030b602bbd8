import { fireEvent, screen } from '@testing-library/react-native';
import { NO_FILTERS, useFilters } from '@/lib/incidents/filters';
import { advance, renderApp } from '@/testing/render-app';

const rows = () => screen.queryAllByRole('button', { name: /\. Started / });
async function press(element) {
  fireEvent.press(element);
  await advance();
  await advance();
}
const button = (name) => screen.getByRole('button', { name });

beforeEach(() => useFilters.setState({ ...NO_FILTERS, sort: 'newest' }));

it('asks for the state, then lets the routes be skipped', async () => {
  const app = await renderApp('/incidents', { regionId: null });
  expect(app.getPathname()).toBe('/welcome');
  await press(button(/^Sample/));
  await press(button('Skip for now'));
  expect(app.getPathname()).toBe('/incidents');
  expect(screen.queryAllByText(/^Sample data · /)).not.toHaveLength(0);
});

it('narrows the list to a route, and says when nothing matches', async () => {
  await renderApp('/incidents');
  const search = (text) =>
    fireEvent.changeText(screen.getAllByLabelText('Search by route or place')[0], text);
  search('Interstate 80');
  await advance();
  expect(rows().length).toBeGreaterThan(0);
  expect(screen.queryAllByRole('button', { name: /I-80.*\. Started / })).toHaveLength(rows().length);
  search('880');
  await advance();
  expect(screen.getByText('No active incidents match your filters.')).toBeOnTheScreen();
});

it('opens an incident with its details and timeline', async () => {
  const app = await renderApp('/incidents');
  await press(rows()[0]);
  expect(app.getPathname()).toMatch(/^\/incident\/sample/);
  for (const words of ['Lanes affected', 'Planned end', 'Timeline'])
    expect(screen.getByText(words)).toBeOnTheScreen();
});

it('follows a link on a fresh install, and says when the incident is unknown', async () => {
  await renderApp('/incident/sample:nothing', { regionId: null });
  expect(screen.getByText('Incident not found')).toBeOnTheScreen();
});
