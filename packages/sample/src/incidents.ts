import { eventReport, HOUR, iso, MINUTE, type Report } from '@roads/core';
import { whereabouts } from './highways';
import { sampleId } from './region';
import { inTurn, lastTick } from './rhythm';
import { BREAKING } from './stories/breaking';
import { LASTING } from './stories/lasting';
import type { Beat, Story } from './stories/story';

interface Pace {
  /** A run begins every `period`, shifted by `offset`, and its beats share `length`. */
  period: number;
  offset: number;
  length: number;
  /** How long an incident has been going on when the agency first lists it. */
  listedAfter: number;
}

/** Long enough for several polls to read an ending. */
const LAST_WORD_FOR = MINUTE;
const ESTIMATE_STEP = 15 * MINUTE;

const PROGRAM: [Story, Pace][] = [
  ...BREAKING.map((story, index): [Story, Pace] => [
    story,
    { period: BREAKING.length * MINUTE, offset: index * MINUTE, length: 5 * MINUTE, listedAfter: 0 },
  ]),
  // Listed late, so that a slow story never tops the list and keeps its tracker waiting.
  ...LASTING.map((story, index): [Story, Pace] => [
    story,
    { period: 2 * HOUR, offset: index * 11 * MINUTE, length: 2 * HOUR, listedAfter: 40 * MINUTE },
  ]),
];

function runAt(story: Story, pace: Pace, listedAt: number, now: number): Report<'event'>[] {
  const { beats, ending } = story;
  const over = now >= listedAt + pace.length;
  if (over && (!ending || now >= listedAt + pace.length + LAST_WORD_FOR)) return [];

  const beatLength = pace.length / beats.length;
  const beat = Math.min(beats.length, Math.floor((now - listedAt) / beatLength));
  const { lasts, ...told } = beats.slice(0, beat + 1).reduce((sum, next): Beat => ({ ...sum, ...next }));
  const run = Math.floor(listedAt / pace.period);
  const startAt = listedAt - pace.listedAfter;
  return [
    eventReport({
      id: sampleId(story.name, run),
      type: story.type,
      direction: story.direction,
      ...whereabouts(inTurn(story.sites, run)),
      ...told,
      ...(over ? ending : {}),
      startAt: iso(startAt),
      plannedEndAt: lasts ? iso(lastTick(startAt + lasts * MINUTE, ESTIMATE_STEP) + ESTIMATE_STEP) : null,
      confirmedAt: iso(listedAt + beat * beatLength),
    }),
  ];
}

export function incidentsAt(now: number): Report<'event'>[] {
  return PROGRAM.flatMap(([story, pace]) => {
    const latest = lastTick(now, pace.period, pace.offset);
    return [latest - pace.period, latest].flatMap((listedAt) => runAt(story, pace, listedAt, now));
  });
}
