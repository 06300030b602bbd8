import { type Camera, formatAge, roadWords } from '@roads/core';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { themedStyles } from '@/lib/theme';

export function CameraPreview({ camera }: { camera: Camera }): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const [failed, setFailed] = useState(false);
  const { id, name, imageUrl, imageTakenAt, disabled } = camera;
  const age = imageTakenAt ? formatAge(imageTakenAt, now) : 'Age unknown';
  const detail = [camera.roadway && roadWords(camera), age].filter(Boolean).join(' · ');
  return (
    <Touchable
      label={`Open camera, ${name}, ${detail}`}
      onPress={() => router.push({ pathname: '/camera/[id]', params: { id } })}
    >
      <View style={styles.picture}>
        {failed || disabled ? (
          <Text color="muted">{disabled ? 'Out of service' : 'Image unavailable'}</Text>
        ) : (
          <Image
            source={imageUrl}
            accessibilityLabel={`The view at ${name}`}
            cachePolicy="none"
            onError={() => setFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Row label={name} detail={detail}>
        <Icon name="forward" size={18} color="accent" />
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  picture: {
    aspectRatio: 16 / 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
}));
