import { iso, testNotice } from '@roads/core';
import { type Backend, BackendError, type Install } from '../backend';
import { LocalDevice } from './device';
import { type LocalRegion, LocalRoads } from './roads';

export interface LocalBackend extends Backend {
  /** Runs one poll cycle at once. */
  poll(): void;
}

/** The server's part played in memory for one region. It polls when it is asked something and a cycle is due. */
export function createLocalBackend(setup: LocalRegion, clock: () => number = () => Date.now()): LocalBackend {
  const roads = new LocalRoads(setup);
  const devices = new Map<string, LocalDevice>();
  const waiting = new Set<() => void>();
  const cycle = setup.region.pollSeconds * 1000;
  /** A cursor kept from an earlier launch must start afresh. */
  const epoch = `${clock().toString(36)}.`;
  let polledAt = -Infinity;

  const wakeReaders = (): void => waiting.forEach((wake) => wake());

  function poll(): void {
    polledAt = clock();
    const announcements = roads.poll(polledAt);
    for (const device of devices.values()) {
      for (const announcement of announcements) device.hear(announcement, polledAt);
      device.settleTracked(polledAt);
    }
    wakeReaders();
  }

  function pollIfDue(): void {
    if (Math.abs(clock() - polledAt) >= cycle) poll();
  }

  function deviceOf({ id }: Install): LocalDevice {
    const device = devices.get(id);
    if (!device) throw new BackendError('This install is not registered.', 404);
    return device;
  }

  function nextNews(signal: AbortSignal | undefined): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(wake, polledAt + cycle - clock());
      function wake(): void {
        clearTimeout(timer);
        waiting.delete(wake);
        signal?.removeEventListener('abort', wake);
        resolve();
      }
      waiting.add(wake);
      signal?.addEventListener('abort', wake);
    });
  }

  return {
    poll,
    regions: async () => ({
      data: [setup.region],
      server: { now: iso(clock()), replay: false, tileUrl: null, channels: [], webPushKey: null },
    }),
    async feed(regionId, name) {
      if (regionId !== setup.region.id) throw new BackendError(`There is no region "${regionId}".`, 404);
      pollIfDue();
      const feed = roads.feed(name);
      if (!feed) throw new BackendError(`No source of ${name} has answered.`, 503);
      return { ...feed, unreadable: 0 };
    },
    async incident(id) {
      pollIfDue();
      const detail = roads.detail(id);
      if (!detail) throw new BackendError('There is no such incident.', 404);
      return detail;
    },
    cameraImageTimes: async (_, ids) => ({ data: Object.fromEntries(ids.map((id) => [id, null])) }),
    async saveDevice({ id }, state) {
      pollIfDue();
      const device = devices.get(id) ?? new LocalDevice(roads, state);
      devices.set(id, device);
      device.replace(state, clock());
      wakeReaders();
      return { revision: state.revision, push: state.push ? 'unavailable' : 'none' };
    },
    async messages(install, { after, waitSeconds, signal }) {
      const { told } = deviceOf(install);
      const from = after?.startsWith(epoch) ? Number(after.slice(epoch.length)) : 0;
      pollIfDue();
      if (waitSeconds > 0 && told.length <= from && !signal?.aborted) await nextNews(signal);
      return { data: told.slice(from).map(({ message }) => message), cursor: epoch + told.length };
    },
    async sendTest(install) {
      const device = deviceOf(install);
      device.tell({ notice: testNotice(epoch + device.told.length, clock()), muted: false });
      wakeReaders();
    },
    async forgetDevice({ id }) {
      devices.delete(id);
    },
  };
}
