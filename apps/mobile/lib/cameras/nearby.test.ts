import { camera, incident } from '@/lib/map/testing/rows';
import { camerasNear, incidentsAlong } from './nearby';

const US_50 = { roadway: 'US-50', routeId: 'test:US-50' };

it('lists working cameras on the same road first, then the nearest', () => {
  const cameras = [
    camera('other road', 39, -120.001, US_50),
    camera('farther', 39, -120.1),
    camera('nearer', 39, -120.05),
    camera('off', 39, -120, { disabled: true }),
    camera('next county', 39, -121),
    camera('nowhere', null, null),
  ];
  const near = camerasNear(incident('crash', 39, -120), cameras);
  expect(near.map(({ camera }) => camera.id)).toEqual(['nearer', 'farther', 'other road']);
  expect(near[0].km).toBeCloseTo(4.3, 1);
  expect(camerasNear(incident('unplaced', null, null), cameras)).toEqual([]);
});

describe('incidents along cameras', () => {
  const incidents = [
    incident('between', 39.1, -120.5),
    incident('beyond', 39, -119.5),
    incident('parallel road', 38.8, -120.5, US_50),
    incident('at the junction', 39, -120.001, US_50),
    incident('long closure', 39, -120.6, { endLat: 39, endLon: -119, isFullClosure: true }),
  ];
  const reported = incidents.map((event) => ({ ...event, updatedAt: '2026-01-05T08:00:00.000Z' }));
  const along = (...cameras) => incidentsAlong(cameras, reported).map(({ id }) => id);

  it('covers the road between the outermost cameras, closures first', () => {
    expect(along(camera('a', 39, -120), camera('b', 39, -121))).toEqual([
      'long closure',
      'between',
      'at the junction',
    ]);
  });

  it('covers only the surroundings of a lone camera', () => {
    expect(along(camera('a', 39, -120))).toEqual(['long closure', 'at the junction']);
  });
});
