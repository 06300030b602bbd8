import { z } from 'zod';
import { isTimeZone, toInstant } from '../time';
import { clockTimeSchema, positionFields, weekdaysSchema } from './common';
import { INCIDENT_TYPES, type IncidentType } from './events';

export const MAX_TRACKED = 100;
export const MAX_ROUTES = 200;
export const DEFAULT_ALERT_TYPES: IncidentType[] = INCIDENT_TYPES.filter((type) => type !== 'construction');

const ROUTE_ID = /^([a-z]+):\s*(I|US|SR)[\s-]*0*(\d{1,4}[A-Z]{0,2})$/i;
const PRINTABLE = /^\P{Cc}*$/u;

export const routeIdSchema = z
  .string()
  .trim()
  .regex(ROUTE_ID, 'must be a route id such as co:I-70, ca:US-50 or wa:SR-20')
  .overwrite((id) =>
    id.replace(
      ROUTE_ID,
      (_, region: string, system: string, number: string) =>
        `${region.toLowerCase()}:${system.toUpperCase()}-${number.toUpperCase()}`,
    ),
  );

export const eventIdSchema = z.string().trim().min(1).max(300).regex(PRINTABLE, 'must be printable text');

const placeSchema = z.object({
  name: z.string().max(120),
  ...positionFields,
  mile: z.number().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

const stretchSchema = z.object({ from: placeSchema, to: placeSchema });
export type Stretch = z.infer<typeof stretchSchema>;

export const routeOptionsSchema = z.object({
  direction: z.enum(['NB', 'SB', 'EB', 'WB']).nullish(),
  stretch: stretchSchema.nullish(),
  /** Also tell of conditions that turn worse, and of the route closing or reopening. */
  conditions: z.boolean().optional(),
});
export type RouteOptions = z.infer<typeof routeOptionsSchema>;

/** `days` are those on which the hours start. Equal times mean the whole day. */
const alertHoursSchema = z.object({
  days: weekdaysSchema,
  start: clockTimeSchema,
  end: clockTimeSchema,
});
export type AlertHours = z.infer<typeof alertHoursSchema>;

export const prefsSchema = z.object({
  enabled: z.boolean(),
  /** Those of My routes whose alerts are on. */
  routes: z.array(routeIdSchema).max(MAX_ROUTES, `an install can follow at most ${MAX_ROUTES} routes`),
  types: z.array(z.enum(INCIDENT_TYPES)).max(100).default(DEFAULT_ALERT_TYPES),
  quietStart: clockTimeSchema.nullable().default(null),
  quietEnd: clockTimeSchema.nullable().default(null),
  routeOptions: z.record(routeIdSchema, routeOptionsSchema).optional(),
  /** When route alerts are wanted; absent means always. Tracking ignores it. */
  alertHours: alertHoursSchema.nullish(),
});
export type NotificationPrefs = z.infer<typeof prefsSchema>;

export const pushRegistrationSchema = z.discriminatedUnion('channel', [
  z.object({
    channel: z.literal('apns'),
    token: z
      .string()
      .regex(/^[0-9a-f]{16,400}$/i, 'must be hexadecimal')
      .toLowerCase(),
    environment: z.enum(['development', 'production']).default('production'),
  }),
  z.object({
    channel: z.literal('fcm'),
    token: z.string().regex(/^[\w:.-]{16,1000}$/, 'must be an FCM token'),
  }),
  z.object({
    channel: z.literal('webpush'),
    subscription: z.object({
      endpoint: z.string().max(2000).regex(PRINTABLE, 'must be a URL'),
      keys: z.object({ p256dh: z.string().max(200), auth: z.string().max(100) }),
    }),
  }),
]);
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

const trackedSchema = z.object({
  incidentId: eventIdSchema,
  lastSeenUpdatedAt: z.iso.datetime({ offset: true }).overwrite((time) => toInstant(time) ?? time),
});

export const deviceStateSchema = z.object({
  revision: z.int().min(0),
  timeZone: z.string().max(64).refine(isTimeZone, 'must be an IANA zone such as America/Denver'),
  push: pushRegistrationSchema.nullable(),
  prefs: prefsSchema,
  tracked: z.array(trackedSchema).max(MAX_TRACKED, `an install can track at most ${MAX_TRACKED} incidents`),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;

export const deviceReceiptSchema = z.object({
  revision: z.int(),
  /**
   * Whether the server can wake this phone. `none`: no registration was sent. `unavailable`: its channel
   * has no keys or is paused. `rejected`: the push service refused the token for good, so make a new one.
   */
  push: z.enum(['ready', 'none', 'unavailable', 'rejected']),
});
export type DeviceReceipt = z.infer<typeof deviceReceiptSchema>;

/** The token or endpoint that a push is sent to. */
export function addressOf(registration: PushRegistration): string {
  return registration.channel === 'webpush' ? registration.subscription.endpoint : registration.token;
}
