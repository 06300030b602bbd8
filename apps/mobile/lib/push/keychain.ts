import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'install';
/** A backup restored to a second phone must not make the two one install. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readKeychain = (): Promise<string | null> => getItemAsync(KEY, OPTIONS);
export const writeKeychain = (text: string): Promise<void> => setItemAsync(KEY, text, OPTIONS);
