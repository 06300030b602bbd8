import type { PollContext } from '../reconcile/state';
import type { RoadEvent } from '../schemas/events';
import { regionOf } from '../schemas/feeds';
import type { Message } from '../schemas/messages';
import { clip } from '../text';
import { iso, zonesDiffer } from '../time';
import { inBothZones, titleOf, UNKNOWN_ID_WORDS, type Words } from './wording';

/** A message as it is worded once for everyone who gets it. */
export interface Notice {
  message: Message;
  /** The body for a phone whose clock differs from the road's. */
  bodyWithZone: string;
  zone: string;
  /** What it is about: the job, else the incident, else the route. "Told once" is counted by this. */
  topic: string;
  /** Whether it goes to those who track the incident, or to those who follow `routeId`. */
  routeId: string | null;
}

const SAMPLE_REGION = 'sample';

/** Together 1,000 bytes. */
const TITLE_BYTES = 160;
const BODY_BYTES = 840;

export function wordedNotice(
  subjectId: string,
  title: string,
  words: Words,
  context: PollContext,
): Pick<Notice, 'bodyWithZone' | 'zone'> & Pick<Message, 'title' | 'body' | 'muted' | 'createdAt'> {
  const { text, textWithZone } = inBothZones(words, context);
  const mark = regionOf(subjectId) === SAMPLE_REGION ? 'Sample data: ' : '';
  return {
    title: clip(mark + title, TITLE_BYTES),
    body: clip(text, BODY_BYTES),
    bodyWithZone: clip(textWithZone, BODY_BYTES),
    zone: context.zone,
    muted: false,
    createdAt: iso(context.now),
  };
}

/** Small enough that a whole message fits in a push. */
function portable(event: RoadEvent): RoadEvent {
  const { chainRule, schedule } = event;
  return {
    ...event,
    roadway: clip(event.roadway, 60),
    location: clip(event.location, 120),
    description: clip(event.description, 400),
    lanesAffected: event.lanesAffected && clip(event.lanesAffected, 80),
    chainRule: chainRule && {
      ...chainRule,
      level: clip(chainRule.level, 40),
      requirement: clip(chainRule.requirement, 200),
    },
    schedule: schedule && { kind: 'prose', text: '' },
    jobId: null,
  };
}

type IncidentReason = Extract<Message, { kind: 'incident' }>['reason'];

export function topicOf(event: RoadEvent): string {
  return event.jobId ?? event.id;
}

export interface IncidentNews {
  reason: IncidentReason;
  /** Tells this news from other news of the same event and reason. */
  occasion: string;
  words: Words;
  wasFullClosure?: boolean;
}

export function incidentNotice(event: RoadEvent, news: IncidentNews, context: PollContext): Notice {
  const { bodyWithZone, zone, ...worded } = wordedNotice(event.id, titleOf(event), news.words, context);
  const { reason } = news;
  // Updated, ended and resumed share a form: one message for each revision, whichever it is called.
  const label = reason === 'new' || reason === 'starting' ? reason : 'revision';
  return {
    message: {
      id: `${event.id}/${label}/${news.occasion}`,
      kind: 'incident',
      incidentId: event.id,
      reason,
      ...worded,
      urgent: event.isFullClosure || news.wasFullClosure === true,
      incident: portable(event),
    },
    bodyWithZone,
    zone,
    topic: topicOf(event),
    routeId: reason === 'new' ? event.routeId : null,
  };
}

/** The ending of a tracked id that no source knows. */
export function unknownIdNotice(incidentId: string, context: PollContext): Notice {
  const { title, body } = UNKNOWN_ID_WORDS;
  const { bodyWithZone, zone, ...worded } = wordedNotice(incidentId, title, () => body, context);
  const id = `${incidentId}/unknown`;
  return {
    message: { id, kind: 'incident', incidentId, reason: 'ended', ...worded, urgent: false, incident: null },
    bodyWithZone,
    zone,
    topic: incidentId,
    routeId: null,
  };
}

/** `id` must differ each time, so that every test shows. */
export function testNotice(id: string, now: number): Notice {
  const body = 'Alerts from Road Conditions reach this device.';
  const fields = { title: 'Test notification', body, muted: false, urgent: false, createdAt: iso(now) };
  return {
    message: { id: `test/${id}`, kind: 'test', reason: 'test', ...fields },
    bodyWithZone: body,
    zone: 'UTC',
    topic: 'test',
    routeId: null,
  };
}

/** A notice as one install reads it. */
export function messageFor(
  { message, bodyWithZone, zone }: Notice,
  readerZone: string,
  muted: boolean,
): Message {
  const labelled =
    bodyWithZone !== message.body && zonesDiffer(Date.parse(message.createdAt), zone, readerZone);
  return { ...message, body: labelled ? bodyWithZone : message.body, muted };
}

/** A newer message with the same subject replaces an older one, in the outbox and on the phone's screen. */
export function subjectOf(message: Message): string {
  if (message.kind === 'incident') return message.incidentId;
  return message.kind === 'route' ? message.subject : 'test';
}
