import { deepEqual } from 'fast-equals';
import type { EventReport } from '../reading/reports';
import { nextShift, scheduledNow } from '../schedule';
import type { EndReason, HistoryEntry, RoadEvent } from '../schemas/events';
import { DAY, HOUR, iso } from '../time';
import { type Edit, editsBetween } from './edits';
import { stampAdvanced, stampsAfter } from './stamps';
import type { EventEntry, PollContext } from './state';

/** How long an ended event can come back as itself, and how long it stays tracked. */
export const RESUME_WINDOW = DAY;
/** How long an ended event, and a message, stay readable. */
export const KEEP_FOR = 7 * DAY;

/** A revision of an event: something that its timeline records. */
export interface Revision {
  reason: HistoryEntry['reason'];
  edits: Edit[];
}

export interface EventStep {
  entry: EventEntry;
  revision: Revision | null;
}

/** The start of a planned event's shift, from an hour before it until it ends. */
export function imminentShift(event: RoadEvent, now: number, zone: string): number | null {
  const start = nextShift(event, now, zone)?.start;
  return start !== undefined && start - now <= HOUR ? start : null;
}

function recordFrom(
  report: EventReport,
  known: RoadEvent | undefined,
  { now, zone }: PollContext,
): RoadEvent {
  const { inPlace, ...fields } = report;
  const record: RoadEvent = {
    ...fields,
    startAt: report.startAt ?? known?.startAt ?? report.confirmedAt ?? iso(now),
    endAt: report.schedule ? report.plannedEndAt : null,
    status: 'active',
    updatedAt: '',
    unconfirmed: false,
    inEffect: true,
  };
  if (record.schedule) record.inEffect = inPlace ?? scheduledNow(record, now, zone);
  return record;
}

/** An ended event keeps its last known details. */
export function endEvent(
  before: EventEntry,
  endReason: EndReason,
  now: number,
  report?: EventReport,
): EventStep {
  const record: RoadEvent = {
    ...before.record,
    ...stampsAfter(before.record, report?.confirmedAt ?? null, true, now),
    description: report?.description || before.record.description,
    status: 'ended',
    endReason,
    unconfirmed: false,
  };
  return { entry: { ...before, record, endedAt: now }, revision: { reason: 'ended', edits: [] } };
}

function reasonFor(before: EventEntry | undefined, changed: boolean, now: number): Revision['reason'] | null {
  if (!before) return 'reported';
  if (before.endedAt !== null) return now - before.endedAt <= RESUME_WINDOW ? 'resumed' : 'reported';
  return changed ? 'updated' : null;
}

/** True of most rows in most polls, and far cheaper to find out than what a traveller would see change. */
function repeats({ record, misses, endedAt }: EventEntry, report: EventReport): boolean {
  if (misses > 0 || endedAt !== null || record.unconfirmed || report.schedule) return false;
  return (Object.keys(report) as (keyof EventReport)[]).every(
    (field) => field === 'inPlace' || deepEqual(report[field], record[field]),
  );
}

/** An event after a poll that reported it. */
export function stepEvent(
  before: EventEntry | undefined,
  report: EventReport,
  context: PollContext,
): EventStep {
  const { now, zone } = context;
  if (before && repeats(before, report)) return { entry: before, revision: null };
  if (before && report.endReason) {
    return before.endedAt === null
      ? endEvent(before, report.endReason, now, report)
      : { entry: before, revision: null };
  }
  const known = before?.record;
  // An id that returns long after it ended, as with the next storm's chains, has a start of its own.
  const record = recordFrom(
    report,
    reasonFor(before, false, now) === 'reported' ? undefined : known,
    context,
  );
  const edits = known ? editsBetween(known, record, context) : [];
  const restamped = context.stampsAreChanges === true && stampAdvanced(known, report.confirmedAt);
  const reason = report.endReason ? 'ended' : reasonFor(before, edits.length > 0 || restamped, now);
  Object.assign(record, stampsAfter(known, report.confirmedAt, reason !== null, now));
  if (report.endReason) record.status = 'ended';
  return {
    entry: {
      kind: 'event',
      record,
      misses: 0,
      endedAt: report.endReason ? now : null,
      warnedShift: imminentShift(record, now, zone),
    },
    revision: reason && { reason, edits },
  };
}
