import { MINUTE, roadSearch } from '@roads/core';
import { type ReactElement, useMemo, useState } from 'react';
import { Chip, ChipRow, EmptyState, FeedPlaceholder, FeedStatus } from '@/components/ui';
import { useTimeView } from '@/lib/clock';
import { useFeed } from '@/lib/feeds';
import { collect } from '@/lib/roads/collect';
import { type Job, type JobGroup, jobsOf } from '@/lib/roads/jobs';
import { plural } from '@/lib/roads/summary';
import { GroupedList } from './GroupedList';
import { JobRow } from './JobRow';

const TITLES: Record<JobGroup, string> = {
  now: 'Now',
  today: 'Today',
  week: 'This week',
  later: 'Later',
  worded: 'Dates in the agency’s words',
  past: 'Past its planned end',
};

const keyOf = ({ key }: Job): string => key;
const closes = ({ repeats }: Job): boolean => repeats.some(({ isFullClosure }) => isFullClosure);

export function PlannedPane({ query }: { query: string }): ReactElement {
  const feed = useFeed('planned-events');
  const view = useTimeView();
  const [closuresOnly, setClosuresOnly] = useState(false);
  const { zone } = view;
  // A job changes group on the minute at the soonest, so thousands aren't sorted again at every tick.
  const minute = view.now - (view.now % MINUTE);
  const events = feed.rows;
  const jobs = useMemo(
    () =>
      jobsOf(
        (events ?? []).filter((event) => !closuresOnly || event.isFullClosure),
        minute,
        zone,
      ),
    [events, closuresOnly, minute, zone],
  );
  const found = useMemo(() => {
    const matches = roadSearch(query);
    return jobs.filter(({ lead }) =>
      matches(lead.routeId, () => `${lead.roadway} ${lead.location} ${lead.description}`),
    );
  }, [jobs, query]);
  const groups = useMemo(
    () => [...collect(found, ({ group }) => group)].map(([group, rows]) => ({ title: TITLES[group], rows })),
    [found],
  );

  const empty = events?.length ? (
    <EmptyState title="No planned events match your filters." />
  ) : (
    <EmptyState icon="calendar" color="gray" title="No planned events are listed." />
  );
  return (
    <>
      {events !== undefined && events.length > 0 && (
        <ChipRow label="Filter planned events">
          <Chip label="All" selected={!closuresOnly} onPress={() => setClosuresOnly(false)} />
          <Chip
            label="Full closures"
            icon="closed"
            iconColor="red"
            count={found.filter(closes).length}
            selected={closuresOnly}
            onPress={() => setClosuresOnly(!closuresOnly)}
          />
        </ChipRow>
      )}
      <GroupedList
        key={`${closuresOnly} ${query}`}
        groups={groups}
        keyOf={keyOf}
        renderRow={(job) => <JobRow job={job} view={view} />}
        header={<FeedStatus feed={feed} summary={plural(found.length, 'planned event')} />}
        empty={events ? empty : <FeedPlaceholder feed={feed} what="planned events" />}
        onRefresh={feed.refresh}
      />
    </>
  );
}
