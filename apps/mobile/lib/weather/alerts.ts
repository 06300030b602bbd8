import { ALERT_SEVERITIES, formatTime, isWinterAlert, type TimeView, type WeatherAlert } from '@roads/core';
import type { Hue } from '@/constants/palette';

export const SEVERITY_LOOKS: Record<WeatherAlert['severity'], { word: string; hue: Hue }> = {
  extreme: { word: 'Extreme', hue: 'pink' },
  severe: { word: 'Severe', hue: 'red' },
  moderate: { word: 'Moderate', hue: 'yellow' },
  minor: { word: 'Minor', hue: 'sky' },
  unknown: { word: 'Not rated', hue: 'gray' },
};

const isWarning = ({ event }: WeatherAlert): boolean => /\bwarning\b/i.test(event);

export const hasExpired = ({ expires }: WeatherAlert, now: number): boolean => Date.parse(expires) <= now;
const hasBegun = ({ onset }: WeatherAlert, now: number): boolean => Date.parse(onset) <= now;

/** A watch and its warning share a severity, and an avalanche warning has none, so the event's name goes first. */
function rankOf(alert: WeatherAlert, now: number): number[] {
  return [
    Number(!isWinterAlert(alert.event)),
    Number(!isWarning(alert)),
    ALERT_SEVERITIES.indexOf(alert.severity),
    Number(!hasBegun(alert, now)),
    Date.parse(alert.expires),
  ];
}

/** Those that haven't expired: winter ones first, and within each kind the gravest. */
export function currentAlerts(alerts: readonly WeatherAlert[], now: number): WeatherAlert[] {
  return alerts
    .filter((alert) => !hasExpired(alert, now))
    .map((alert) => ({ alert, rank: rankOf(alert, now) }))
    .sort(
      (a, b) =>
        a.rank.reduce((order, part, index) => order || part - (b.rank[index] ?? 0), 0) ||
        a.alert.id.localeCompare(b.alert.id),
    )
    .map(({ alert }) => alert);
}

/** Those in effect lead. One issued for tonight still counts, since it decides when to leave. */
export function winterWarnings(alerts: readonly WeatherAlert[], now: number): WeatherAlert[] {
  const warnings = currentAlerts(alerts, now).filter(
    (alert) => isWinterAlert(alert.event) && isWarning(alert),
  );
  return [
    ...warnings.filter((alert) => hasBegun(alert, now)),
    ...warnings.filter((alert) => !hasBegun(alert, now)),
  ];
}

/** "Until 4:00 PM", or "From 10:00 PM until Mar 18, 4:00 PM" before it begins. */
export function alertSpan(alert: WeatherAlert, view: TimeView): string {
  const end = formatTime(alert.expires, view);
  return hasBegun(alert, view.now) ? `Until ${end}` : `From ${formatTime(alert.onset, view)} until ${end}`;
}
