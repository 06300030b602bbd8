import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CameraViewer } from '@/components/cameras/CameraViewer';

export default function CameraScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CameraViewer id={id} />;
}
