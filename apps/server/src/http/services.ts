import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Store } from '../db/store';
import type { Devices } from '../devices/devices';
import type { Inbox } from '../devices/inbox';
import type { RegionFeeds } from '../feeds/region-feeds';
import type { Metrics } from '../metrics';
import type { Push } from '../push';
import type { Settings } from '../settings';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What the routes call. */
export interface Services {
  settings: Settings;
  now: () => number;
  store: Store;
  /** By region id. */
  regions: ReadonlyMap<string, RegionFeeds>;
  devices: Devices;
  inbox: Inbox;
  push: Push;
  metrics: Metrics;
}
