import { DAY, dayNumber, nextShift, type RoadEvent } from '@roads/core';
import { collect, lowest, ranked, type Some } from './collect';

/** `worded` holds work whose dates are only prose, since any of the first four would be a claim about them. */
export const JOB_GROUPS = ['now', 'today', 'week', 'later', 'worded', 'past'] as const;
export type JobGroup = (typeof JOB_GROUPS)[number];

/** The repeats of one piece of planned work, as one row. */
export interface Job {
  key: string;
  /** The repeat that is in effect, or else comes next. It is the one that opens and is tracked. */
  lead: RoadEvent;
  repeats: Some<RoadEvent>;
  group: JobGroup;
  start: number;
}

const WEEK_DAYS = 7;

function timingOf(event: RoadEvent, now: number, zone: string): Pick<Job, 'group' | 'start'> {
  const shift = nextShift(event, now, zone);
  const start = shift?.start ?? Date.parse(event.startAt);
  if (event.inEffect) return { group: 'now', start };
  if (!shift) {
    const isOver = event.plannedEndAt !== null && Date.parse(event.plannedEndAt) <= now;
    return { group: event.schedule?.kind === 'prose' && !isOver ? 'worded' : 'past', start };
  }
  if (dayNumber(start, zone) <= dayNumber(now, zone)) return { group: 'today', start };
  return { group: start <= now + WEEK_DAYS * DAY ? 'week' : 'later', start };
}

/** Sorts by group and then by start, as one number. */
const rankOf = ({ group, start }: Pick<Job, 'group' | 'start'>): number =>
  JOB_GROUPS.indexOf(group) * 1e15 + (group === 'now' ? -start : start);

/** One row for each job: what is under way first, closures and then the newest at the top; then what is soonest. */
export function jobsOf(events: readonly RoadEvent[], now: number, zone: string): Job[] {
  const jobs = [...collect(events, ({ jobId, id, roadway }) => `${jobId ?? id} ${roadway}`)].map(
    ([key, repeats]): Job => {
      const lead =
        repeats.length === 1 ? repeats[0] : lowest(repeats, (each) => rankOf(timingOf(each, now, zone)));
      return { key, lead, repeats, ...timingOf(lead, now, zone) };
    },
  );
  return ranked(ranked(jobs, rankOf), ({ group, lead }) => Number(group !== 'now' || !lead.isFullClosure));
}

/** Work still to start within seven days, with any prose that may mean so. */
export function isAhead({ group, start }: Job, now: number): boolean {
  return group === 'today' || group === 'week' || (group === 'worded' && start <= now + WEEK_DAYS * DAY);
}
