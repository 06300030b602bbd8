import { cameraReport, eventReport, plowReport, segmentReport } from '@roads/core';

const ROAD = { roadway: 'I-80', routeId: 'test:I-80' };
const AT = '2026-01-05T08:00:00.000Z';

export const incident = (id, lat, lon, changes = {}) => ({
  ...eventReport({ id, type: 'collision', ...ROAD, lat, lon, ...changes }).value,
  inEffect: true,
});

export const camera = (id, lat, lon, changes = {}) =>
  cameraReport({ id, name: id, ...ROAD, lat, lon, imageUrl: '', ...changes }).value;

export const plow = (id, lat, lon, heading) => plowReport({ id, lat, lon, heading, updatedAt: AT }).value;

export const segment = (id, condition, polyline) =>
  segmentReport({ id, name: id, ...ROAD, reported: [condition], polyline }).value;
