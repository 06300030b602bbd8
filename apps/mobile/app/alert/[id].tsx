import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AlertScreen } from '@/components/weather/AlertScreen';

export default function AlertRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AlertScreen id={id} />;
}
