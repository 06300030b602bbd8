import { roadEventSchema, segmentSchema } from '@roads/core';

export const ROUTE = 'co:I-70';
export const AT = '2026-11-09T12:02:00.000Z';
export const VIEW = { zone: 'America/Denver', readerZone: 'America/Denver', now: Date.parse(AT) };

let made = 0;
const shared = (direction) => ({
  id: `co:${++made}`,
  roadway: 'I-70',
  routeId: ROUTE,
  direction,
  startMile: null,
  endMile: null,
  updatedAt: AT,
  confirmedAt: null,
  unconfirmed: false,
});

export const segment = (fields = {}) =>
  segmentSchema.parse({
    ...shared('both'),
    name: 'Vail Pass',
    condition: 'dry',
    secondary: [],
    travelNotAdvised: false,
    agencyText: '',
    restrictions: [],
    polyline: [],
    ...fields,
  });

export const event = (fields = {}) =>
  roadEventSchema.parse({
    ...shared('both'),
    type: 'collision',
    location: 'Vail Pass',
    description: '',
    lat: null,
    lon: null,
    endLat: null,
    endLon: null,
    startAt: AT,
    plannedEndAt: null,
    lanesAffected: null,
    isFullClosure: false,
    chainRule: null,
    status: 'active',
    endReason: null,
    schedule: null,
    endAt: null,
    jobId: null,
    inEffect: true,
    ...fields,
  });

export const miles = (startMile, endMile = startMile) => ({ startMile, endMile });
export const roadside = (segments = [], events = [], cameras = []) => ({ segments, events, cameras });
