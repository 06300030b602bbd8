import { type Camera, formatTime, regionOf, roadWords } from '@roads/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Card, EmptyState, FeedBanner, FeedPlaceholder, Screen, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { camerasById } from '@/lib/cameras/catalog';
import { addFavorite, removeFavorite, useFavorite } from '@/lib/cameras/favorites';
import { usePicture } from '@/lib/cameras/still';
import { useTimeView } from '@/lib/clock';
import { useFeed, useRegion, useRegions } from '@/lib/feeds';
import { formatMileposts, useUnits } from '@/lib/units';
import { CameraPicture } from './CameraPicture';
import { GroupChooser } from './GroupChooser';

function CameraCard({ camera }: { camera: Camera }): ReactElement {
  const picture = usePicture(camera);
  const view = useTimeView(useRegion(regionOf(camera.id))?.timeZone);
  const mile = formatMileposts({ startMile: camera.mile }, useUnits());
  const { age, takenAt, isStale, absence } = picture;
  return (
    <Card flush>
      <View accessible role="img" aria-label={absence ?? `The view at ${camera.name}`}>
        <CameraPicture picture={picture} whole />
      </View>
      <View style={styles.facts}>
        <Text variant="title" role="heading" aria-level={2}>
          {camera.name}
        </Text>
        <Text color="muted">{[camera.roadway && roadWords(camera), mile].filter(Boolean).join(' · ')}</Text>
        <View style={styles.age}>
          <Text variant="strong">
            {takenAt === null ? age : `Taken ${age}, ${formatTime(takenAt, view)}`}
          </Text>
          {isStale && <Badge label="Stale" color="yellow" solid />}
        </View>
        {!camera.disabled && (
          <Text variant="caption" color="muted">
            Refreshes every 60 seconds.
          </Text>
        )}
      </View>
    </Card>
  );
}

export function CameraViewer({ id }: { id: string }): ReactElement {
  const regionId = regionOf(id);
  const feed = useFeed('cameras', regionId);
  const isOffered = useRegions().regions?.some((region) => region.id === regionId) ?? true;
  const isFavorite = useFavorite(id) !== undefined;
  const camera = camerasById(feed.rows).get(id);
  const isKnown = !isOffered || feed.status === 'ready';
  return (
    <Screen>
      <FeedBanner feed={feed} />
      {camera && <CameraCard key={id} camera={camera} />}
      {!isKnown && <FeedPlaceholder feed={feed} what="cameras" skeletons={3} />}
      {isKnown && !camera && (
        <EmptyState
          icon="cameraOff"
          color="gray"
          title="Camera not found"
          message="It isn't in the agency's list right now."
          action={{ label: 'See all cameras', onPress: () => router.dismissTo('/cameras') }}
        />
      )}
      {isFavorite ? (
        <Button
          variant="secondary"
          icon="starFilled"
          label="Remove from favorites"
          onPress={() => removeFavorite(id)}
        />
      ) : (
        camera && <Button icon="star" label="Add to favorites" onPress={() => addFavorite(camera)} />
      )}
      {camera && <GroupChooser cameraId={id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACE.xs, padding: SPACE.lg },
  age: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
