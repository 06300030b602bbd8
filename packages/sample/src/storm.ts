import type { LatLon } from '@roads/core';

const CORNERS = 36;

/** A ragged oval that lies along the range, `reach` degrees from its middle to its ends. */
export function stormRing([lat, lon]: LatLon, reach: number, phase: number): LatLon[] {
  return Array.from({ length: CORNERS }, (_, corner) => {
    const angle = (corner / CORNERS) * 2 * Math.PI;
    const radius = reach * (1 + 0.12 * Math.sin(3 * angle + phase) + 0.07 * Math.sin(7 * angle - phase));
    const [along, across] = [radius * Math.cos(angle), radius * 0.62 * Math.sin(angle)];
    return [Number((lat + along).toFixed(3)), Number((lon + across - along * 0.35).toFixed(3))];
  });
}
