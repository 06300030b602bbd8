import type { FeedStatus, FeedView, Standing } from '@/lib/feeds';
import type { Layer } from './layers';

type Aged = Pick<FeedView, 'status' | 'standing' | 'asOf' | 'complete' | 'partial' | 'missing'>;

export interface MapStatus extends Omit<Aged, 'status'> {
  loading: Layer[];
  /** Switched on, failed, and with nothing saved: the map must not look as if there were none. */
  unavailable: Layer[];
}

const WORST_FIRST: Standing[] = ['offline', 'failing', 'stale'];
/** These are polled seldom by design and carry times of their own, so they date the map only when alone. */
const SLOW: Layer[] = ['cameras', 'radar'];

/** The layers on show as one feed: as old as the oldest, and in the worst trouble of any. */
export function mapStatus(feeds: Record<Layer, Aged>, shown: Layer[]): MapStatus {
  const thatAre = (status: FeedStatus): Layer[] => shown.filter((layer) => feeds[layer].status === status);
  const ready = thatAre('ready');
  const views = ready.map((layer) => feeds[layer]);
  const troubled = ready.filter((layer) => feeds[layer].standing !== 'live' || !feeds[layer].complete);
  const candidates = troubled.length > 0 ? troubled : ready;
  const quick = candidates.filter((layer) => !SLOW.includes(layer));
  return {
    asOf: (quick.length > 0 ? quick : candidates).map((layer) => feeds[layer].asOf).sort()[0],
    standing: WORST_FIRST.find((worst) => views.some(({ standing }) => standing === worst)) ?? 'live',
    complete: views.every(({ complete }) => complete),
    partial: views.some(({ partial }) => partial),
    missing: [...new Set(views.flatMap(({ missing }) => missing))],
    loading: thatAre('loading'),
    unavailable: thatAre('unavailable'),
  };
}
