import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GroupList } from '@/components/cameras/GroupList';

export default function GroupsScreen(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Groups' }} />
      <GroupList />
    </>
  );
}
