import type { PushRegistration } from '@roads/core';

export type Permission = 'undetermined' | 'granted' | 'denied' | 'unsupported';

export interface SystemEvents {
  /** A push reached the open app. False means that it has been shown already. */
  onPush: (payload: unknown) => boolean;
  onTap: (payload: unknown) => void;
  onRegistration: (registration: PushRegistration) => void;
}

/** The system's own way of waking the app: APNs, FCM or Web Push. */
export interface SystemChannel {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** `renew` drops the present registration first. Null when there is nothing to register with. */
  register(options: { webPushKey: string | null; renew: boolean }): Promise<PushRegistration | null>;
  /** Also reports a tap that launched the app. */
  listen(events: SystemEvents): () => void;
  /** Null where the system's settings can't be opened for the user. */
  openSettings: (() => void) | null;
}
