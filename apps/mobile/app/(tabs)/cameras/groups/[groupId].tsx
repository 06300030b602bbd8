import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GroupEditor } from '@/components/cameras/GroupEditor';

export default function GroupScreen(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return (
    <>
      <Stack.Screen options={{ title: 'Edit group' }} />
      <GroupEditor groupId={groupId} />
    </>
  );
}
