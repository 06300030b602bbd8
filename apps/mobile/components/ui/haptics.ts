import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

/** A light tick under the finger. A browser would buzz the whole phone instead, so it gets none. */
export function haptic(): void {
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
