import { HOUR, iso, type LatLon, MINUTE, type Report, type WeatherAlert } from '@roads/core';
import { severityPicture } from './pictures/severity';
import { sampleId } from './region';
import { lastTick, scatter } from './rhythm';
import { stormRing } from './storm';

type Bulletin = Pick<WeatherAlert, 'event' | 'severity' | 'areaDesc'> & {
  /** Hours from the time of issue. */
  from: number;
  until: number;
  what: string;
  impacts: string;
};

const BULLETINS: Bulletin[] = [
  {
    event: 'Winter Storm Warning',
    severity: 'severe',
    areaDesc: 'Northern Sierra west slope above 4,000 feet',
    from: -6,
    until: 30,
    what: 'Heavy snow: 2 to 4 feet at the passes, with gusts to 60 mph.',
    impacts: 'Expect chain controls and closures on I-80, US-50 and SR-88. Carry food, water and blankets.',
  },
  {
    event: 'Blizzard Warning',
    severity: 'extreme',
    areaDesc: 'Sierra crest from Donner Summit to Carson Pass',
    from: -1,
    until: 15,
    what: 'Whiteouts, with ridge gusts over 100 mph.',
    impacts: 'Travel may be impossible at times. If you are stranded, stay with your vehicle.',
  },
  {
    event: 'Wind Advisory',
    severity: 'moderate',
    areaDesc: 'Truckee River canyon; Carson Valley',
    from: -3,
    until: 18,
    what: 'Southwest wind of 25 to 35 mph, with gusts to 65 mph.',
    impacts: 'Crosswinds may overturn campers and empty trailers.',
  },
  {
    event: 'Flood Watch',
    severity: 'minor',
    areaDesc: 'Sierra foothills below 3,000 feet',
    from: 14,
    until: 40,
    what: 'Another 2 to 3 inches of rain on soaked ground.',
    impacts: 'Rocks and mud may slide onto roads below burned slopes.',
  },
];

export function alertsAt(now: number): Report<'alert'>[] {
  const issuedAt = lastTick(now, 12 * HOUR);
  return BULLETINS.map(({ from, until, what, impacts, ...alert }) => ({
    kind: 'alert',
    value: {
      ...alert,
      id: sampleId(alert.event, issuedAt / HOUR),
      headline: what,
      onset: iso(issuedAt + from * HOUR),
      expires: iso(issuedAt + until * HOUR),
      text: [
        `* WHAT...${what}`,
        `* WHERE...${alert.areaDesc}.`,
        `* IMPACTS...${impacts}`,
        'This is sample data, not a real alert.',
      ].join('\n\n'),
    },
  }));
}

const STATIONS: [name: string, lat: number, lon: number, inches: number, periodHours: number][] = [
  ['Soda Springs', 39.326, -120.368, 26, 24],
  ['Kirkwood', 38.685, -120.065, 23, 24],
  ['Echo Summit', 38.813, -120.03, 19, 24],
  ['Blue Canyon', 39.276, -120.708, 13, 24],
  ['Tahoe City', 39.168, -120.145, 11, 24],
  ['Truckee', 39.328, -120.183, 7, 12],
  ['South Lake Tahoe', 38.898, -119.995, 4, 6],
  ['Pollock Pines', 38.761, -120.587, 1.5, 24],
  ['Colfax', 39.1, -120.953, 0.01, 24],
];

export function snowfallAt(now: number): Report<'snowfall'>[] {
  const observedAt = lastTick(now, 6 * HOUR);
  return STATIONS.map(([stationName, lat, lon, usual, periodHours], station) => {
    const extra = Math.round(usual * 2 * scatter(station, (observedAt / HOUR) % 997)) / 10;
    const measured = { inches: Number((usual + extra).toFixed(2)), periodHours, observedAt: iso(observedAt) };
    return {
      kind: 'snowfall',
      value: { id: sampleId('snow', stationName), stationName, lat, lon, ...measured },
    };
  });
}

const CELLS: [middle: LatLon, reach: number, strength: number][] = [
  [[39.02, -120.42], 0.68, 1],
  [[39.28, -120.46], 0.27, 2],
  [[38.76, -120.16], 0.22, 2],
  [[39.31, -120.38], 0.11, 3],
  [[38.75, -120.09], 0.08, 3],
];
const SCANS_EVERY = 5 * MINUTE;

export function radarAt(now: number): Report<'radar'>[] {
  const frameAt = lastTick(now, SCANS_EVERY);
  const phase = frameAt / SCANS_EVERY / 4;
  const echoes = CELLS.map(([[lat, lon], reach, strength], cell) => ({
    strength,
    ring: stormRing([lat, lon + 0.05 * Math.sin(phase)], reach, phase + cell),
  }));
  return [{ kind: 'radar', value: { id: sampleId('radar'), frameAt: iso(frameAt), tileUrl: null, echoes } }];
}

export function severityAt(now: number): Report<'severity'>[] {
  const issuedAt = lastTick(now, 2 * HOUR);
  const imageUrl = severityPicture(issuedAt / HOUR);
  return [{ kind: 'severity', value: { id: sampleId('severity'), imageUrl, issuedAt: iso(issuedAt) } }];
}
