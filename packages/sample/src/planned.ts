import {
  dayNumber,
  eventReport,
  HOUR,
  instantOn,
  iso,
  MINUTE,
  type Report,
  type Schedule,
  weekdayOf,
} from '@roads/core';
import { type Site, whereabouts } from './highways';
import { SAMPLE_REGION_INFO, sampleId } from './region';
import { lastTick } from './rhythm';

const ZONE = SAMPLE_REGION_INFO.timeZone;
type Fields = Partial<Parameters<typeof eventReport>[0]>;

const on = (day: number, clockTime: string): string => iso(instantOn(day, clockTime, ZONE));

function work(id: string, site: Site, fields: Fields): Report<'event'> {
  return eventReport({ id, type: 'construction', direction: 'both', ...whereabouts(site), ...fields });
}

const weekly = (days: number[], start: string, end: string): Schedule => ({
  kind: 'weekly',
  rules: [{ days, start, end }],
  except: [],
});

/** Jobs that run for four weeks and are then let again under a new id. */
function contracts(today: number): Report<'event'>[] {
  const monday = lastTick(today, 28, 4);
  const term = { startAt: on(monday - 7, '00:00'), plannedEndAt: on(monday + 28, '00:00') };
  return [
    work(sampleId('deck repair', monday), ['I-80', 'Auburn', 'Applegate'], {
      ...term,
      direction: 'WB',
      description: 'Bridge deck repair on weeknights.',
      lanesAffected: 'Left lane closed',
      schedule: weekly([1, 2, 3, 4], '21:00', '05:00'),
    }),
    work(sampleId('tree removal', monday), ['US-50', 'Riverton', 'Kyburz'], {
      ...term,
      description: 'Removal of burned trees above the road. Expect waits of up to 20 minutes.',
      lanesAffected: 'One-way traffic control',
      schedule: weekly([1, 2, 3, 4, 5], '07:00', '15:30'),
    }),
    work(sampleId('culvert', monday), ['SR-20', 'Nevada City'], {
      ...term,
      description: 'Culvert replacement.',
      lanesAffected: 'Shoulder closed',
      schedule: { kind: 'prose', text: 'On dry weekdays between storms, as crews are available.' },
    }),
  ];
}

/** One job that the agency lists once for each night, on Tuesdays to Thursdays of this week and the next. */
function girderNights(today: number): Report<'event'>[] {
  return Array.from({ length: 8 }, (_, ahead) => today + ahead)
    .filter((day) => [2, 3, 4].includes(weekdayOf(day)))
    .map((day) => {
      const window = { start: on(day, '01:00'), end: on(day, '04:00') };
      return work(sampleId('girders', day), ['US-50', 'Placerville'], {
        direction: 'EB',
        jobId: sampleId('girders', day - weekdayOf(day)),
        description: 'Girders are being set for a new overcrossing. Follow the detour on Main Street.',
        lanesAffected: 'All lanes closed',
        isFullClosure: true,
        // From when the signs go up, so that the night's closure doesn't head the list of what is new.
        startAt: on(day, '00:00'),
        plannedEndAt: window.end,
        schedule: { kind: 'windows', windows: [window] },
      });
    });
}

/** Always within the hour or under way, so that a tracker soon hears that it is starting. */
function avalancheControl(now: number): Report<'event'> {
  const listedAt = lastTick(now, HOUR);
  const windows = [-2 * HOUR, 45 * MINUTE].map((after) => ({
    start: iso(listedAt + after),
    end: iso(listedAt + after + 15 * MINUTE),
  }));
  return work(sampleId('avalanche control', listedAt / HOUR), ['SR-89', 'Alpine Meadows'], {
    type: 'closure',
    description: 'Traffic is held in both directions for avalanche control.',
    lanesAffected: 'All lanes closed',
    isFullClosure: true,
    startAt: windows[0]?.start,
    plannedEndAt: windows[1]?.end,
    schedule: { kind: 'windows', windows },
  });
}

export function plannedAt(now: number): Report<'event'>[] {
  const today = dayNumber(now, ZONE);
  return [...contracts(today), ...girderNights(today), avalancheControl(now)];
}
