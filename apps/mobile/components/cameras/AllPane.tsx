import type { ReactElement } from 'react';
import { FeedStatus, Notice } from '@/components/ui';
import { cameraCount, useCameraSearch } from '@/lib/cameras/catalog';
import { useGroups } from '@/lib/cameras/groups';
import { CameraGrid, NoMatch } from './CameraGrid';
import { noGroups } from './group-parts';

export function AllPane({ query, onCreate }: { query: string; onCreate: () => void }): ReactElement {
  const { feed, cameras } = useCameraSearch(query);
  const hasNoGroups = useGroups(({ groups, loaded }) => loaded && groups.length === 0);
  return (
    <CameraGrid
      slots={cameras}
      query={query}
      onRefresh={feed.refresh}
      header={
        <>
          {hasNoGroups && query === '' && <Notice {...noGroups(onCreate)} color="accent" />}
          <FeedStatus feed={feed} summary={cameraCount(cameras.length)} />
        </>
      }
      empty={<NoMatch query={query} feed={feed} />}
    />
  );
}
