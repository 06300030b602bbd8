import type {
  DeviceReceipt,
  DeviceState,
  EventDetail,
  FeedAnswer,
  FeedName,
  ImageTimes,
  MessagePage,
  RegionList,
} from '@roads/core';

export interface Install {
  id: string;
  secret: string;
}

/** `unreadable` counts the rows left out because this version of the app can't read them. */
export type FeedReply<F extends FeedName> = FeedAnswer<F> & { unreadable: number };

export interface MessageQuery {
  after: string | null;
  waitSeconds: number;
  signal?: AbortSignal;
}

/** All that the app asks of a server. Every method rejects with a `BackendError`. */
export interface Backend {
  regions(): Promise<RegionList>;
  feed<F extends FeedName>(regionId: string, name: F, since: string | null): Promise<FeedReply<F>>;
  incident(id: string): Promise<EventDetail>;
  cameraImageTimes(regionId: string, ids: readonly string[]): Promise<ImageTimes>;
  saveDevice(install: Install, state: DeviceState): Promise<DeviceReceipt>;
  messages(install: Install, query: MessageQuery): Promise<MessagePage>;
  sendTest(install: Install): Promise<void>;
  forgetDevice(install: Install): Promise<void>;
}

export class BackendError extends Error {
  constructor(
    message: string,
    /** The HTTP status; null when no answer came. */
    readonly status: number | null,
    /** With 409: the revision that the server holds. */
    readonly revision?: number,
  ) {
    super(message);
  }
}

export function statusOf(error: unknown): number | null {
  return error instanceof BackendError ? error.status : null;
}
