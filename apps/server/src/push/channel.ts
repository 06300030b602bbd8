import { createHash } from 'node:crypto';
import { type Message, type PushChannel, type PushRegistration, subjectOf } from '@roads/core';

export const REQUEST_TIMEOUT = 15_000;

/** What a push service's answer means. `reason` is a status and code: never a token, an endpoint or a body. */
export type Outcome =
  | { result: 'sent' }
  /** Try again, with a backoff that starts at `firstWait` and is never less than `retryAfter`. */
  | { result: 'retry'; reason: string; firstWait: number; retryAfter?: number | undefined }
  /** The address is dead, since the time given or else since the attempt began. */
  | { result: 'rejected'; reason: string; deadSince?: number | undefined }
  /** The address is dead, unless our settings are wrong, which reads the same. */
  | { result: 'doubted'; reason: string }
  /** Our credentials were refused. Unless that is `certain`, one odd address may have caused it. */
  | { result: 'refused'; reason: string; certain: boolean }
  /** This message can't be sent, and the address isn't at fault. */
  | { result: 'failed'; reason: string };

export const SENT: Outcome = { result: 'sent' };

export type RegistrationOn<C extends PushChannel> = Extract<PushRegistration, { channel: C }>;

/** One way of waking a phone. It is only ever given registrations of its own kind. */
export interface Channel<R extends PushRegistration = PushRegistration> {
  name: R['channel'];
  /** For each of its services. */
  mostInFlight: number;
  /** The host, or family of hosts, that serves a registration; null if we may not send there. */
  serviceOf(registration: R): string | null;
  /** Packs a message once for all who get it. It is of no use after `expiresAt`. */
  pack(message: Message, expiresAt: number): { send(registration: R): Promise<Outcome> };
  close(): Promise<void>;
}

/** 32 hex digits suit an APNs collapse id, an FCM tag and a Web Push topic alike. */
export function collapseIdOf(message: Message): string {
  return createHash('sha256').update(subjectOf(message)).digest('hex').slice(0, 32);
}

/** The payload of the whole message, or of the message without its incident when that would pass `limit` bytes. */
export function payloadWithin<T>(limit: number, message: Message, payloadOf: (message: Message) => T): T {
  const whole = payloadOf(message);
  const fits = Buffer.byteLength(JSON.stringify(whole)) <= limit;
  return fits || message.kind !== 'incident' ? whole : payloadOf({ ...message, incident: null });
}

export function secondsUntil(time: number): number {
  return Math.max(1, Math.ceil((time - Date.now()) / 1000));
}

/** The code under `field` in a service's JSON answer. Anything but a plain word is left out, as it will be logged. */
export function reasonCode(body: string, field: 'reason' | 'errorCode'): string {
  return new RegExp(`"${field}"\\s*:\\s*"([A-Za-z_]{1,40})"`).exec(body)?.[1] ?? '';
}

/** A request that got no answer. Only the error's code is kept, since its message may quote the URL. */
export function unanswered(error: unknown): Outcome {
  const { code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
  return { result: 'retry', reason: code ?? 'no answer', firstWait: 1000 };
}
