import { HOUR, iso, isWinterAlert } from '@roads/core';
import fc from 'fast-check';
import { alertSpan, currentAlerts, winterWarnings } from './alerts';
import { deepestFirst } from './snowfall';
import { alertRow, NOW } from './testing/rows';

const events = (alerts) => alerts.map(({ event }) => event);
const later = { onset: iso(NOW + 2 * HOUR) };

it('lists winter alerts first, and a warning before a watch of the same severity', () => {
  const alerts = [
    alertRow('Tornado Warning', { severity: 'extreme' }),
    alertRow('Winter Weather Advisory', { severity: 'moderate' }),
    alertRow('Winter Storm Watch'),
    alertRow('Avalanche Warning', { severity: 'unknown' }),
    alertRow('Winter Storm Warning'),
  ];
  expect(events(currentAlerts(alerts, NOW))).toEqual([
    'Winter Storm Warning',
    'Avalanche Warning',
    'Winter Storm Watch',
    'Winter Weather Advisory',
    'Tornado Warning',
  ]);
});

it("keeps exactly the unexpired alerts, winter ones first, whatever the feed's order", () => {
  const alert = fc.record({
    event: fc.constantFrom('Blizzard Warning', 'Winter Storm Watch', 'Flood Warning', 'Wind Advisory'),
    severity: fc.constantFrom('extreme', 'minor', 'unknown'),
    hours: fc.integer({ min: -2, max: 2 }),
  });
  fc.assert(
    fc.property(fc.array(alert), (drawn) => {
      const alerts = drawn.map(({ event, severity, hours }, index) =>
        alertRow(event, { id: `sample:${index}`, severity, expires: iso(NOW + hours * HOUR) }),
      );
      const listed = currentAlerts(alerts, NOW);
      expect(listed).toHaveLength(drawn.filter(({ hours }) => hours > 0).length);
      expect(listed.map(({ event }) => Number(!isWinterAlert(event))).join('')).toMatch(/^0*1*$/);
      expect(currentAlerts([...alerts].reverse(), NOW)).toEqual(listed);
    }),
  );
});

it('takes only winter warnings for the banner, one in effect before a graver one to come', () => {
  const alerts = [
    alertRow('Blizzard Warning', { severity: 'extreme', ...later }),
    alertRow('Winter Storm Warning'),
    alertRow('Winter Storm Watch'),
    alertRow('Heavy Freezing Spray Warning'),
    alertRow('Ice Storm Warning', { expires: iso(NOW) }),
  ];
  expect(events(winterWarnings(alerts, NOW))).toEqual(['Winter Storm Warning', 'Blizzard Warning']);
});

it('says when an alert ends, and when it begins if it has not yet', () => {
  const view = { zone: 'America/Denver', readerZone: 'America/Denver', now: NOW };
  expect(alertSpan(alertRow('Blizzard Warning'), view)).toBe('Until Jan 6, 9:00 AM');
  expect(alertSpan(alertRow('Blizzard Warning', later), view)).toBe('From 11:00 AM until Jan 6, 9:00 AM');
});

it('lists snowfall largest first, with traces and without zeros', () => {
  const reports = [2, 0, 0.001, 14].map((inches) => ({ id: String(inches), inches, periodHours: 24 }));
  expect(deepestFirst(reports).map(({ inches }) => inches)).toEqual([14, 2, 0.001]);
});
