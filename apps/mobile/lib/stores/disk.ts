import AsyncStorage from '@react-native-async-storage/async-storage';

export const USER_PREFIX = 'user/';
export const CACHE_PREFIX = 'cache/';

export async function cacheKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX));
}

export async function eraseCache(): Promise<void> {
  await AsyncStorage.multiRemove(await cacheKeys());
}

/** On a full disk the cache makes way: it can be fetched again, and the user's own data can't. */
export async function writeUserData(key: string, text: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, text);
  } catch {
    await eraseCache();
    await AsyncStorage.setItem(key, text);
  }
}

/** Undefined for text that is absent or isn't JSON. */
export function parseStored(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
