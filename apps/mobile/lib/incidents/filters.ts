import { INCIDENT_TYPES, type IncidentType, isOfType, type RoadEvent, roadSearch } from '@roads/core';
import { z } from 'zod';
import { createSavedStore } from '@/lib/stores/saved-store';

const filtersSchema = z.object({
  query: z.string(),
  /** None means every type. */
  types: z.array(z.enum(INCIDENT_TYPES)),
  trackedOnly: z.boolean(),
  sort: z.enum(['newest', 'severity']),
});
export type Filters = z.infer<typeof filtersSchema>;

export const NO_FILTERS: Omit<Filters, 'sort'> = { query: '', types: [], trackedOnly: false };

export const useFilters = createSavedStore({
  name: 'incident-filters',
  version: 1,
  schema: filtersSchema,
  defaults: { ...NO_FILTERS, sort: 'newest' },
});

export function toggleType(type: IncidentType): void {
  useFilters.setState(({ types }) => ({
    types: types.includes(type) ? types.filter((other) => other !== type) : [...types, type],
  }));
}

const SEVERITY: Record<IncidentType, number> = {
  chain_control: 1,
  collision: 2,
  closure: 3,
  hazard: 4,
  weather_advisory: 5,
  wind_advisory: 6,
  heavy_traffic: 7,
  advisory: 8,
  other: 9,
  construction: 10,
};

const rankOf = (event: RoadEvent): number => (event.isFullClosure ? 0 : SEVERITY[event.type]);
const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** The id settles ties, so that a refresh never shuffles the rows. */
export function sortIncidents(events: readonly RoadEvent[], sort: Filters['sort']): RoadEvent[] {
  return [...events].sort(
    (a, b) =>
      (sort === 'severity' && rankOf(a) - rankOf(b)) ||
      compareText(b.startAt, a.startAt) ||
      compareText(a.id, b.id),
  );
}

export function searchIncidents(events: readonly RoadEvent[], query: string): RoadEvent[] {
  const matches = roadSearch(query);
  return events.filter((event) =>
    matches(event.routeId, () => `${event.roadway} ${event.location} ${event.description}`),
  );
}

export function ofTypes(events: RoadEvent[], types: readonly IncidentType[]): RoadEvent[] {
  return types.length === 0 ? events : events.filter((event) => types.some((type) => isOfType(event, type)));
}

export type TypeCounts = Record<IncidentType, number>;

export function countTypes(events: readonly RoadEvent[]): TypeCounts {
  const counts = Object.fromEntries(INCIDENT_TYPES.map((type) => [type, 0])) as TypeCounts;
  for (const event of events) {
    counts[event.type] += 1;
    if (event.type !== 'closure' && isOfType(event, 'closure')) counts.closure += 1;
  }
  return counts;
}
