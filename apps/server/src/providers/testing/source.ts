import type { Provider, Site } from '../provider';
import { fakePoll } from './poll';

/** Polls one of a provider's sources, and gives the reading with its reports' values and what the poll noted. */
export async function pollSource(
  provider: Provider,
  site: Site,
  id: string,
  ...script: Parameters<typeof fakePoll>
) {
  const poll = fakePoll(...script);
  const source = provider(site).find((each) => each.id === id);
  if (!source) throw new Error(`${site.id} has no source "${id}"`);
  const reading = await source.read(poll);
  const values: Record<string, unknown>[] = reading.reports.map(({ value }) => value);
  return { ...reading, values, unknowns: poll.unknowns, urls: poll.urls };
}
