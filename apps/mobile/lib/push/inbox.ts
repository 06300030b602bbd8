import { type Message, messageSchema } from '@roads/core';
import { z } from 'zod';
import { createSavedStore } from '@/lib/stores/saved-store';

const MOST_UPDATES = 200;

const updateSchema = z.object({ message: messageSchema, read: z.boolean() });
export type Update = z.infer<typeof updateSchema>;

/** The history of messages, newest first, and how far the server's copy of it has been read. */
export const useInbox = createSavedStore({
  name: 'updates',
  version: 1,
  schema: z.object({ updates: z.array(updateSchema), cursor: z.string().nullable() }),
  defaults: { updates: [], cursor: null },
});

export function useUnreadCount(): number {
  return useInbox(({ updates }) => updates.filter(({ read }) => !read).length);
}

function unheard(messages: Message[], updates: Update[]): Message[] {
  const known = new Set(updates.map(({ message }) => message.id));
  return messages.filter(({ id }) => !known.has(id) && known.add(id));
}

/** Files messages, oldest first, and returns those that hadn't come before by push or from the server. */
export function fileMessages(messages: Message[]): Message[] {
  const fresh = unheard(messages, useInbox.getState().updates);
  if (fresh.length === 0) return fresh;
  useInbox.setState(({ updates }) => ({
    updates: [
      ...unheard(fresh, updates)
        .reverse()
        .map((message) => ({ message, read: false })),
      ...updates,
    ]
      .sort((a, b) => Date.parse(b.message.createdAt) - Date.parse(a.message.createdAt))
      .slice(0, MOST_UPDATES),
  }));
  return fresh;
}

export function markRead(which: (message: Message) => boolean): void {
  useInbox.setState((state) => {
    if (!state.updates.some(({ message, read }) => !read && which(message))) return state;
    return {
      updates: state.updates.map((update) => (which(update.message) ? { ...update, read: true } : update)),
    };
  });
}
