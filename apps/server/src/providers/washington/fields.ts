import { looseInstant, orNull, parseRoad, type Road, type RoadNaming } from '@roads/core';
import { z } from 'zod';
import { unshout } from '../shared/prose';

/** "/Date(1668023298213-0800)/": the number is already UTC, so the offset is ignored. */
export const time = z
  .preprocess(
    (value) => (typeof value === 'string' ? (/Date\((\d+)/.exec(value)?.[1] ?? value) : value),
    orNull(looseInstant('America/Los_Angeles')),
  )
  .catch(null);

/** Alerts name a road by a code: "090" is I-90, "097AR" is US-97A, "302SPPURDY" is a spur of SR-302. */
export function roadOf(name: string | null, naming: RoadNaming): Road {
  const [, digits, suffix = ''] = /^(\d{3})([A-Z]{2}\w*)?$/.exec(name?.trim().toUpperCase() ?? '') ?? [];
  if (digits === undefined || /^(?:ST|ND|RD|TH)$/.test(suffix)) return parseRoad(unshout(name ?? ''), naming);
  const route = parseRoad(suffix === 'AR' ? `${digits}A` : digits, naming);
  if (suffix === '' || suffix === 'AR') return route;
  return {
    ...route,
    roadway: `${route.roadway} ${suffix.startsWith('SP') ? 'Spur' : 'Branch'}`,
    routeId: null,
  };
}
