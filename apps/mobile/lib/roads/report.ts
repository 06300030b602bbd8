import {
  affectsDirection,
  type ChainRule,
  type ConditionSegment,
  type Direction,
  eventSpan,
  inStretch,
  placeWords,
  type RoadEvent,
  type RouteOptions,
  segmentSpan,
  TYPE_WORDS,
} from '@roads/core';

/** One report of a closure or a chain rule, whether it came as an incident or on a segment. */
export interface Post {
  direction: Direction;
  /** " at Vail Pass", or nothing. */
  where: string;
  source: RoadEvent | ConditionSegment;
}

export interface ChainPost extends Post, ChainRule {}

/** What the feeds say of one route now, sorted by what a driver asks. */
export interface RouteReport {
  closures: Post[];
  chains: ChainPost[];
  /** Those that are neither closures nor chain rules. */
  incidents: RoadEvent[];
  segments: ConditionSegment[];
}

export const isSegment = (source: Post['source']): source is ConditionSegment => 'polyline' in source;

export const spanOf = (source: Post['source']): ReturnType<typeof eventSpan> =>
  isSegment(source) ? segmentSpan(source) : eventSpan(source);

/** Those that concern a driver going one way over one stretch. */
export function concerning<T extends Post['source']>(
  rows: readonly T[],
  { direction, stretch }: RouteOptions,
): T[] {
  return rows.filter((row) => affectsDirection(row.direction, direction) && inStretch(spanOf(row), stretch));
}

/** " at Vail Pass", but " from Vail to Frisco" for a section that is named by its two ends. */
export function sectionWords(name: string): string {
  const words = placeWords(name);
  return words === ` at ${name}` && name.includes(' to ') ? ` from ${name}` : words;
}

const postOf = (source: Post['source'], direction = source.direction): Post => ({
  direction,
  where: isSegment(source) ? sectionWords(source.name) : placeWords(source.location),
  source,
});

/** A pass that is shut one way has the condition `closed`, and its restriction says which way. */
function segmentClosures(segment: ConditionSegment): Post[] {
  const shut = segment.restrictions.filter(({ kind }) => kind === 'closed');
  if (shut.length > 0) return shut.map(({ direction }) => postOf(segment, direction));
  return segment.condition === 'closed' ? [postOf(segment)] : [];
}

function segmentChains(segment: ConditionSegment): ChainPost[] {
  return segment.restrictions
    .filter(({ kind }) => kind === 'chains')
    .map(({ direction, text }) => ({
      ...postOf(segment, direction),
      level: '',
      vehicles: 'all',
      requirement: text,
    }));
}

/** Chain control that doesn't say whom it binds is shown to cars, in the agency's words. */
function eventChains(event: RoadEvent): ChainPost[] {
  if (event.chainRule) return [{ ...postOf(event), ...event.chainRule }];
  if (event.type !== 'chain_control') return [];
  return [
    { ...postOf(event), level: TYPE_WORDS.chain_control, vehicles: 'all', requirement: event.description },
  ];
}

/** An agency may report one closure or rule twice: as an incident, and on the section where that lies. */
export function withoutEchoes<T extends Post>(posts: T[]): T[] {
  const told = posts.flatMap((post) => (isSegment(post.source) ? [] : [{ ...post, ...spanOf(post.source) }]));
  return posts.filter(({ source, direction }) => {
    if (!isSegment(source)) return true;
    const { miles } = spanOf(source);
    return !told.some(
      (event) =>
        (event.direction === direction || event.direction === 'both') &&
        Math.min(...event.miles) <= Math.max(...miles) &&
        Math.max(...event.miles) >= Math.min(...miles),
    );
  });
}

export function routeReport(
  allIncidents: readonly RoadEvent[],
  allSegments: readonly ConditionSegment[],
  options: RouteOptions,
): RouteReport {
  const [events, segments] = [concerning(allIncidents, options), concerning(allSegments, options)];
  const ours = ({ direction }: Post): boolean => affectsDirection(direction, options.direction);
  const shut = events.filter(({ isFullClosure }) => isFullClosure);
  return {
    closures: [...shut.map((event) => postOf(event)), ...segments.flatMap(segmentClosures).filter(ours)],
    chains: [...events.flatMap(eventChains), ...segments.flatMap(segmentChains).filter(ours)],
    incidents: events.filter((event) => !event.isFullClosure && eventChains(event).length === 0),
    segments,
  };
}
