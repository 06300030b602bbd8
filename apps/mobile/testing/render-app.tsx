import { act, renderRouter } from 'expo-router/testing-library';
import { useSettings } from '@/lib/stores/settings';

/** Lets timers, storage and the local backend run for a while. The router's testing library fakes the clock. */
export async function advance(ms = 500) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** The whole app at `url`, on the local backend. A `regionId` of null is a fresh install. */
export async function renderApp(url = '/', { regionId = 'sample' } = {}) {
  await useSettings.ready;
  useSettings.setState({ regionId });
  const app = renderRouter('app', { initialUrl: url });
  // The screens mount once storage is read, and only then ask for their data.
  await advance();
  await advance();
  return app;
}
