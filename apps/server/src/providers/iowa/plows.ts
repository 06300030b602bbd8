import { looseId, MINUTE, parseRoad, plowReport, type Reading, readRows } from '@roads/core';
import { z } from 'zod';
import type { Site } from '../provider';
import { maybeNumber } from '../shared/fields';
import { recentPlows } from '../shared/fleet';
import { iowaEpoch, iowaText, pointGeometry } from './fields';

const LONGEST_LABEL = 20;
const CLOCK_DRIFT = 5 * MINUTE;

const plowFeature = z.object({
  geometry: pointGeometry,
  properties: z.object({
    LABEL: looseId,
    XPOSITION: maybeNumber,
    YPOSITION: maybeNumber,
    HEADING: maybeNumber,
    ROUTE_NAME: iowaText,
    MODIFIEDDT: iowaEpoch,
  }),
});

export function readPlows(features: unknown[], site: Site, now: number): Reading {
  const reading = readRows(features, {
    idOf: () => null,
    read(feature) {
      const { geometry, properties: row } = plowFeature.parse(feature);
      if (row.LABEL.length > LONGEST_LABEL) return { skip: 'garbled label' };
      if (row.MODIFIEDDT === null) return { skip: 'no time' };
      if (Date.parse(row.MODIFIEDDT) > now + CLOCK_DRIFT) return { skip: 'time in the future' };
      return plowReport({
        id: `${site.id}:${row.LABEL}`,
        routeId: parseRoad(row.ROUTE_NAME, site.naming).routeId,
        lat: geometry.lat ?? row.YPOSITION,
        lon: geometry.lon ?? row.XPOSITION,
        heading: row.HEADING,
        updatedAt: row.MODIFIEDDT,
      });
    },
  });
  return recentPlows(reading, now);
}
