import { type Camera, regionOf, roadWords } from '@roads/core';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { useFavorite } from '@/lib/cameras/favorites';
import { usePicture } from '@/lib/cameras/still';
import { useFeed } from '@/lib/feeds';
import { themedStyles } from '@/lib/theme';
import { CameraPicture, NoPicture } from './CameraPicture';

const joined = (parts: unknown[], separator: string): string => parts.filter(Boolean).join(separator);

interface FrameProps {
  id: string;
  name: string;
  caption: string;
  /** What a screen reader says after the name. */
  spoken: string;
  grayed: boolean;
  children: ReactNode;
}

function TileFrame({ id, name, caption, spoken, grayed, children }: FrameProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={`Camera, ${name}, ${spoken}`}
      feedback="fade"
      onPress={() => router.push({ pathname: '/camera/[id]', params: { id } })}
      style={styles.tile}
    >
      <View style={styles.words}>
        <Text variant="label" color={grayed ? 'muted' : 'text'} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {caption}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

interface Props {
  camera: Camera;
  /** Follows the roadway: "0.4 mi". */
  note?: string;
}

function LiveTile({ camera, note }: Props): ReactElement {
  const picture = usePicture(camera);
  const { absence, age, isStale } = picture;
  const road = camera.roadway && roadWords(camera);
  return (
    <TileFrame
      id={camera.id}
      name={camera.name}
      caption={joined([road, note], ' · ')}
      spoken={joined([road, note, absence, age, isStale && 'stale'], ', ')}
      grayed={camera.disabled}
    >
      <CameraPicture picture={picture} />
    </TileFrame>
  );
}

/** The key keeps a recycled tile from showing the last camera's picture under a new name. */
export const CameraTile = memo(function CameraTile(props: Props): ReactElement {
  return <LiveTile key={props.camera.id} {...props} />;
});

/** A saved camera that no feed at hand lists: its feed is loading, failing or without it. */
export function UnlistedTile({ id }: { id: string }): ReactElement {
  const name = useFavorite(id)?.name ?? 'Saved camera';
  const isLoading = useFeed('cameras', regionOf(id)).status === 'loading';
  const caption = isLoading ? 'Loading' : 'Not listed right now';
  const reason = isLoading ? 'No image yet' : 'Image unavailable';
  return (
    <TileFrame id={id} name={name} caption={caption} spoken={`${caption}, ${reason}`} grayed>
      <NoPicture reason={reason} />
    </TileFrame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    // The words come first in the page, in the order that the label says them.
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  words: { gap: SPACE.xxs, padding: SPACE.md - SPACE.xxs },
}));
