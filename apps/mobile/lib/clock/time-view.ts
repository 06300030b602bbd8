import type { TimeView } from '@roads/core';
import { useMemo } from 'react';
import { useRegion } from '@/lib/feeds/regions';
import { phoneZone, useNow } from './now';

let lastAsked = { at: NaN, zone: 'UTC' };

/** Asked once a tick, not once a row: the answer is slow, and changes when a traveller crosses a zone. */
function readerZoneAt(at: number): string {
  if (lastAsked.at !== at) lastAsked = { at, zone: phoneZone() };
  return lastAsked.zone;
}

/** How to read times on a road in `zone`: by default, the current region's. */
export function useTimeView(zone?: string): TimeView {
  const regionZone = useRegion()?.timeZone;
  const now = useNow();
  const roadZone = zone ?? regionZone;
  return useMemo(() => {
    const readerZone = readerZoneAt(now);
    return { zone: roadZone ?? readerZone, readerZone, now };
  }, [roadZone, now]);
}
