import type { FeedName, Message, PushChannel } from '@roads/core';
import type { Generated, Kysely } from 'kysely';

/**
 * Times are epoch milliseconds and flags are 0 or 1, which both engines store alike. A time is on the
 * product's clock, which a replay sets back, unless it is marked "real".
 */
export interface Tables {
  /** The store's epoch and the Web Push keys. */
  meta: { key: string; value: string };

  regions: {
    id: string;
    /** Real, like the rest of this row's times. */
    read_at: Generated<number>;
    wanted_at: Generated<number>;
    wanted_since: Generated<number>;
    /** The poller that holds the region's sources. */
    holder: string | null;
    lease_until: Generated<number>;
  };

  /** `seq` counts changes to a feed's listings. Removals up to `pruned_seq` have been forgotten. */
  feeds: { region: string; feed: FeedName; seq: number; pruned_seq: number };

  sources: {
    /** `<region>/<source>` */
    id: string;
    region: string;
    /** Counts attempts, so that a poller which lost its lease can't commit over its successor. */
    attempts: number;
    /** JSON of core's `Health`. */
    health: string;
    /** Real. */
    attempted_at: number;
    /** Real: not before this, by the provider's `Retry-After`. */
    retry_at: number;
    state: 'good' | 'failing' | 'unserved';
  };

  /** What reconcile remembers. `entry` is JSON of core's `Entry`. */
  records: { source: string; key: string; topic: string | null; ended_at: number | null; entry: string };

  /** What the feeds serve. `json` is null once the row has left the feed. */
  listings: {
    region: string;
    feed: FeedName;
    id: string;
    seq: number;
    json: string | null;
    changed_at: number;
  };

  history: { event_id: string; at: string; entry: string };

  /** Found by a poll and not yet queued for everyone. Installs up to `progress` have been done. */
  announcements: {
    id: Generated<number>;
    source: string;
    /** The incident or route whose followers it may concern. */
    audience: string;
    data: string;
    found_at: number;
    progress: number;
  };

  installs: {
    id: Generated<number>;
    uuid: string;
    secret_hash: string;
    revision: number;
    /** Of the last state saved, so that a resend writes nothing. */
    state_hash: string;
    time_zone: string;
    /** The token or endpoint. It belongs to one install. */
    address: string | null;
    /** JSON of core's `PushRegistration`. */
    push: string | null;
    /** Real: when the phone last sent this registration. */
    registered_at: number;
    /** Real: when the push service refused the address for good. */
    rejected_at: number | null;
    /** Real. */
    seen_at: number;
  };

  /** Each distinct core `Listener`, stored once, so that a rule runs once for all who share it. */
  listeners: { id: Generated<number>; hash: string; data: string; used_at: number };

  /** An install whose master switch is off has no rows here or in `tracked`. */
  subscriptions: {
    route_id: string;
    install: number;
    listener: number;
    channel: PushChannel | null;
    chosen_at: number;
  };

  tracked: {
    incident_id: string;
    install: number;
    listener: number;
    channel: PushChannel | null;
    /** The event's `updatedAt` as the install last saw it; empty once told that an unknown id ended. */
    seen_at: string;
    /** Set while no source knows the id. */
    unknown_since: number | null;
  };

  /** `data` is JSON of core's `Notice`, and `key` is its message's id. */
  notices: {
    id: Generated<number>;
    key: string;
    topic: string;
    reason: Message['reason'];
    created_at: number;
    data: string;
  };

  /** Every install's history. Ids follow commit order. */
  messages: { id: Generated<number>; install: number; notice: number; muted: number };

  /** Pushes not yet sent: one for each install and subject, the newest. */
  outbox: {
    install: number;
    subject: string;
    notice: number;
    channel: PushChannel;
    /** 0 for a full closure, which goes first; else 1. */
    priority: number;
    /** Real: not before this. */
    due_at: number;
    attempts: number;
    /** Empty at first. Names a push service once the row is set aside to wait for that service alone. */
    queue: Generated<string>;
    /** The sender that has the row, until `due_at`. */
    holder: number | null;
  };
}

export type Sql = Kysely<Tables>;
