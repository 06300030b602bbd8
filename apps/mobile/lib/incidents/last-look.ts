import { instantSchema, type RoadEvent } from '@roads/core';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { markSeen, useTrackedIncident, useUnreadCount } from '@/lib/push';
import { createSavedStore } from '@/lib/stores/saved-store';

const MOST_LOOKS = 200;

const useLooks = createSavedStore({
  name: 'incident-looks',
  version: 1,
  schema: z.object({ looks: z.array(z.object({ id: z.string(), updatedAt: instantSchema })) }),
  defaults: { looks: [] },
});

function noteLook({ id, updatedAt }: RoadEvent): void {
  useLooks.setState((state) => {
    if (state.looks.some((look) => look.id === id && look.updatedAt >= updatedAt)) return state;
    return {
      looks: [{ id, updatedAt }, ...state.looks.filter((look) => look.id !== id)].slice(0, MOST_LOOKS),
    };
  });
}

/** The revision that the user had seen before this visit, which is recorded as a look while `looking`. */
export function useLastLook(event: RoadEvent, looking: boolean): string | undefined {
  const loaded = useLooks((state) => state.loaded);
  const looked = useLooks(({ looks }) => looks.find(({ id }) => id === event.id)?.updatedAt);
  const seen = useTrackedIncident(event.id)?.lastSeenUpdatedAt;
  const [since, setSince] = useState<string>();
  if (loaded && since === undefined)
    setSince([looked, seen].filter(Boolean).sort().at(-1) ?? event.updatedAt);

  // A message can arrive after the change that it tells of is already on screen.
  const unread = useUnreadCount();
  useEffect(() => {
    if (!looking || since === undefined) return;
    noteLook(event);
    markSeen(event);
  }, [event, looking, since, unread]);
  return since;
}
