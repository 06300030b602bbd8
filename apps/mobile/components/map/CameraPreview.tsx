import { type Camera, roadWords } from '@roads/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CameraPicture } from '@/components/cameras/CameraPicture';
import { Icon, Row, Touchable } from '@/components/ui';
import { usePicture } from '@/lib/cameras/still';

export function CameraPreview({ camera }: { camera: Camera }): ReactElement {
  const picture = usePicture(camera);
  const { absence, age, isStale } = picture;
  const road = camera.roadway ? roadWords(camera) : undefined;
  return (
    <Touchable
      label={['Open camera', camera.name, road, absence, age, isStale && 'stale'].filter(Boolean).join(', ')}
      onPress={() => router.push({ pathname: '/camera/[id]', params: { id: camera.id } })}
    >
      <Row label={camera.name} detail={road}>
        <Icon name="forward" size={18} color="accent" />
      </Row>
      <CameraPicture picture={picture} />
    </Touchable>
  );
}
