import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RouteScreen } from '@/components/roads/RouteScreen';

export default function RouteDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RouteScreen id={id} />;
}
