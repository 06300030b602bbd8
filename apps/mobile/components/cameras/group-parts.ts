import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import type { EmptyState } from '@/components/ui';
import { type CameraGroup, MOST_CAMERAS } from '@/lib/cameras/group-rules';

export const fillOf = ({ cameraIds }: CameraGroup): string =>
  `${cameraIds.length} of ${MOST_CAMERAS} cameras`;

export function editGroup(groupId: string): void {
  router.push({ pathname: '/cameras/groups/[groupId]', params: { groupId } });
}

export function noGroups(onCreate: () => void): ComponentProps<typeof EmptyState> {
  return {
    icon: 'folder',
    title: 'No groups yet',
    message: 'See a whole drive at once.',
    action: { label: 'Create group', onPress: onCreate },
  };
}
