import {
  asSentence,
  expectedEnd,
  formatDay,
  formatTime,
  headline,
  inBothZones,
  type Region,
  type RoadEvent,
  standingWords,
  type TimeView,
  titleOf,
} from '@roads/core';

export function isShutNow({ isFullClosure, inEffect, status }: RoadEvent): boolean {
  return isFullClosure && inEffect && status === 'active';
}

/** Reasons to doubt that a report still holds. */
export function cautionsOf({ status, unconfirmed, plannedEndAt }: RoadEvent, now: number): string[] {
  if (status === 'ended') return [];
  const isOverdue = plannedEndAt !== null && Date.parse(plannedEndAt) < now;
  return [
    ...(unconfirmed ? ['Not in the latest report'] : []),
    ...(isOverdue ? ['Past its planned end'] : []),
  ];
}

export function startWords({ startAt }: RoadEvent, view: TimeView): string {
  return `${Date.parse(startAt) > view.now ? 'Starts' : 'Started'} ${formatTime(startAt, view)}`;
}

/** Recurring work has two ends: that of the shift under way, and that of its last night. */
export function endFacts(event: RoadEvent, view: TimeView): [name: string, value: string | null][] {
  const { plannedEndAt, status } = event;
  const shiftEnd = status === 'active' ? expectedEnd(event, view.now, view.zone) : plannedEndAt;
  const [shift, job] = [shiftEnd, plannedEndAt].map((end) => end && formatTime(end, view));
  if (shift === job) return [['Planned end', job ?? null]];
  return [
    ['Planned end', shift ?? null],
    ['Whole job ends', job ?? null],
  ];
}

export function spokenRow(event: RoadEvent, notes: string[], view: TimeView): string {
  const title = event.status === 'active' ? headline(event) : titleOf(event);
  return [title, ...notes, event.description, startWords(event, view)]
    .filter(Boolean)
    .map(asSentence)
    .join(' ');
}

interface Sharing {
  region: Region;
  asOf: string;
  now: number;
  serverUrl: string | null;
}

/** The reader may be anywhere and read it late, so it carries its date, zone and source. */
export function shareText(event: RoadEvent, { region, asOf, now, serverUrl }: Sharing): string {
  const lines = (view: TimeView): string =>
    [
      region.sample && 'Sample data, not real conditions.',
      asSentence(titleOf(event)),
      standingWords(event, view),
      event.unconfirmed && 'Not in the latest report.',
      `As of ${formatDay(asOf, view)}, ${formatTime(asOf, { ...view, now: Date.parse(asOf) })}. ${region.credit}`,
      serverUrl && `${serverUrl}/incident/${encodeURIComponent(event.id)}`,
    ]
      .filter(Boolean)
      .join('\n');
  return inBothZones(lines, { now, zone: region.timeZone }).textWithZone;
}
