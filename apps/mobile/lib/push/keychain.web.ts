import AsyncStorage from '@react-native-async-storage/async-storage';
import { USER_PREFIX, writeUserData } from '@/lib/stores/disk';

/** A browser has no keychain, so the origin's own storage holds it. */
const KEY = `${USER_PREFIX}install`;

export const readKeychain = (): Promise<string | null> => AsyncStorage.getItem(KEY);
export const writeKeychain = (text: string): Promise<void> => writeUserData(KEY, text);
