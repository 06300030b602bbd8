import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { IncidentDetail } from '@/components/incidents/IncidentDetail';

export default function IncidentScreen(): ReactElement {
  return <IncidentDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
