import { position } from '../geo';
import { compareConditions } from '../labels';
import type { Condition, ConditionSegment } from '../schemas/conditions';
import type { RoadEvent } from '../schemas/events';
import type { Camera, Plow } from '../schemas/roadside';
import type { RadarFrame, SeverityIndex, SnowfallReport, WeatherAlert } from '../schemas/weather';
import { tidy } from '../text';

type Stamps = 'updatedAt' | 'unconfirmed';

/** What a provider says of an event. The rest of the record is worked out by `reconcile`. */
export type EventReport = Omit<RoadEvent, Stamps | 'startAt' | 'status' | 'endAt' | 'inEffect'> & {
  /** Null when the provider gives none: the time it was first seen stands in. */
  startAt: string | null;
  /** Whether planned work is in place, where the provider says. It overrides the schedule. */
  inPlace: boolean | null;
};
export type SegmentReport = Omit<ConditionSegment, Stamps>;

export interface ReportsByKind {
  event: EventReport;
  segment: SegmentReport;
  camera: Camera;
  plow: Plow;
  alert: WeatherAlert;
  snowfall: SnowfallReport;
  radar: RadarFrame;
  severity: SeverityIndex;
}
export type Kind = keyof ReportsByKind;
export type Report<K extends Kind = Kind> = { [P in K]: { kind: P; value: ReportsByKind[P] } }[K];

type With<T, Needed extends keyof T> = Pick<T, Needed> & { [P in Exclude<keyof T, Needed>]?: T[P] | null };

const finite = (value: number | null | undefined): number | null =>
  typeof value === 'number' && Number.isFinite(value) ? value : null;

/** These builders copy named fields only, since feeds carry staff contacts and dispatchers' notes. */
export function eventReport(
  fields: With<EventReport, 'id' | 'type' | 'roadway' | 'routeId'>,
): Report<'event'> {
  const far = position(fields.endLat, fields.endLon);
  const value: EventReport = {
    id: fields.id,
    type: fields.type,
    roadway: tidy(fields.roadway),
    routeId: fields.routeId,
    direction: fields.direction ?? 'unknown',
    location: tidy(fields.location),
    description: tidy(fields.description),
    ...position(fields.lat, fields.lon),
    endLat: far.lat,
    endLon: far.lon,
    startMile: finite(fields.startMile),
    endMile: finite(fields.endMile),
    startAt: fields.startAt ?? null,
    plannedEndAt: fields.plannedEndAt ?? null,
    lanesAffected: tidy(fields.lanesAffected) || null,
    isFullClosure: fields.isFullClosure ?? false,
    chainRule: fields.chainRule ?? null,
    endReason: fields.endReason ?? null,
    confirmedAt: fields.confirmedAt ?? null,
    schedule: fields.schedule ?? null,
    jobId: fields.schedule ? (fields.jobId ?? fields.id) : null,
    inPlace: fields.inPlace ?? null,
  };
  return { kind: 'event', value };
}

type SegmentFields = With<
  Omit<SegmentReport, 'condition' | 'secondary'>,
  'id' | 'name' | 'roadway' | 'routeId'
>;

/** `reported` is every condition that the agency gives, in any order. */
export function segmentReport(fields: SegmentFields & { reported: Condition[] }): Report<'segment'> {
  const [condition = 'unknown', ...rest] = [...new Set(fields.reported)].sort(compareConditions);
  const value: SegmentReport = {
    id: fields.id,
    name: tidy(fields.name),
    roadway: tidy(fields.roadway),
    routeId: fields.routeId,
    direction: fields.direction ?? 'both',
    condition,
    secondary: rest.filter((other) => other !== 'dry' && other !== 'unknown'),
    travelNotAdvised: fields.travelNotAdvised ?? false,
    agencyText: tidy(fields.agencyText),
    restrictions: fields.restrictions ?? [],
    polyline: (fields.polyline ?? []).filter(([lat, lon]) => position(lat, lon).lat !== null),
    startMile: finite(fields.startMile),
    endMile: finite(fields.endMile),
    confirmedAt: fields.confirmedAt ?? null,
  };
  return { kind: 'segment', value };
}

export function cameraReport(
  fields: With<Camera, 'id' | 'name' | 'roadway' | 'routeId' | 'imageUrl'>,
): Report<'camera'> {
  const value: Camera = {
    id: fields.id,
    name: tidy(fields.name),
    roadway: tidy(fields.roadway),
    routeId: fields.routeId,
    direction: fields.direction ?? 'unknown',
    ...position(fields.lat, fields.lon),
    mile: finite(fields.mile),
    imageUrl: fields.imageUrl.trim(),
    imageTakenAt: fields.imageTakenAt ?? null,
    disabled: fields.disabled ?? false,
  };
  return { kind: 'camera', value };
}

export function plowReport(fields: With<Plow, 'id' | 'updatedAt'>): Report<'plow'> {
  const heading = finite(fields.heading);
  const value: Plow = {
    id: fields.id,
    routeId: fields.routeId ?? null,
    ...position(fields.lat, fields.lon),
    heading: heading === null ? null : ((Math.round(heading) % 360) + 360) % 360,
    updatedAt: fields.updatedAt,
  };
  return { kind: 'plow', value };
}
