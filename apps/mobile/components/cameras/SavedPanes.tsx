import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, FeedBanner, FeedPlaceholder, Text } from '@/components/ui';
import { matching, regionsOf, useSlots } from '@/lib/cameras/catalog';
import { useFavorites } from '@/lib/cameras/favorites';
import type { CameraGroup } from '@/lib/cameras/group-rules';
import { useFeed } from '@/lib/feeds';
import { CameraGrid, NoMatch } from './CameraGrid';
import { CameraPicker } from './CameraPicker';
import { GroupIncidents } from './GroupIncidents';
import { editGroup, fillOf } from './group-parts';

function RegionTrouble({ regionId }: { regionId: string }): ReactElement {
  const feed = useFeed('cameras', regionId);
  return feed.status === 'unavailable' ? (
    <FeedPlaceholder feed={feed} what="cameras" />
  ) : (
    <FeedBanner feed={feed} />
  );
}

function Troubles({ ids }: { ids: string[] }): ReactElement[] {
  return regionsOf(ids).map((regionId) => <RegionTrouble key={regionId} regionId={regionId} />);
}

export function FavoritesPane({ query }: { query: string }): ReactElement {
  const favorites = useFavorites((state) => state.favorites);
  const ids = useMemo(() => favorites.map(({ cameraId }) => cameraId), [favorites]);
  return (
    <CameraGrid
      slots={matching(useSlots(ids), query)}
      query={query}
      header={<Troubles ids={ids} />}
      empty={
        ids.length > 0 ? (
          <NoMatch query={query} />
        ) : (
          <EmptyState
            icon="star"
            title="No favorites yet"
            message="Open a camera and choose Add to favorites."
          />
        )
      }
    />
  );
}

export function GroupPane({ group, query }: { group: CameraGroup; query: string }): ReactElement {
  const [isPicking, setPicking] = useState(false);
  const slots = useSlots(group.cameraIds);
  const add = { label: 'Add cameras', onPress: () => setPicking(true) };
  return (
    <>
      <CameraGrid
        slots={matching(slots, query)}
        query={query}
        header={
          <>
            <View style={styles.bar}>
              <Text variant="caption" color="muted" style={styles.fill}>
                {fillOf(group)}
              </Text>
              {slots.length > 0 && <Button variant="plain" {...add} />}
              <Button
                variant="plain"
                label="Edit"
                spokenLabel={`Edit ${group.name}`}
                onPress={() => editGroup(group.id)}
              />
            </View>
            <Troubles ids={group.cameraIds} />
          </>
        }
        footer={<GroupIncidents slots={slots} />}
        empty={
          slots.length > 0 ? (
            <NoMatch query={query} />
          ) : (
            <EmptyState
              icon="camera"
              title="No cameras in this group"
              message="They appear in the order you add them."
              action={add}
            />
          )
        }
      />
      {isPicking && <CameraPicker group={group} onClose={() => setPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  fill: { flexGrow: 1 },
});
