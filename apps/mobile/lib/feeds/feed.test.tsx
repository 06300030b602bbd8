import { DAY, iso, MINUTE } from '@roads/core';
import { act, renderHook } from '@testing-library/react-native';
import { backend, BackendError } from '@/lib/api';
import { closureRow, connectStandIn, CYCLE } from '@/lib/api/testing/stand-in';
import { followServerClock, now, useNow } from '@/lib/clock/now';
import { addTracked, useTracking } from '@/lib/push/tracking';
import { useSettings } from '@/lib/stores/settings';
import { advance } from '@/testing/render-app';
import { eraseFeeds } from './cache';
import { queryClient } from './client';
import { DataProvider, useFeed, useIncident } from './index';

const ID = 'standin:i1';
const useIncidents = () => useFeed('incidents');

async function watch(useHook) {
  const view = renderHook(useHook, { wrapper: DataProvider });
  await advance();
  await advance();
  return view;
}

/** Alters what the backend answers to one kind of request. */
function alter(method, change) {
  const original = backend[method];
  backend[method] = async (...request) => change(await original(...request));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await eraseFeeds();
  queryClient.clear();
  useTracking.setState({ tracked: [] });
  useSettings.setState({ regionId: 'standin' });
  connectStandIn([closureRow('i1')]);
});

describe('the clock', () => {
  const serverAhead = (ms) =>
    alter('regions', (list) => ({ ...list, server: { ...list.server, now: iso(Date.now() + ms) } }));

  it("follows a replay, so that its data isn't stale, and still does after a launch with no signal", async () => {
    serverAhead(-400 * DAY);
    const back = (time) => iso(Date.parse(time) - 400 * DAY);
    alter('feed', (feed) => ({ ...feed, asOf: back(feed.asOf), staleAfter: back(feed.staleAfter) }));
    const { result, unmount } = await watch(() => ({ at: useNow(), feed: useIncidents() }));
    expect((Date.now() - result.current.at) / DAY).toBeCloseTo(400);
    expect(result.current.feed.standing).toBe('live');

    unmount();
    queryClient.clear();
    followServerClock(0);
    backend.regions = () => Promise.reject(new BackendError('No answer', null));
    await watch(useNow);
    expect(Date.now() - now()).toBe(400 * DAY);
  });

  it('takes no notice of the time that an answer spends on its way', async () => {
    serverAhead(-3000);
    await watch(useNow);
    expect(now()).toBe(Date.now());
  });
});

describe('a feed', () => {
  it("turns stale when the server's deadline passes, though the server still answers", async () => {
    const asOf = Date.now();
    alter('feed', (feed) => ({ ...feed, asOf: iso(asOf), staleAfter: iso(asOf + 10 * MINUTE) }));
    const { result } = await watch(useIncidents);
    await advance(10 * MINUTE - 5000);
    expect(result.current.standing).toBe('live');
    await advance(6000);
    expect(result.current).toMatchObject({ standing: 'stale', status: 'ready' });
  });

  it('is asked for again within seconds when a request gets no answer', async () => {
    jest.spyOn(backend, 'feed').mockRejectedValueOnce(new BackendError('No answer', null));
    const { result } = await watch(useIncidents);
    expect(result.current.status).toBe('unavailable');
    await advance(8000);
    expect(result.current).toMatchObject({ status: 'ready', standing: 'live' });
  });

  it('settles a refresh only when the answer is in', async () => {
    const { result } = await watch(useIncidents);
    alter('feed', (feed) => new Promise((resolve) => setTimeout(resolve, 3000, feed)));
    const settled = jest.fn();
    act(() => void result.current.refresh().then(settled));
    await advance(2900);
    expect(settled).not.toHaveBeenCalled();
    await advance(200);
    expect(settled).toHaveBeenCalled();
  });
});

describe('an incident that the server no longer knows', () => {
  const gone = () => Promise.reject(new BackendError('Unknown', 404));

  it.each([
    ['has ended when a whole, later list lacks it', 'ended', () => undefined],
    [
      'stands while a source is failing',
      'active',
      () => alter('feed', (feed) => ({ ...feed, complete: false, missing: ['Closures'] })),
    ],
    [
      'stands when the list is older than it',
      'active',
      () => alter('feed', (feed) => ({ ...feed, asOf: iso(Date.now() - 2 * CYCLE) })),
    ],
    [
      'stands when its region is no longer offered',
      'active',
      () => alter('regions', (list) => ({ ...list, data: [] })),
    ],
  ])('%s', async (_, status, arrange) => {
    addTracked(ID, { ...(await backend.incident(ID)).data, updatedAt: iso(Date.now() - MINUTE) });
    connectStandIn([closureRow('other')]);
    backend.incident = gone;
    arrange();
    const { result } = await watch(() => useIncident(ID));
    expect(result.current.incident.status).toBe(status);
    expect(result.current.standing).toBe(status === 'ended' ? 'live' : 'failing');
  });
});
