import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Notice } from '@/components/ui';
import {
  type CameraGroup,
  isFull,
  MOST_CAMERAS,
  withCamera,
  withoutCameras,
} from '@/lib/cameras/group-rules';
import { changeGroups } from '@/lib/cameras/groups';

const LIMIT = `A group holds at most ${MOST_CAMERAS} cameras`;

interface Membership {
  setMember: (group: CameraGroup, cameraId: string, isMember: boolean) => void;
  /** Shown in place, since a toast would be beneath the sheet. */
  limitNotice: ReactElement | null;
}

export function useMembership(): Membership {
  const [fullName, setFullName] = useState<string | null>(null);
  return {
    setMember(group, cameraId, isMember) {
      const isRefused = isMember && isFull(group);
      setFullName(isRefused ? group.name : null);
      if (isRefused && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(LIMIT);
      if (isMember) changeGroups(withCamera, group.id, cameraId);
      else changeGroups(withoutCameras, [cameraId], group.id);
    },
    limitNotice:
      fullName === null ? null : (
        <Notice title={LIMIT} message={`Remove one from ${fullName} to add another.`} />
      ),
  };
}
