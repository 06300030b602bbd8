import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { parseStored, USER_PREFIX, writeUserData } from './disk';
import { onChangedElsewhere } from './other-windows';
import { salvage } from './salvage';
import { clearTrouble, reportTrouble } from './trouble';

interface SavedStoreOptions<T> {
  name: string;
  version: number;
  schema: z.ZodType<T>;
  defaults: NoInfer<T>;
}

/** `loaded` turns true once the stored state is in, and stays false while it can't be read. */
export type Saved<T> = T & { loaded: boolean };

export type SavedStore<T> = UseBoundStore<StoreApi<Saved<T>>> & {
  /** Settles when the first read has been tried. */
  ready: Promise<void>;
};

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() });

/**
 * A zustand store of the user's own data, saved after every `setState`. Changes made before the stored
 * state is in are applied again on top of it, so change a list with `setState((state) => …)`.
 */
export function createSavedStore<T extends object>({
  name,
  version,
  schema,
  defaults,
}: SavedStoreOptions<T>): SavedStore<T> {
  type State = Saved<T>;
  const key = USER_PREFIX + name;
  const store = create<State>(() => ({ ...defaults, loaded: false }));
  const set = store.setState;
  let early: (Partial<State> | ((state: State) => Partial<State>))[] = [];
  let isNewer = false;
  let turn = Promise.resolve();

  const inTurn = (task: () => Promise<void>): Promise<void> => (turn = turn.then(task));

  async function read(): Promise<T> {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return defaults;
    const stored = envelopeSchema.safeParse(parseStored(text)).data;
    isNewer = stored !== undefined && stored.version > version;
    if (!isNewer && !schema.safeParse(stored?.state).success) {
      // What can't be used is set aside, since the next save replaces it.
      await writeUserData(`${key}.damaged`, text).catch(() => undefined);
    }
    return salvage(schema, stored?.state, defaults) ?? defaults;
  }

  async function save(): Promise<void> {
    if (isNewer) return reportTrouble(key, 'newer', () => void inTurn(load));
    const { loaded: _, ...state } = store.getState();
    try {
      await writeUserData(key, JSON.stringify({ version, state }));
      clearTrouble(key);
    } catch {
      reportTrouble(key, 'unsaved', () => void inTurn(save));
    }
  }

  async function load(): Promise<void> {
    const stored = await read().catch(() => undefined);
    if (!stored) return reportTrouble(key, 'unread', () => void inTurn(load));
    const changes = early;
    early = [];
    set(
      changes.reduce<State>(
        (state, change) => ({ ...state, ...(typeof change === 'function' ? change(state) : change) }),
        { ...stored, loaded: true },
      ),
    );
    clearTrouble(key);
    if (changes.length > 0 || isNewer) await save();
  }

  const setState = (change: (typeof early)[number]): void => {
    const before = store.getState();
    if (!before.loaded) early.push(change);
    set(change);
    if (store.getState() !== before) void inTurn(() => (store.getState().loaded ? save() : load()));
  };

  onChangedElsewhere(key, () => void inTurn(load));
  return Object.assign(store, { setState, ready: inTurn(load) });
}
