import { explain, faultIn, type Reading } from '@roads/core';
import type { OfferedRegion, RegionSource } from '../regions/catalog';
import { type Upstream, withoutKey } from './upstream';

function tally(names: string[]): [string, number][] {
  const counts = new Map<string, number>();
  for (const name of names) counts.set(name, (counts.get(name) ?? 0) + 1);
  return [...counts];
}

function describe(reading: Reading, unknown: string[]): string[] {
  const kept = tally(reading.reports.map(({ kind }) => kind)).map(([kind, count]) => `${kind} ${count}`);
  return [
    `${reading.rowCount} rows read; records: ${kept.join(', ') || 'none'}`,
    ...Object.entries(reading.skipped).map(([why, count]) => `  left out ${count}: ${why}`),
    ...tally(reading.broken.map(({ why }) => why)).map(([why, count]) => `  dropped ${count}: ${why}`),
    ...tally(unknown).map(([value]) => `  not understood: ${value}`),
  ];
}

async function probeSource(
  source: RegionSource,
  upstream: Upstream,
  now: number,
): Promise<{ ok: boolean; text: string }> {
  const unknown: string[] = [];
  try {
    const load = upstream.loaderFor(source)(new AbortController().signal);
    const reading = await source.read({
      now,
      load,
      holds: () => false,
      unknown: (field, value) => void unknown.push(`${field} = ${JSON.stringify(value)}`),
    });
    const ok = faultIn(reading) === null;
    return {
      ok,
      text: `${ok ? 'ok    ' : 'FAILED'} ${source.name}: ${describe(reading, unknown).join('\n     ')}`,
    };
  } catch (error) {
    return { ok: false, text: `FAILED ${source.name}: ${explain(error)}` };
  }
}

/** Polls each of a region's sources once, storing nothing, and says what was made of each. */
export async function probe(
  region: OfferedRegion,
  upstream: Upstream,
  now: number,
): Promise<{ ok: boolean; text: string }> {
  const results = await Promise.all(region.sources.map((source) => probeSource(source, upstream, now)));
  return {
    ok: results.every(({ ok }) => ok),
    text: withoutKey(results.map(({ text }) => text).join('\n'), region.apiKey),
  };
}
