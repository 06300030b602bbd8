import type { DeviceReceipt, DeviceState } from '@roads/core';
import { backend, BackendError, type Install, statusOf } from '@/lib/api';
import { phoneZone } from '@/lib/clock/now';
import { useMyRoutes } from '@/lib/stores/my-routes';
import { useInbox } from './inbox';
import { loadInstall, newInstall } from './install';
import { useDevice, useLink } from './link';
import { currentPrefs, useAlertPrefs } from './prefs';
import { useTracking } from './tracking';

type State = Omit<DeviceState, 'revision'>;

export const SENT_STORES = [useAlertPrefs, useMyRoutes, useTracking, useDevice];
const MOST_ATTEMPTS = 4;
/** A gateway's way of saying that the server is away, which is no refusal. */
const AWAY = [408, 502, 503, 504];

let lastSent: string | null = null;
let turn: Promise<unknown> = Promise.resolve();

function inTurn<T>(task: () => Promise<T>): Promise<T> {
  const done = turn.then(task);
  turn = done.catch(() => undefined);
  return done;
}

function currentState(): State {
  const tracked = useTracking
    .getState()
    .tracked.map(({ incidentId, lastSeenUpdatedAt }) => ({ incidentId, lastSeenUpdatedAt }));
  return { timeZone: phoneZone(), push: useDevice.getState().registration, prefs: currentPrefs(), tracked };
}

async function put(
  install: Install,
  state: State,
  attempt = 1,
): Promise<{ install: Install } & DeviceReceipt> {
  const revision = useDevice.getState().revision + 1;
  useDevice.setState({ revision });
  try {
    return { install, ...(await backend.saveDevice(install, { ...state, revision })) };
  } catch (error) {
    if (!(error instanceof BackendError) || attempt === MOST_ATTEMPTS) throw error;
    if (error.status === 409 && error.revision !== undefined) {
      useDevice.setState({ revision: error.revision });
      return put(install, state, attempt + 1);
    }
    if (error.status === 401) {
      useInbox.setState({ cursor: null });
      return put(await newInstall(), state, attempt + 1);
    }
    // A push service that the server won't use must not cost the user their tracking.
    if (error.status === 400 && state.push) return put(install, { ...state, push: null }, attempt + 1);
    throw error;
  }
}

function refusalIn(error: unknown): string | null {
  if (!(error instanceof BackendError)) return "This device's secure storage couldn't be used.";
  return error.status === null || AWAY.includes(error.status) ? null : error.message;
}

interface SendOptions {
  /** Send it even if the server should have it already, which heals one that lost its data. */
  again?: boolean;
  /** Register even with nothing to follow. */
  evenIfEmpty?: boolean;
  installId?: string;
}

async function send({ again, evenIfEmpty, installId }: SendOptions): Promise<void> {
  await Promise.all(SENT_STORES.map(({ ready }) => ready));
  // Defaults that stand in for unread data would erase what the server holds.
  if (!SENT_STORES.every((store) => store.getState().loaded)) return;
  const state = currentState();
  const text = JSON.stringify(state);
  const follows = state.prefs.enabled && state.prefs.routes.length + state.tracked.length > 0;
  const isWanted = follows || evenIfEmpty || useDevice.getState().revision > 0;
  if (text === lastSent && !again) return;
  lastSent = text;
  try {
    const stored = await loadInstall(installId);
    if (!isWanted) return;
    const { install, push } = await put(stored, state);
    useLink.setState({ accepted: { install, push }, unsent: null });
  } catch (error) {
    useLink.setState({ unsent: { refusal: refusalIn(error) } });
  }
}

/** Sends the install's whole state. It never rejects: the outcome is in `useLink`. */
export function sendState(options: SendOptions = {}): Promise<void> {
  return inTurn(() => send(options));
}

/** Resolves to false when the server couldn't be asked for one. */
export async function sendTestNotification(): Promise<boolean> {
  await sendState({ again: true, evenIfEmpty: true });
  const { accepted, unsent } = useLink.getState();
  if (!accepted || unsent) return false;
  return backend.sendTest(accepted.install).then(
    () => true,
    () => false,
  );
}

/**
 * Has the server forget this install, and turns notifications off so that nothing is sent to it again.
 * Routes and tracking stay on the phone. Rejects, with nothing changed, if the server couldn't be told.
 */
export function deleteMyData(): Promise<void> {
  return inTurn(async () => {
    await backend.forgetDevice(await loadInstall()).catch((error: unknown) => {
      if (statusOf(error) !== 401) throw error;
    });
    useLink.setState({ accepted: null, unsent: null, isDeaf: false });
    useDevice.setState({ revision: 0 });
    useAlertPrefs.setState({ enabled: false });
    useInbox.setState({ cursor: null });
    await newInstall();
  });
}
