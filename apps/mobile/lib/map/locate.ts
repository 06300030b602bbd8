import type { LatLon } from '@roads/core';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export type Fix = LatLon | 'denied' | 'unknown';

/** In a canyon a fix may never come. */
const PATIENCE = 15_000;

/** Asks once, when the traveler taps. The position never leaves the device. */
export async function locate(): Promise<Fix> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const position = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
      new Promise<null>((resolve) => (timer = setTimeout(resolve, PATIENCE, null))),
    ]);
    return position ? [position.coords.latitude, position.coords.longitude] : 'unknown';
  } catch {
    return 'unknown';
  } finally {
    clearTimeout(timer);
  }
}
