import { formatAge, formatTime } from '@roads/core';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { useTimeView } from '@/lib/clock';
import type { FeedView } from '@/lib/feeds';
import { themedStyles, tint } from '@/lib/theme';
import { IconButton } from './Button';
import type { CardStatus } from './Card';
import { Icon } from './Icon';
import { Skeleton } from './Skeleton';
import { EmptyState, ErrorState } from './States';
import { Text } from './Text';

/** A feed, or a single incident. */
type Aged = Pick<FeedView, 'standing' | 'asOf' | 'refresh' | 'refreshing'> &
  Partial<Pick<FeedView, 'missing' | 'complete' | 'partial'>>;

/** A state's dozen districts can all fail at once, and the banner must leave room for the list. */
function namesOf(sources: readonly string[]): string {
  return sources.length > 2 ? `${sources[0]} and ${sources.length - 1} other sources` : sources.join(', ');
}

/** Why what is shown may not be the whole, current picture; null when it is. */
function troubleOf({ standing, missing = [], complete, partial }: Aged): string | null {
  if (standing === 'offline') return `No connection. Showing ${partial ? 'part of ' : ''}what was saved.`;
  if (missing.length > 0) return `Not answering: ${namesOf(missing)}.`;
  if (standing === 'failing') return 'The latest refresh failed.';
  if (standing === 'stale') return 'Conditions may have changed since.';
  return complete === false && !partial ? 'The latest report looks incomplete.' : null;
}

interface StatusProps {
  feed: Aged;
  /** Goes before the age: "34 incidents". */
  summary?: string;
  /** The road's zone, where it may not be the current region's. */
  zone?: string;
  style?: StyleProp<ViewStyle>;
}

/** How old the information is, with a refresh button. In any trouble it becomes the "Last updated" banner. */
export function FeedStatus({ feed, summary, zone, style }: StatusProps): ReactElement | null {
  const styles = useStyles();
  const view = useTimeView(zone);
  if (feed.asOf === undefined) return null;
  const trouble = troubleOf(feed);
  const age = formatAge(feed.asOf, view.now);
  return (
    <View style={[trouble !== null && styles.banner, style]}>
      <View style={[styles.line, trouble !== null && styles.troubled]}>
        {trouble === null ? (
          <>
            <View style={styles.dot} />
            <Text variant="caption" color="muted" style={styles.words}>
              {summary ? `${summary} · updated ${age}` : `Updated ${age}`}
            </Text>
          </>
        ) : (
          <>
            <Icon name={feed.standing === 'offline' ? 'offline' : 'clock'} color="yellow" />
            <View role="status" style={styles.words}>
              <Text variant="label">{`Last updated ${formatTime(feed.asOf, view)}`}</Text>
              <Text variant="caption">{trouble}</Text>
            </View>
          </>
        )}
        <IconButton icon="refresh" label="Refresh" onPress={feed.refresh} busy={feed.refreshing} />
      </View>
    </View>
  );
}

/** Only the banner, for a place that shows its age some other way. It is opaque, so it can float. */
export function FeedBanner(props: StatusProps): ReactElement | null {
  return troubleOf(props.feed) === null ? null : <FeedStatus {...props} />;
}

interface PlaceholderProps {
  feed: Pick<FeedView, 'status' | 'standing' | 'refresh' | 'refreshing'>;
  /** Plural and lower case: "road conditions". */
  what: string;
  skeletons?: number;
}

/** Stands in for a feed with no rows to show: loading, unavailable, or not published. Null once it is ready. */
export function FeedPlaceholder({ feed, what, skeletons = 5 }: PlaceholderProps): ReactElement | null {
  if (feed.status === 'ready') return null;
  if (feed.status === 'loading') return <Skeleton label={`Loading ${what}`} count={skeletons} />;
  if (feed.status === 'unpublished')
    return <EmptyState icon="info" color="gray" title={`The agency doesn't publish ${what}.`} />;
  const offline = feed.standing === 'offline';
  return (
    <ErrorState
      icon={offline ? 'offline' : 'error'}
      title="Data unavailable, retry"
      message={`${offline ? "The server can't be reached" : "The source isn't answering"}, and no ${what} are saved on this device.`}
      action={{ label: 'Retry', onPress: feed.refresh, busy: feed.refreshing }}
    />
  );
}

/** The pill for a card that shows this feed. */
export function cardStatusOf(feed: Aged & Pick<FeedView, 'status'>): CardStatus | undefined {
  if (feed.status === 'unpublished') return undefined;
  if (feed.status === 'loading') return 'loading';
  if (feed.status === 'unavailable') return 'error';
  return troubleOf(feed) === null ? 'live' : 'stale';
}

const useStyles = themedStyles(({ colors }) => ({
  line: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.xs,
  },
  banner: {
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  troubled: { gap: SPACE.md, paddingLeft: SPACE.md, backgroundColor: tint(colors.yellow) },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.green },
  words: { flex: 1, paddingVertical: SPACE.sm },
}));
