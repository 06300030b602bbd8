import { z } from 'zod';
import { boundsSchema, instantSchema } from './common';
import { segmentSchema } from './conditions';
import { roadEventSchema } from './events';
import { cameraSchema, plowSchema } from './roadside';
import { radarSchema, severityIndexSchema, snowfallSchema, weatherAlertSchema } from './weather';

const routeSchema = z.object({
  id: z.string(),
  label: z.string(),
  group: z.enum(['interstate', 'us', 'state']),
});
export type Route = z.infer<typeof routeSchema>;

export const FEED_ROWS = {
  incidents: roadEventSchema,
  conditions: segmentSchema,
  'planned-events': roadEventSchema,
  cameras: cameraSchema,
  plows: plowSchema,
  routes: routeSchema,
  'weather-alerts': weatherAlertSchema,
  snowfall: snowfallSchema,
  radar: radarSchema,
  'severity-index': severityIndexSchema,
} as const;
export type FeedName = keyof typeof FEED_ROWS;
export type FeedRow<F extends FeedName> = z.infer<(typeof FEED_ROWS)[F]>;
export const FEED_NAMES = Object.keys(FEED_ROWS) as [FeedName, ...FeedName[]];
export const WEATHER_FEEDS: readonly FeedName[] = ['weather-alerts', 'snowfall', 'radar', 'severity-index'];

export const freshnessSchema = z.object({
  /** The provider's last good poll: the oldest, among the sources that have answered. */
  asOf: instantSchema,
  /** Three missed cycles after `asOf`. */
  staleAfter: instantSchema,
  /** No source is failing or collapsed. */
  complete: z.boolean(),
  /** The names of the sources that are failing. */
  missing: z.array(z.string()),
});
export type Freshness = z.infer<typeof freshnessSchema>;

export const feedHeaderSchema = freshnessSchema.extend({ version: z.string() });
export type FeedHeader = z.infer<typeof feedHeaderSchema>;
export type Feed<F extends FeedName> = FeedHeader & { data: FeedRow<F>[] };
export type FeedChanges<F extends FeedName> = FeedHeader & { changed: FeedRow<F>[]; removed: string[] };
/** The answer to a feed request: changes if `since` named a known version, else the whole feed. */
export type FeedAnswer<F extends FeedName> = Feed<F> | FeedChanges<F>;

export const regionSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  bounds: boundsSchema,
  /** A feed that the agency doesn't publish is left out. */
  feeds: z.array(z.string()),
  credit: z.string(),
  sample: z.boolean(),
  country: z.enum(['US', 'CA']),
  /** The region to ask for nationwide `weather-alerts` and `snowfall`; null where there is none. */
  nationId: z.string().nullable(),
  pollSeconds: z.number(),
});
export type Region = z.infer<typeof regionSchema>;

export const PUSH_CHANNELS = ['apns', 'fcm', 'webpush'] as const;
export type PushChannel = (typeof PUSH_CHANNELS)[number];

export const regionListSchema = z.object({
  data: z.array(regionSchema),
  server: z.object({
    now: instantSchema,
    /** The clock was set back to replay a recording, and the app follows it. */
    replay: z.boolean(),
    /** Base map tiles for the web app, if the operator has any. */
    tileUrl: z.string().nullable(),
    /** The channels that are set up and not paused. */
    channels: z.array(z.string()),
    webPushKey: z.string().nullable(),
  }),
});
export type RegionList = z.infer<typeof regionListSchema>;

/** The region that an incident, route or camera id belongs to. */
export function regionOf(id: string): string {
  return id.split(':', 1)[0] ?? '';
}
