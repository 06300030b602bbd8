import type { ReactNode } from 'react';
import { regionsOf } from '@/lib/cameras/catalog';
import { useFavorites } from '@/lib/cameras/favorites';
import { useGroups } from '@/lib/cameras/groups';
import { useCameraSync } from '@/lib/cameras/sync';

function RegionSync({ regionId }: { regionId: string }): null {
  useCameraSync(regionId);
  return null;
}

/** Follows the camera feed of every region that has a saved camera. It draws nothing. */
export function CameraSync(): ReactNode {
  const { groups, loaded: hasGroups } = useGroups();
  const { favorites, loaded: hasFavorites } = useFavorites();
  if (!hasGroups || !hasFavorites) return null;
  const ids = [...groups.flatMap(({ cameraIds }) => cameraIds), ...favorites.map(({ cameraId }) => cameraId)];
  return regionsOf(ids).map((regionId) => <RegionSync key={regionId} regionId={regionId} />);
}
