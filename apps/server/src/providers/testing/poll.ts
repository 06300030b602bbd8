import type { Poll, Site } from '../provider';

type Reply = string | Buffer | object | { body: string | Buffer; headers: Record<string, string> };

/** A poll that answers from `reply` with no network. An object without `headers` is sent as JSON. */
export function fakePoll(now: string, reply: (url: URL) => Reply) {
  const unknowns: string[] = [];
  const urls: URL[] = [];
  const poll: Poll = {
    now: Date.parse(now),
    holds: () => false,
    unknown: (field, value) => void unknowns.push(`${field}: ${value}`),
    async load(url, decode) {
      urls.push(new URL(url));
      const given = reply(new URL(url));
      if (typeof given === 'string' || Buffer.isBuffer(given))
        return decode({ body: Buffer.from(given), headers: {} });
      if ('headers' in given) return decode({ body: Buffer.from(given.body), headers: given.headers });
      return decode({ body: Buffer.from(JSON.stringify(given)), headers: {} });
    },
  };
  return { ...poll, unknowns, urls };
}

export function fakeSite(id: string, timeZone: string, routes: string[] = [], statePrefix = 'SR-'): Site {
  return {
    id,
    timeZone,
    bounds: { south: 20, west: -140, north: 62, east: -60 },
    naming: { regionId: id, postal: id.toUpperCase(), statePrefix, routes: new Set(routes) },
    apiKey: 'test-key',
  };
}
