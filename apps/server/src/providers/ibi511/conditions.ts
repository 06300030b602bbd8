import {
  capitalise,
  type Condition,
  looseId,
  type Reading,
  readRows,
  type Report,
  type Restriction,
  segmentReport,
} from '@roads/core';
import { z } from 'zod';
import type { Poll, Site } from '../provider';
import { conditionsIn } from '../shared/condition-words';
import { firstDirection, ifReadable } from '../shared/fields';
import { decodeLine } from '../shared/lines';
import { unshout } from '../shared/prose';
import { chainsBind, mentionsChains } from './chain-words';
import { joinPieces } from './pieces';
import { roadIn, withLocalNames } from './road-names';
import { rowSchema, time, wordList, words } from './values';

/** Each site has a few of these. Ice, drifting, wind and visibility come outside the main value. */
const segmentSchema = rowSchema({
  id: ifReadable(looseId),
  roadwayname: words,
  locationdescription: words,
  lastupdated: time,
  encodedpolyline: z.preprocess((value) => [value].flat(), z.array(z.string())).catch([]),
  primarycondition: wordList,
  roadcondition: wordList,
  overallstatus: wordList,
  pavementconditions: wordList,
  secondaryconditions: wordList,
  specialconditions: wordList,
  weathercondition: wordList,
  weatherconditions: wordList,
  restriction: wordList,
  visibility: words,
}).refine((row) => row.roadwayname || row.locationdescription, 'names no road and no place');
type Row = z.infer<typeof segmentSchema>;

const NOT_ADVISED =
  /\b(?:travel (?:is )?(?:not (?:recommended|advised)|discouraged)|no (?:unnecessary )?travel(?! restriction))/i;
/** These say nothing of the surface, good or bad. */
const NEUTRAL =
  /^(?:no (?:report|restrictions?|controls?|adverse.*)|(?:not|un) ?reported|update pending|shoulder.*|good|normal|open|clear)$/i;
const VAGUE = /^(?:fair|(?:very )?difficult|hazardous)/i;
const CALM_WEATHER = /^(?:fair|clear|sunny|overcast|(?:partly |mostly )?cloudy)$/i;
const RULE = /\b(?:prohibited|restrict)/i;

function conditionsOf(text: string, poll: Poll): Condition[] {
  const found = conditionsIn(text);
  if (found.length > 0 || NEUTRAL.test(text)) return found;
  if (![VAGUE, NOT_ADVISED, RULE].some((known) => known.test(text)) && !mentionsChains(text))
    poll.unknown('condition', text);
  return ['unknown'];
}

function restrictionOf(text: string): Restriction {
  return { direction: 'both', kind: chainsBind(text) === 'all' ? 'chains' : 'other', text: capitalise(text) };
}

/** Some sites give no id, and there a segment's name is all that lasts. */
function segmentId({ id, roadwayname, locationdescription }: Row, site: Site): string {
  return `${site.id}:${id ?? `${roadwayname} ${locationdescription}`.toLowerCase().replace(/\W+/g, '-').slice(0, 160)}`;
}

function readSegment(row: Row, site: Site, poll: Poll): Report {
  const road = roadIn(row.roadwayname, site.naming);
  const surface = [
    ...row.primarycondition,
    ...row.roadcondition,
    ...row.overallstatus,
    // Sorted, so that the same reports in another order are no change.
    ...[...row.pavementconditions, ...row.secondaryconditions, ...row.specialconditions].sort(),
  ];
  const weather = [...row.weathercondition, ...row.weatherconditions]
    .filter((text) => !CALM_WEATHER.test(text))
    .sort();
  const rules = [
    ...row.restriction,
    ...surface.filter((text) => mentionsChains(text) || RULE.test(text)),
  ].filter((text) => !NEUTRAL.test(text));
  const sight = /^(?:good|not reported|)$/i.test(row.visibility)
    ? []
    : [`Visibility ${row.visibility.toLowerCase()}`];
  const said = [...new Set([...surface, ...weather, ...sight])];
  return segmentReport({
    id: segmentId(row, site),
    name: withLocalNames(unshout(row.locationdescription || row.roadwayname), site.naming),
    ...road,
    direction: firstDirection(road.direction, 'both'),
    reported: [
      ...surface.flatMap((text) => conditionsOf(text, poll)),
      // Dry weather says nothing of the road.
      ...[...weather, ...sight, ...row.restriction]
        .flatMap(conditionsIn)
        .filter((condition) => condition !== 'dry'),
    ],
    travelNotAdvised: [...surface, ...row.restriction].some((text) => NOT_ADVISED.test(text)),
    agencyText: said.join(', ') || 'No report',
    restrictions: [...new Set(rules)].map(restrictionOf),
    polyline: joinPieces(row.encodedpolyline.map(decodeLine)),
    confirmedAt: row.lastupdated,
  });
}

const identified = rowSchema({ id: looseId });

export function readConditions(rows: unknown[], site: Site, poll: Poll): Reading {
  return readRows(rows, {
    idOf: (row) => `${site.id}:${identified.parse(row).id}`,
    read: (row) => readSegment(segmentSchema.parse(row), site, poll),
  });
}
