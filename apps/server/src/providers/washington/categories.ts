import type { IncidentType } from '@roads/core';
import type { Poll } from '../provider';
import { incidentTypeIn } from '../shared/condition-words';
import { sentencesOf } from './wording';

/** Alerts for people who are missing or wanted, and WSDOT's own housekeeping. */
export const NOT_ABOUT_ROADS =
  /^(?:(?:amber|blue|silver|missing .*|hit and run) alert|administrative|(?:radio )?alarm|complaint|emergency locates|fuel(?: station)?|graffiti tagger|(?:in|out of) service|its & it|psa|shift change|wire theft)$/i;

export const ROAD_REPORT = /^(?:weather|(?:road|pass) report)$/i;

/** Where the words that all agencies share would be wrong, or say nothing. */
const OWN_TYPES: [RegExp, IncidentType][] = [
  [/collision|fatality|semi truck/i, 'collision'],
  [/^hcb closed/i, 'closure'],
  [/sand|plowing|(?:road|pass) report/i, 'weather_advisory'],
  [/utilit|bridge work|shoulder operations|cable barrier/i, 'construction'],
  [
    /\brocks?\b|trees?\b|water over|power lines|abandoned|derelict|wrong way|pedestrian|signals|snow slide/i,
    'hazard',
  ],
  [
    /(?:lane|ramp|exit) closure|rest area|boat|bridge lift|motor open|ferry|toll|speed|express lane/i,
    'advisory',
  ],
  [/medical|bomb|rail event|traffic impacts|reopened/i, 'advisory'],
];

/** Never `chain_control`: WSDOT files mere advice under "Traction Advisory" too, so the text decides that. */
export function typeOf(category: string, text: string, poll: Poll): IncidentType {
  const [lead = ''] = sentencesOf(text);
  if (/^lane closure$/i.test(category) && incidentTypeIn(lead) === 'construction') return 'construction';
  const stated = OWN_TYPES.find(([pattern]) => pattern.test(category))?.[1] ?? incidentTypeIn(category);
  if (!stated) poll.unknown('EventCategory', category);
  const type = stated ?? incidentTypeIn(lead) ?? 'other';
  if (type === 'closure' && /park (?:and|&) ride|rest area|pedestrian crossing/i.test(lead))
    return 'advisory';
  return type === 'chain_control' ? 'weather_advisory' : type;
}
