import { type Message, messageSchema, regionOf, subjectOf } from '@roads/core';
import { create } from 'zustand';
import { queryClient } from '@/lib/feeds/client';
import { fileMessages } from './inbox';
import { noteLatest, noteUnlisted } from './tracking';

const ROAD_FEEDS: unknown[] = ['incidents', 'planned-events', 'conditions'];

export const messageHandlers = new Set<(message: Message) => void>();
const shownIds = new Set<string>();

/** The message that the app is showing over its screens. */
export const useBanner = create<{ message: Message | null }>(() => ({ message: null }));

function refreshFor(messages: Message[]): void {
  const subjects = messages.map(subjectOf);
  const regions = subjects.map(regionOf);
  void queryClient.invalidateQueries({
    predicate: ({ queryKey: [kind, id, feed] }) =>
      kind === 'incident'
        ? subjects.includes(String(id))
        : regions.includes(String(id)) && ROAD_FEEDS.includes(feed),
  });
}

/** Takes in messages, oldest first, however they came; returns those not heard before. */
export function receive(messages: Message[]): Message[] {
  const fresh = fileMessages(messages);
  for (const message of fresh) {
    if (message.kind === 'incident' && message.incident) noteLatest([message.incident]);
    else if (message.kind === 'incident' && message.reason === 'ended') noteUnlisted(message.incidentId);
    messageHandlers.forEach((handler) => handler(message));
  }
  if (fresh.length > 0) refreshFor(fresh);
  return fresh;
}

/** Of several at once, the latest full closure is shown, else the latest; Updates has them all. */
export function showBanner(messages: Message[]): void {
  const audible = messages.filter(({ muted }) => !muted);
  const message = audible.filter(({ urgent }) => urgent).at(-1) ?? audible.at(-1);
  if (!message) return;
  shownIds.add(message.id);
  useBanner.setState({ message });
}

/** False when the app has already shown this message, so that the system shouldn't. */
export function receivePush(payload: unknown): boolean {
  const message = messageSchema.safeParse(payload).data;
  if (!message) return true;
  receive([message]);
  return !shownIds.has(message.id);
}
