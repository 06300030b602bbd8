import {
  asSentence,
  type Direction,
  directionWords,
  type EventReport,
  eventReport,
  grouped,
  type Reading,
  readRows,
  type Report,
} from '@roads/core';
import type { Answer, Poll, Site } from '../provider';
import { xmlRows } from '../shared/xml';
import { CHAIN_RULES, readSign, type Sign } from './chain-signs';
import { CALTRANS_ENCODING, listWords, spanWords } from './fields';

/** Signs further apart than this guard different mountains. */
const SECTION_GAP_MILES = 30;

/** One road's signs, split at the gaps. Every sign is always listed, so the weather never moves a split. */
function sectionsOf(signs: Sign[]): Sign[][] {
  const sections: Sign[][] = [];
  for (const sign of signs.toSorted((a, b) => a.along - b.along || a.place.localeCompare(b.place))) {
    const section = sections.at(-1);
    if (section && sign.along - (section.at(-1)?.along ?? 0) <= SECTION_GAP_MILES) section.push(sign);
    else sections.push([sign]);
  }
  return sections;
}

function labelOf(sign: Sign): string | null {
  if (sign.shows === 'rule') return sign.rule.level;
  if (sign.shows === 'other') return sign.words.replace(/\.$/, '');
  return sign.shows === 'closed' ? 'Closed' : null;
}

/** "from Kingvale to Truckee", for each unbroken row of places that show `label`, in the order they are passed. */
function rangesOf(label: string, signs: Sign[], direction: Direction): string[] {
  const ranges: string[][] = [[]];
  for (const [place, here] of grouped(signs, (sign) => sign.place)) {
    if (here.some((sign) => labelOf(sign) === label)) ranges.at(-1)?.push(place);
    else ranges.push([]);
  }
  const passed =
    direction === 'WB' || direction === 'SB'
      ? ranges.map((range) => range.toReversed()).toReversed()
      : ranges;
  return passed
    .filter((range) => range.length > 0)
    .map(([from, ...rest]) => (rest.length > 0 ? `from ${from} to ${rest.at(-1)}` : `at ${from}`));
}

/** "R-2: eastbound from Kingvale to Truckee; westbound at Rainbow." */
function postingWords(label: string, section: Sign[]): string {
  const ways = [...grouped(section, (sign) => sign.direction)].sort(([a], [b]) => a.localeCompare(b));
  const parts = ways.flatMap(([direction, signs]) => {
    const ranges = rangesOf(label, signs, direction);
    return ranges.length > 0 ? `${directionWords(direction)} ${listWords(ranges)}` : [];
  });
  return asSentence(`${label}: ${parts.join('; ')}`);
}

function directionOf(signs: Sign[]): Direction {
  const [only = 'unknown', another] = new Set(signs.map(({ direction }) => direction));
  return another ? 'both' : only;
}

const strictness = (sign: Sign): number =>
  sign.shows === 'rule' ? CHAIN_RULES.indexOf(sign.rule) : CHAIN_RULES.length;

/** One incident for the signs in `run`, or none when it is empty. */
function runReport(id: string, run: Sign[], section: Sign[], fields: Pick<EventReport, 'type'>): Report[] {
  // Trucks are screened far below the snow, which would stretch the place that matters to cars.
  const forCars = run.filter((sign) => sign.shows === 'rule' && sign.rule.vehicles !== 'commercial');
  const placed = forCars.length > 0 ? forCars : run;
  const [first, last] = [placed[0], placed.at(-1)];
  if (!first || !last) return [];
  const ranked = run.toSorted((a, b) => strictness(a) - strictness(b));
  const labels = new Set(ranked.flatMap((sign) => labelOf(sign) ?? []));
  const far = first.place === last.place ? null : last;
  return [
    eventReport({
      ...fields,
      id,
      roadway: first.roadway,
      routeId: first.routeId,
      direction: directionOf(run),
      location: spanWords(first.place, last.place),
      description: [...labels].map((label) => postingWords(label, section)).join(' '),
      lat: first.lat,
      lon: first.lon,
      endLat: far?.lat,
      endLon: far?.lon,
      startMile: first.mile,
      endMile: far?.mile,
      isFullClosure: fields.type === 'closure',
      chainRule: ranked[0]?.shows === 'rule' ? ranked[0].rule : null,
      confirmedAt: run
        .flatMap(({ changedAt }) => changedAt ?? [])
        .sort()
        .at(-1),
    }),
  ];
}

/** A closure is an incident of its own, so that it is news to those who already heard of the chains. */
function readSection(name: string, section: Sign[], site: Site): { reports: Report[]; cleared: string[] } {
  const [chainsId, closureId] = [`${site.id}:chains-${name}`, `${site.id}:closed-${name}`];
  const showing = (...kinds: Sign['shows'][]): Sign[] => section.filter(({ shows }) => kinds.includes(shows));
  const type = showing('rule').length > 0 ? 'chain_control' : 'other';
  return {
    reports: [
      ...runReport(chainsId, showing('rule', 'other'), section, { type }),
      ...runReport(closureId, showing('closed'), section, { type: 'closure' }),
    ],
    cleared: [
      ...(showing('nothing').length === section.length ? [chainsId] : []),
      ...(showing('closed', 'silent', 'other').length === 0 ? [closureId] : []),
    ],
  };
}

export async function readChainControls(
  answer: Answer,
  district: number,
  site: Site,
  poll: Poll,
): Promise<Reading> {
  const signs: Sign[] = [];
  const reading = readRows(await xmlRows(answer, { root: 'data', row: 'cc', encoding: CALTRANS_ENCODING }), {
    idOf: () => null,
    read(row) {
      const sign = readSign(row, site, poll);
      signs.push(sign);
      if (sign.shows === 'silent') return { skip: 'sign out of service or garbled' };
      return sign.shows === 'nothing' ? { skip: 'no control' } : [];
    },
  });
  const sections = [...grouped(signs, ({ roadway }) => roadway)].flatMap(([roadway, onRoad]) =>
    sectionsOf(onRoad).map((section, index) =>
      readSection(`${district}-${roadway}-${index + 1}`, section, site),
    ),
  );
  return {
    ...reading,
    reports: sections.flatMap(({ reports }) => reports),
    cleared: reading.broken.length > 0 ? [] : sections.flatMap(({ cleared }) => cleared),
  };
}
