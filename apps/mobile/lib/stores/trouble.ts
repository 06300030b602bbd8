import { create } from 'zustand';

const TROUBLE_WORDS = {
  unread: "Your saved data couldn't be read. Changes are held until it can be.",
  newer: 'Your saved data is from a newer version of the app. Update the app to save changes.',
  unsaved: "Your last change couldn't be saved. Free some space on this device, then retry.",
};

export interface StorageTrouble {
  message: string;
  retry: () => void;
}

const useTroubles = create<Record<string, StorageTrouble | undefined>>(() => ({}));

export function reportTrouble(key: string, kind: keyof typeof TROUBLE_WORDS, retry: () => void): void {
  useTroubles.setState({ [key]: { message: TROUBLE_WORDS[kind], retry } });
}

export function clearTrouble(key: string): void {
  if (useTroubles.getState()[key]) useTroubles.setState({ [key]: undefined });
}

/** The first reason, if any, why the user's changes aren't reaching the disk. */
export function useStorageTrouble(): StorageTrouble | undefined {
  return useTroubles((troubles) => Object.values(troubles).find(Boolean));
}
