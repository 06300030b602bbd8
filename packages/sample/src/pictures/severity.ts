import { type LatLon } from '@roads/core';
import { COURSES } from '../courses';
import { SAMPLE_REGION_INFO } from '../region';
import { stormRing } from '../storm';
import { line, samplePicture, shape } from './svg';

/** The index's own colors, from "winter weather area" to "extreme impacts". */
const IMPACTS = ['#d2dfe7', '#faf5a3', '#f7962f', '#e61f26', '#7853a1'];

// prettier-ignore
const LAKE_TAHOE: LatLon[] = [
  [39.24, -120.03], [39.24, -119.94], [39.1, -119.94], [38.95, -119.96], [38.94, -120.06], [39.08, -120.15], [39.17, -120.13],
];

function trace(points: readonly (readonly [number, number, ...unknown[]])[]): string {
  const { north, south, east, west } = SAMPLE_REGION_INFO.bounds;
  const scale = 240 / (north - south);
  const xy = points.map(([lat, lon]) => [
    160 + (lon - (east + west) / 2) * scale * 0.78,
    (north - lat) * scale,
  ]);
  return `M${xy.map((point) => point.map(Math.round).join(' ')).join('L')}`;
}

export function severityPicture(issue: number): string {
  return samplePicture([
    shape('M0 0h320v240H0z', '#f4f1ea'),
    ...IMPACTS.map((color, level) =>
      shape(trace(stormRing([39.08, -120.3], 1.05 - level * 0.2, issue)), color),
    ),
    shape(trace(LAKE_TAHOE), '#8fc1e3'),
    line(
      Object.values(COURSES)
        .map(({ waypoints }) => trace(waypoints))
        .join(''),
      '#2b2b2b',
      1.2,
    ),
  ]);
}
