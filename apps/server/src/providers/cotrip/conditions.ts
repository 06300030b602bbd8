import {
  capitalise,
  type Condition,
  looseId,
  looseInstant,
  parseRoad,
  type Report,
  type RowReader,
  sameWords,
  segmentReport,
  tidy,
} from '@roads/core';
import { z } from 'zod';
import type { Poll, Site } from '../provider';
import { conditionsIn } from '../shared/condition-words';
import { ifReadable, maybeNumber, maybeText } from '../shared/fields';
import { simplifyLine } from '../shared/lines';
import { plainText } from '../shared/prose';
import { featureId, pointsSchema } from './feature';

const entrySchema = z.object({
  // The number in front is a radio code: "4s-9 - wet in areas, icy spots".
  conditionDescription: maybeText.transform((text) =>
    tidy(text).replace(/^\d+s?(?:-\d+s?)*(?: ?- ?| )/i, ''),
  ),
  conditionId: maybeNumber,
  sourceType: maybeText,
  additionalData: maybeText,
  updateTime: ifReadable(looseInstant('UTC')),
  confirmationTime: ifReadable(looseInstant('UTC')),
});
type Entry = z.infer<typeof entrySchema>;

const featureSchema = z.object({
  geometry: pointsSchema,
  properties: z.object({
    id: looseId,
    name: maybeText,
    nameId: maybeText,
    routeName: z.string(),
    primaryMP: maybeNumber,
    secondaryMP: maybeNumber,
    primaryLatitude: maybeNumber,
    primaryLongitude: maybeNumber,
    currentConditions: z.array(entrySchema).nullish(),
  }),
});

const WIND_ID = 2;

/** The weather service's forecast is listed among the reports, and is often newer than they are. */
function isReport({ sourceType, conditionDescription }: Entry): boolean {
  return !sameWords(sourceType, 'NDFD') && !/^(?:forecast|no data$)/i.test(conditionDescription);
}

function conditionsOf({ conditionDescription, conditionId }: Entry, poll: Poll): Condition[] {
  const found = conditionsIn(conditionDescription);
  if (found.length > 0) return found;
  if (conditionId === WIND_ID) return ['high_wind'];
  if (!sameWords(conditionDescription, 'adverse conditions')) poll.unknown('condition', conditionDescription);
  return ['unknown'];
}

const tenths = (mile: number | null): number | null => (mile === null ? null : Math.round(mile * 10) / 10);

export function conditionReader(site: Site, poll: Poll): RowReader<unknown> {
  function read(feature: unknown): Report {
    const { geometry, properties: row } = featureSchema.parse(feature);
    const entries = (row.currentConditions ?? []).filter(isReport);
    const { roadway, routeId } = parseRoad(row.routeName, site.naming);
    // Sorted, so that the same reports in another order are no change.
    const said = entries.map((entry) =>
      [entry.conditionDescription, plainText(entry.additionalData)].filter(Boolean).join(': '),
    );
    const times = entries.flatMap(({ updateTime, confirmationTime }) =>
      [updateTime ?? [], confirmationTime ?? []].flat(),
    );
    return segmentReport({
      id: `${site.id}:${row.id}`,
      name: row.nameId ?? row.name?.replace(/^[^,]{1,12}, /, '') ?? roadway,
      roadway,
      routeId,
      reported: entries.flatMap((entry) => conditionsOf(entry, poll)),
      agencyText: capitalise([...new Set(said)].sort().join(', ')) || 'No report',
      polyline: simplifyLine(
        geometry.length > 0 ? geometry : [[row.primaryLatitude ?? 0, row.primaryLongitude ?? 0]],
      ),
      startMile: tenths(row.primaryMP),
      endMile: tenths(row.secondaryMP),
      confirmedAt: times.sort().at(-1),
    });
  }
  return { idOf: (feature) => featureId(site, feature), read };
}
