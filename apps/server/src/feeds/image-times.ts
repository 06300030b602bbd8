import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import { cameraSchema, type ImageTimes, MINUTE, toInstant } from '@roads/core';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';
import { Agent, buildConnector, fetch } from 'undici';
import { onMirror, userAgent } from '../outgoing';
import type { Settings } from '../settings';
import type { Snapshot } from './edition';

const TIMEOUT_MS = 2500;
const CONNECTIONS_PER_HOST = 8;
const MOST_UNDER_WAY = 400;
const REMEMBERED = 20_000;
/** A time further ahead than this comes from a wrong clock, and would make any picture look new. */
const CLOCK_SLACK = 5 * MINUTE;
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(text: string): boolean {
  if (isIP(text) === 0) return false;
  const address = ipaddr.parse(text);
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

const notPublic = (): Error => new Error('not a public address');

/** Judges the very addresses that the socket will use, so a name can't change between check and connection. */
const lookupPublic: LookupFunction = (hostname, options, done) =>
  lookup(hostname, options, (error, found, family) => {
    if (error) return done(error, found, family);
    const addresses = typeof found === 'string' ? [found] : found.map(({ address }) => address);
    done(addresses.every(isPublicAddress) ? null : notPublic(), found, family);
  });

function publicConnector(): buildConnector.connector {
  const connect = buildConnector({ lookup: lookupPublic, timeout: TIMEOUT_MS });
  // A literal address never reaches the resolver.
  return (target, done) =>
    isIP(target.hostname) !== 0 && !isPublicAddress(target.hostname)
      ? done(notPublic(), null)
      : connect(target, done);
}

/** Reads when cameras' images were last modified, asking each image's host at most once a minute. */
export class ImageTimeReader {
  private readonly agent: Agent;
  private readonly times = new LRUCache<string, Promise<string | null>>({ max: REMEMBERED, ttl: MINUTE });
  private underWay = 0;

  constructor(
    private readonly settings: Pick<Settings, 'mirrorUrl' | 'contact'>,
    private readonly now: () => number,
  ) {
    // The mirror is the operator's own choice, so it may be at any address.
    const connect = settings.mirrorUrl === undefined ? publicConnector() : undefined;
    this.agent = new Agent({ connections: CONNECTIONS_PER_HOST, connect });
  }

  /** Takes ids, never addresses, so only an image that the feed lists is ever asked for. */
  async read(cameras: Snapshot['rows'] | undefined, ids: string[]): Promise<ImageTimes> {
    const entries = ids.map(async (id) => {
      const json = cameras?.get(id)?.json;
      return [id, json ? await this.timeOf(cameraSchema.parse(JSON.parse(json)).imageUrl) : null] as const;
    });
    return { data: Object.fromEntries(await Promise.all(entries)) };
  }

  close(): Promise<void> {
    return this.agent.destroy();
  }

  private async timeOf(url: string): Promise<string | null> {
    const known = this.times.get(url);
    if (known) return known;
    if (!/^https?:/i.test(url) || this.underWay >= MOST_UNDER_WAY) return null;
    this.underWay += 1;
    const time = this.ask(url)
      .catch(() => null)
      .finally(() => (this.underWay -= 1));
    this.times.set(url, time);
    return time;
  }

  private async ask(url: string): Promise<string | null> {
    const { mirrorUrl, contact } = this.settings;
    const { ok, headers } = await fetch(mirrorUrl === undefined ? url : onMirror(mirrorUrl, url), {
      method: 'HEAD',
      redirect: 'manual',
      headers: { 'user-agent': userAgent(contact) },
      dispatcher: this.agent,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const time = ok ? toInstant(headers.get('last-modified')) : null;
    return time !== null && Date.parse(time) <= this.now() + CLOCK_SLACK ? time : null;
  }
}
