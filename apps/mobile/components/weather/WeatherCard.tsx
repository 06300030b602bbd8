import { formatAge } from '@roads/core';
import type { ReactElement, ReactNode } from 'react';
import { Card, cardStatusOf, FeedBanner, FeedPlaceholder, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { useNow } from '@/lib/clock';
import type { FeedView } from '@/lib/feeds';

interface Props {
  title: string;
  icon: IconName;
  feed: FeedView;
  /** Plural and lower case: "snowfall reports". */
  what: string;
  /** Shown whatever becomes of the feed, so that another one can be chosen. */
  controls?: ReactNode;
  /** Goes before the feed's age. */
  note?: string;
  /** The feed has been read, but what it points to won't load. */
  broken?: boolean;
  children: ReactNode;
}

/** One feed on a card of its own, which loads, ages and fails without the others. */
export function WeatherCard({
  title,
  icon,
  feed,
  what,
  controls,
  note,
  broken,
  children,
}: Props): ReactElement {
  const now = useNow();
  const status = broken ? 'error' : cardStatusOf(feed);
  const age = status === 'live' && feed.asOf && `Checked ${formatAge(feed.asOf, now)}`;
  const foot = feed.rows ? [note, age].filter(Boolean).join('\n') : '';
  return (
    <Card title={title} icon={icon} status={status} onRefresh={feed.refresh} refreshing={feed.refreshing}>
      {controls}
      <FeedBanner feed={feed} />
      <FeedPlaceholder feed={feed} what={what} skeletons={2} />
      {feed.rows && children}
      {foot !== '' && (
        <Text variant="caption" color="muted">
          {foot}
        </Text>
      )}
    </Card>
  );
}
