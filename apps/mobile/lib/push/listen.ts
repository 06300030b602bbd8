import type { Message } from '@roads/core';
import { backend, type Install, statusOf } from '@/lib/api';
import { now } from '@/lib/clock/now';
import { useInbox } from './inbox';
import { useLink } from './link';
import { receive, showBanner } from './receive';
import { sendState } from './sync';

const WAIT_SECONDS = 25;
const SHORTEST_PAUSE = 1000;
const LONGEST_PAUSE = 30_000;
const CLOCK_SLACK = 5000;

function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(done, signal.aborted ? 0 : ms);
    function done(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', done);
      resolve();
    }
    signal.addEventListener('abort', done);
  });
}

/** Holds a request open for this install's messages until `signal` aborts. */
export async function listenForMessages(install: Install, signal: AbortSignal): Promise<void> {
  const openedAt = now() - CLOCK_SLACK;
  /** Where pushes work, the system showed what came while the app was closed, and a test is for it to show. */
  const isOursToShow = ({ kind, createdAt }: Message): boolean =>
    useLink.getState().accepted?.push !== 'ready' || (kind !== 'test' && Date.parse(createdAt) >= openedAt);
  let [failures, waitSeconds] = [0, 0];
  while (!signal.aborted) {
    try {
      const { cursor: after } = useInbox.getState();
      const { data, cursor } = await backend.messages(install, { after, waitSeconds, signal });
      if (signal.aborted) return;
      showBanner(receive(data).filter(isOursToShow));
      if (cursor !== after) useInbox.setState({ cursor });
      if (useLink.getState().isDeaf) useLink.setState({ isDeaf: false });
      if (failures > 0 && useLink.getState().unsent) void sendState({ again: true });
      if (data.length === 0 && waitSeconds > 0) await pause(SHORTEST_PAUSE, signal);
      [failures, waitSeconds] = [0, WAIT_SECONDS];
    } catch (error) {
      if (signal.aborted) return;
      useLink.setState({ isDeaf: true });
      if (statusOf(error) === 401 || statusOf(error) === 404) await sendState({ again: true });
      // Spread out, so that a restarted server isn't met by every phone at once.
      await pause(
        Math.min(SHORTEST_PAUSE * 2 ** failures, LONGEST_PAUSE) * (0.5 + Math.random() / 2),
        signal,
      );
      [failures, waitSeconds] = [failures + 1, 0];
    }
  }
}
