import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { FIXED } from '@/constants/palette';
import type { Picture } from '@/lib/cameras/still';
import { themedStyles } from '@/lib/theme';

export function NoPicture({ reason }: { reason: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.empty]}>
      <Icon name="cameraOff" size={24} color="muted" />
      <Text variant="caption" color="muted" center>
        {reason}
      </Text>
    </View>
  );
}

interface Props {
  picture: Picture;
  /** Uncropped and with no badges over it, for the viewer. */
  whole?: boolean;
}

export function CameraPicture({ picture, whole }: Props): ReactElement {
  const styles = useStyles();
  const { layers, absence, age, isStale } = picture;
  return (
    <View style={styles.frame}>
      {absence !== null && <NoPicture reason={absence} />}
      {layers.map(({ uri, isShown, onLoad, onError }) => (
        <Image
          key={uri}
          testID={isShown ? 'shown-picture' : 'coming-picture'}
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit={whole ? 'contain' : 'cover'}
          onLoad={onLoad}
          onError={onError}
          style={[StyleSheet.absoluteFill, !isShown && styles.unseen]}
        />
      ))}
      {age !== null && !whole && (
        <View style={styles.badges}>
          <View style={styles.age}>
            <Text variant="label" style={styles.ageText}>
              {age}
            </Text>
          </View>
          {isStale && <Badge label="Stale" color="yellow" solid />}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { width: '100%', aspectRatio: 4 / 3, backgroundColor: colors.raised },
  empty: { alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, padding: SPACE.sm },
  unseen: { opacity: 0 },
  badges: {
    position: 'absolute',
    inset: SPACE.sm - SPACE.xxs,
    alignItems: 'flex-start',
    gap: SPACE.xs,
  },
  age: {
    paddingHorizontal: SPACE.sm - SPACE.xxs,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.sm,
    backgroundColor: FIXED.scrim,
  },
  ageText: { color: FIXED.white },
}));
