import type { TimeView } from '@roads/core';
import type { ReactElement } from 'react';
import { CameraStrip } from '@/components/cameras/CameraStrip';
import { IncidentRow } from '@/components/incidents/IncidentRow';
import { TYPE_LOOKS } from '@/constants/looks';
import { isSegment, type Post, withoutEchoes } from '@/lib/roads/report';
import type { RoutePage } from '@/lib/roads/route-page';
import { chainRules } from '@/lib/roads/summary';
import { ChainPlaceRow, ChainRuleRow } from './ChainRows';
import type { Group } from './GroupedList';
import { JobRow } from './JobRow';
import { PlowRow } from './PlowRow';
import { SegmentRow } from './SegmentRow';

export interface PageRow {
  key: string;
  kind: string;
  element: ReactElement;
}

function reportRow(source: Post['source']): PageRow {
  return isSegment(source)
    ? { key: source.id, kind: 'segment', element: <SegmentRow segment={source} onRoute /> }
    : { key: source.id, kind: 'card', element: <IncidentRow event={source} /> };
}

function chainRows({ report }: RoutePage, who: 'cars' | 'trucks'): PageRow[] {
  return chainRules(report.chains, who).flatMap((posts, rule) => [
    { key: `rule ${rule}`, kind: 'rule', element: <ChainRuleRow rule={posts[0]} /> },
    ...withoutEchoes(posts).map((post, place) => ({
      key: `${rule} ${place}`,
      kind: 'place',
      element: <ChainPlaceRow post={post} />,
    })),
  ]);
}

/** The route page's lists, in the order that a driver asks. */
export function routeGroups(page: RoutePage, view: TimeView): Group<PageRow>[] {
  const { report, cameras, jobs, plows } = page;
  // Events and segments are drawn differently, so each kind has its own run of rows.
  const closed = [...new Set(withoutEchoes(report.closures).map(({ source }) => source))];
  return [
    {
      title: 'Closures',
      look: TYPE_LOOKS.closure,
      rows: closed.filter((row) => !isSegment(row)).map(reportRow),
    },
    { title: 'Closed sections', look: TYPE_LOOKS.closure, rows: closed.filter(isSegment).map(reportRow) },
    {
      title: 'Chain rules for cars',
      look: TYPE_LOOKS.chain_control,
      rows: chainRows(page, 'cars'),
      count: null,
    },
    {
      title: 'Chain rules for trucks',
      look: TYPE_LOOKS.chain_control,
      rows: chainRows(page, 'trucks'),
      count: null,
    },
    { title: 'Incidents', rows: report.incidents.map(reportRow) },
    {
      title: 'Cameras',
      count: cameras.length,
      rows:
        cameras.length > 0 ? [{ key: 'all', kind: 'card', element: <CameraStrip cameras={cameras} /> }] : [],
    },
    { title: 'Conditions', rows: report.segments.map(reportRow) },
    {
      title: 'Planned in the next 7 days',
      rows: jobs.map((job) => ({
        key: job.key,
        kind: 'job',
        element: <JobRow job={job} view={view} onRoute />,
      })),
    },
    {
      title: 'Plows',
      rows: plows.map((sighting) => ({
        key: sighting.plow.id,
        kind: 'plow',
        element: <PlowRow sighting={sighting} />,
      })),
    },
  ];
}
