import {
  asSentence,
  capitalise,
  looseId,
  looseText,
  parseDirection,
  parseRoad,
  type Reading,
  readRows,
  type Report,
  type Restriction,
  segmentReport,
  tidy,
  toInstant,
} from '@roads/core';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type { Poll, Site } from '../provider';
import { maybeNumber, maybeText } from '../shared/fields';
import { plainText } from '../shared/prose';
import { time } from './fields';
import { chainRuleIn } from './traction';
import { saysClosed, surfaceIn } from './wording';

const identified = z.object({ MountainPassId: looseId });
const restrictionRow = z
  .object({ RestrictionText: maybeText, TravelDirection: maybeText })
  .nullable()
  .catch(null);
/** `TravelAdvisoryActive` is left out: it is true on dry passes and false on closed ones. */
const passRow = identified.extend({
  MountainPassName: looseText.transform(tidy),
  Latitude: maybeNumber,
  Longitude: maybeNumber,
  RoadCondition: maybeText,
  WeatherCondition: maybeText,
  RestrictionOne: restrictionRow,
  RestrictionTwo: restrictionRow,
  DateUpdated: z.union([z.array(z.int()).min(5), time]),
});

function restrictionOf(row: z.infer<typeof restrictionRow>): Restriction[] {
  const words = plainText(row?.RestrictionText);
  if (words === '' || /^no (?:restrictions?|current info)/i.test(words)) return [];
  const rule = chainRuleIn(words);
  const chains = rule && rule.vehicles !== 'commercial' ? 'chains' : 'other';
  const kind = /\bclosed\b(?! to (?:oversize|trucks|commercial|vehicles over))/i.test(words)
    ? 'closed'
    : chains;
  return [{ direction: parseDirection(row?.TravelDirection), kind, text: words }];
}

/** `[2023, 1, 18, 14, 55]` is on the road's own clock. */
function updatedAt(stamp: number[] | string | null, zone: string): string | null {
  if (!Array.isArray(stamp)) return stamp;
  const [year, month, day, hour, minute] = stamp;
  return toInstant(DateTime.fromObject({ year, month, day, hour, minute }, { zone }).toMillis());
}

const idOf = (site: Site, row: z.infer<typeof identified>): string => `${site.id}:pass-${row.MountainPassId}`;

function readPass(row: z.infer<typeof passRow>, site: Site, poll: Poll): Report {
  const [, name = row.MountainPassName, route] =
    /^(.+) ((?:I|US|SR)[ -]?\d+A?)$/i.exec(row.MountainPassName) ?? [];
  const road = parseRoad(route, site.naming);
  const [surface, weather] = [plainText(row.RoadCondition), plainText(row.WeatherCondition)];
  const restrictions = [row.RestrictionOne, row.RestrictionTwo].flatMap(restrictionOf);
  // A pass can be closed in its text while its restrictions say that there are none.
  const isClosed = restrictions.some(({ kind }) => kind === 'closed') || saysClosed(surface, road);
  const reported = [...surfaceIn(surface), ...surfaceIn(weather).filter((sky) => sky !== 'dry')];
  if (!isClosed && reported.length === 0 && !/^$|pass is open/i.test(surface))
    poll.unknown('RoadCondition', surface);
  return segmentReport({
    ...road,
    id: idOf(site, row),
    name,
    direction: 'both',
    reported: isClosed ? ['closed', ...reported] : reported,
    agencyText: [surface, weather].map((words) => asSentence(capitalise(words))).join(' '),
    restrictions,
    polyline: [[row.Latitude ?? 0, row.Longitude ?? 0]],
    confirmedAt: updatedAt(row.DateUpdated, site.timeZone),
  });
}

export function readPasses(rows: unknown[], site: Site, poll: Poll): Reading {
  return readRows(rows, {
    idOf: (row) => idOf(site, identified.parse(row)),
    read: (row) => readPass(passRow.parse(row), site, poll),
  });
}
