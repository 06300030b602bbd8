import { resolve } from 'node:path';
import { explain, toInstant } from '@roads/core';
import { z } from 'zod';
import { NOAA_URLS, type NoaaUrls } from './providers/noaa';
import { type PushSettings, pushSettingsShape } from './push/settings';
import { REGION_ROWS } from './regions/table';

const ROLES = ['serve', 'poll', 'send'] as const;
export type Role = (typeof ROLES)[number];

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | undefined;
  webDir: string | undefined;
  roles: readonly Role[];
  pollSeconds: number;
  /** By region id. */
  apiKeys: Record<string, string>;
  standInUrl: string | undefined;
  mirrorUrl: string | undefined;
  clockStart: number | undefined;
  rateLimitPerMinute: number;
  /** The addresses of the proxies whose `X-Forwarded-For` is believed. */
  trustProxy: string[];
  tileUrl: string | null;
  contact: string | undefined;
  logLevel: string;
  noaaUrls: NoaaUrls;
  push: PushSettings;
}

const webUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const baseUrl = webUrl.transform((url) => url.replace(/\/+$/, ''));
const list = z.string().transform((text) =>
  text
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean),
);
const numberIn = (least: number, most: number): z.ZodCoercedNumber => {
  const error = `must be a number from ${least} to ${most}`;
  return z.coerce.number(error).min(least, error).max(most, error);
};

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: numberIn(0, 65535).int('must be a whole number').default(8080),
    DATA_DIR: z.string().optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')
      .optional(),
    WEB_DIR: z.string().optional(),
    ROLE: list
      .pipe(z.array(z.enum([...ROLES, 'all'], 'must be all, or any of serve, poll and send')).min(1))
      .default(['all']),
    POLL_SECONDS: numberIn(0.01, 86_400).default(120),
    STAND_IN_URL: baseUrl.optional(),
    FEED_MIRROR_URL: baseUrl.optional(),
    CLOCK_START: z
      .string()
      .refine((text) => toInstant(text) !== null, 'must be a time such as 2024-11-08T23:55:00Z')
      .optional(),
    RATE_LIMIT_PER_MINUTE: numberIn(1, 1e12).int('must be a whole number').default(600),
    TRUST_PROXY: list
      .pipe(
        z.array(
          z.union(
            [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
            'must list addresses, CIDR ranges or "loopback"',
          ),
        ),
      )
      .default([]),
    TILE_URL: z
      .string()
      .regex(/^https?:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/, 'must be a URL with {z}, {x} and {y}')
      .optional(),
    CONTACT: z
      .string()
      .regex(/^[ -~]+$/, 'must be plain ASCII, such as an e-mail address')
      .optional(),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
      .default('info'),
    NOAA_ALERTS_URL: webUrl.default(NOAA_URLS.alerts),
    NOAA_SNOWFALL_URL: webUrl.default(NOAA_URLS.snowfall),
    NOAA_RADAR_URL: webUrl.default(NOAA_URLS.radar),
    NOAA_SEVERITY_URL: webUrl.default(NOAA_URLS.severityIndex),
    NOAA_SEVERITY_IMAGE_URL: webUrl.default(NOAA_URLS.severityImage),
  })
  .refine((env) => !env.CLOCK_START || env.FEED_MIRROR_URL, {
    path: ['CLOCK_START'],
    error: 'needs FEED_MIRROR_URL, since live feeds cannot be replayed',
  })
  .refine(
    (env) => env.DATABASE_URL || env.ROLE.includes('all') || ROLES.every((role) => env.ROLE.includes(role)),
    {
      path: ['ROLE'],
      error: 'needs DATABASE_URL, since only PostgreSQL is shared between processes',
    },
  );

function parsed<T>(schema: z.ZodType<T>, values: unknown): T {
  const result = schema.safeParse(values);
  if (!result.success) throw new Error(`Bad setting. ${explain(result.error)}`);
  return result.data;
}

/** Reads the environment. A blank variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const env = parsed(environmentSchema, given);
  const clockStart = env.CLOCK_START === undefined ? undefined : Date.parse(toInstant(env.CLOCK_START) ?? '');
  return {
    host: env.HOST,
    port: env.PORT,
    // A replay gets a store of its own, so that a recording never mixes with live data.
    dataDir: resolve(env.DATA_DIR ?? (clockStart === undefined ? 'data' : `data/replay-${clockStart}`)),
    databaseUrl: env.DATABASE_URL,
    webDir: env.WEB_DIR && resolve(env.WEB_DIR),
    roles: ROLES.filter((role) => env.ROLE.includes(role) || env.ROLE.includes('all')),
    pollSeconds: env.POLL_SECONDS,
    apiKeys: Object.fromEntries(
      REGION_ROWS.flatMap(({ id }) => {
        const key = given[`${id.toUpperCase()}_API_KEY`];
        return key ? [[id, key]] : [];
      }),
    ),
    standInUrl: env.STAND_IN_URL,
    mirrorUrl: env.FEED_MIRROR_URL,
    clockStart,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    trustProxy: env.TRUST_PROXY,
    tileUrl: env.TILE_URL ?? null,
    contact: env.CONTACT,
    logLevel: env.LOG_LEVEL,
    noaaUrls: {
      alerts: env.NOAA_ALERTS_URL,
      snowfall: env.NOAA_SNOWFALL_URL,
      radar: env.NOAA_RADAR_URL,
      severityIndex: env.NOAA_SEVERITY_URL,
      severityImage: env.NOAA_SEVERITY_IMAGE_URL,
    },
    push: parsed(z.object(pushSettingsShape), given),
  };
}

/** The product's clock, which a replay sets back. Leases and retries use the real one. */
export function clockFor({ clockStart }: Pick<Settings, 'clockStart'>): () => number {
  const shift = clockStart === undefined ? 0 : clockStart - Date.now();
  return () => Date.now() + shift;
}
