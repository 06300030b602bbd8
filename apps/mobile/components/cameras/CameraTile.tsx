import { type Camera, roadWords } from '@roads/core';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { usePicture } from '@/lib/cameras/still';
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
      {children}
      <View style={styles.words}>
        <Text variant="label" color={grayed ? 'muted' : 'text'} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {caption}
        </Text>
      </View>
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
  return (
    <TileFrame
      id={camera.id}
      name={camera.name}
      caption={joined([camera.roadway, note], ' · ')}
      spoken={joined([camera.roadway && roadWords(camera), note, absence, age, isStale && 'stale'], ', ')}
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

/** A saved camera that no feed at hand lists. */
export function UnlistedTile({ id, name }: { id: string; name: string }): ReactElement {
  return (
    <TileFrame id={id} name={name} caption="Not in the camera list" spoken="not in the camera list" grayed>
      <NoPicture reason="Image unavailable" />
    </TileFrame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  words: { gap: SPACE.xxs, padding: SPACE.md - SPACE.xxs },
}));
