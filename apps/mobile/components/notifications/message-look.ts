import type { Message } from '@roads/core';
import { type Look, lookOfEvent } from '@/constants/looks';

export function lookOfMessage(message: Message): Pick<Look, 'icon' | 'hue'> {
  if (message.kind === 'test') return { icon: 'bell', hue: 'gray' };
  if (message.kind === 'route') return { icon: 'road', hue: 'sky' };
  // Grey, not green: an incident that left the feed says nothing about the road.
  return message.incident && message.reason !== 'ended'
    ? lookOfEvent(message.incident)
    : { icon: 'history', hue: 'gray' };
}
