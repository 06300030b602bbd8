import { readFileSync } from 'node:fs';
import { z } from 'zod';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Plain HTTP would expose a push on the way, so it is for this machine only. */
function isOrigin(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname, origin, href } = new URL(text);
  return (
    href === `${origin}/` && (protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname)))
  );
}

const originSchema = z
  .string()
  .trim()
  .refine(isOrigin, 'must be an origin such as https://push.example.com (http:// only on loopback)')
  .transform((text) => new URL(text).origin);

const tlsOriginSchema = originSchema.refine((text) => text.startsWith('https:'), 'must start with https://');

const appleIdSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z\d]{10}$/, 'must be the 10 letters and digits that Apple shows');

function isContact(text: string): boolean {
  return /^(mailto:[^\s@]+@|https:\/\/)[^\s@/]+\.[a-z]{2,}(\/\S*)?$/i.test(text);
}

/** Each issue's path is the name of its setting. */
export const pushSettingsShape = {
  WEB_PUSH_EXTRA_ORIGINS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(originSchema))
    .default([]),
  WEB_PUSH_CONTACT: z
    .string()
    .trim()
    .overwrite((text) => (/^https?:/i.test(text) ? text : text.replace(/^(mailto:\s*)?/i, 'mailto:')))
    .refine(isContact, 'must be an email address or an https:// page, and not on localhost')
    .default('mailto:operator@example.com'),
  APNS_KEY_FILE: z.string().trim().optional(),
  APNS_KEY_ID: appleIdSchema.optional(),
  APNS_TEAM_ID: appleIdSchema.optional(),
  APNS_BUNDLE_ID: z
    .string()
    .trim()
    .regex(/^[\w-]+(\.[\w-]+)+$/, 'must be a bundle id such as com.example.roads')
    .optional(),
  APNS_URL: tlsOriginSchema.optional(),
  APNS_SANDBOX_URL: tlsOriginSchema.optional(),
  FCM_KEY_FILE: z.string().trim().optional(),
  FCM_URL: originSchema.default('https://fcm.googleapis.com'),
  PUSH_CA_FILE: z.string().trim().optional(),
};

export type PushSettings = z.infer<z.ZodObject<typeof pushSettingsShape>>;

/** Reads the file that a setting names. The error never quotes the file, which may hold a key. */
export function readSettingFile<T>(
  setting: keyof PushSettings,
  path: string,
  expected: string,
  parse: (text: string) => T,
): T {
  try {
    return parse(readFileSync(path, 'utf8'));
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `${setting} must be the path of ${expected}${syscall ? `, but can't be read (${code})` : ''}.`,
    );
  }
}
