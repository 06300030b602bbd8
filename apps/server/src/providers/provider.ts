import type { Bounds, FeedName, Reading, RoadNaming } from '@roads/core';

/** A provider's answer with a 2xx status. */
export interface Answer {
  body: Buffer;
  headers: Record<string, string | string[] | undefined>;
}

export interface Poll {
  /** Epoch milliseconds, on the replay clock if there is one. */
  now: number;
  /**
   * Fetches `url` and decodes the answer. On a 304 or an identical body it gives back what `decode` made last
   * time, so `decode` should do the costly work and must not depend on the time. Throws an `UpstreamError`
   * on anything but success; its message never holds the query string, where keys travel.
   */
  load<T>(url: string, decode: (answer: Answer) => T | Promise<T>): Promise<T>;
  /** Whether the source already has an event under this id, for a provider whose choice of id depends on it. */
  holds(eventId: string): boolean;
  /** Reports a value that the provider's mapping doesn't know. Each is logged once. */
  unknown(field: string, value: string): void;
}

/** One upstream resource with all its pages. It succeeds or fails alone. */
export interface Source {
  /** Unique in its region, and stable: stored state hangs on it. */
  id: string;
  /** As a traveller reads it when it is missing: "chain controls, district 3". */
  name: string;
  feeds: readonly FeedName[];
  /** `cycle` is every `POLL_SECONDS`; `catalogue` a multiple of it; `weather` every 15 minutes. */
  pace: 'cycle' | 'catalogue' | 'weather' | { seconds: number };
  /** Already in our shapes, so a later stamp is itself a change. */
  stampsAreChanges?: boolean;
  /** Until it first answers, a 404 means that it isn't served, and no feed counts it as missing. */
  optional?: boolean;
  /** The provider's limit, shared by the region's sources that name the same host. */
  rateLimit?: { calls: number; seconds: number };
  /** Throws when the poll failed: a failure is never an empty reading. */
  read(poll: Poll): Promise<Reading>;
}

/** What a provider is told about the region it serves. */
export interface Site {
  id: string;
  timeZone: string;
  bounds: Bounds;
  naming: RoadNaming;
  /** `<REGION>_API_KEY`; empty where none is needed. */
  apiKey: string;
}

export type Provider = (site: Site) => Source[];

export class UpstreamError extends Error {
  constructor(
    message: string,
    readonly status: number | null = null,
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
  }
}

export function textOf({ body }: Answer, encoding = 'utf-8'): string {
  return new TextDecoder(encoding).decode(body);
}

export function jsonOf(answer: Answer): unknown {
  return JSON.parse(textOf(answer));
}
