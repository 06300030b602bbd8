import { type Camera, formatAge, MINUTE, regionOf } from '@roads/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { backend } from '@/lib/api';
import { useNow } from '@/lib/clock';

const REFRESH_EVERY = MINUTE;
const STALE_AFTER = 15 * MINUTE;
/** Tiles that appear together share one request. */
const GATHER_FOR = 30;
const WAIT_FOR_TIME = 3000;

/** One picture from a camera, and when it was taken. */
interface Still {
  uri: string;
  takenAt: string | null;
}

const pause = (ms: number): Promise<null> => new Promise((resolve) => setTimeout(() => resolve(null), ms));

const gathering = new Map<string, { ids: Set<string>; times: Promise<Record<string, string | null>> }>();

async function askImageTime(id: string): Promise<string | null> {
  const regionId = regionOf(id);
  let batch = gathering.get(regionId);
  if (!batch) {
    const ids = new Set<string>();
    const times = pause(GATHER_FOR).then(async () => {
      gathering.delete(regionId);
      return (await backend.cameraImageTimes(regionId, [...ids])).data;
    });
    batch = { ids, times };
    gathering.set(regionId, batch);
  }
  batch.ids.add(id);
  return (await batch.times)[id] ?? null;
}

/** The time is read before the picture, so a picture is never older than it is said to be. */
async function nextStill({ id, imageUrl, imageTakenAt }: Camera): Promise<Still> {
  if (!/^https?:/i.test(imageUrl)) return { uri: imageUrl, takenAt: imageTakenAt };
  const takenAt =
    imageTakenAt ?? (await Promise.race([askImageTime(id).catch(() => null), pause(WAIT_FOR_TIME)]));
  // A camera keeps one address for every picture, so only a changed one gets past the caches.
  const [address = ''] = imageUrl.split('#');
  return { uri: `${address}${address.includes('?') ? '&' : '?'}_=${Date.now()}`, takenAt };
}

export interface Picture {
  /** The picture on screen, then the one that is loading out of sight to replace it. */
  layers: { uri: string; isShown: boolean; onLoad: () => void; onError: () => void }[];
  /** Why there is no picture. */
  absence: 'Out of service' | 'Image unavailable' | null;
  /** Of the picture on screen; null while there is none. */
  age: string | null;
  takenAt: string | null;
  isStale: boolean;
}

/** A camera's picture, renewed every minute while its screen is in front. Key its component by the camera. */
export function usePicture(camera: Camera): Picture {
  const now = useNow();
  const isFocused = useIsFocused();
  const { data: latest } = useQuery({
    queryKey: ['still', camera.id, camera.imageTakenAt, camera.imageUrl],
    queryFn: () => nextStill(camera),
    enabled: isFocused && !camera.disabled,
    placeholderData: keepPreviousData,
    staleTime: REFRESH_EVERY,
    gcTime: REFRESH_EVERY,
    refetchInterval: REFRESH_EVERY,
  });
  const [loaded, setLoaded] = useState<Still>();
  const [failedUri, setFailedUri] = useState<string>();
  if (camera.disabled)
    return { layers: [], absence: 'Out of service', age: null, takenAt: null, isStale: false };

  const shown = latest?.uri === loaded?.uri ? latest : loaded;
  const coming = latest?.uri === shown?.uri || latest?.uri === failedUri ? undefined : latest;
  const takenAt = shown?.takenAt ?? null;
  return {
    layers: [shown, coming]
      .filter((still) => still !== undefined)
      .map((still) => ({
        uri: still.uri,
        isShown: still === shown,
        onLoad: () => setLoaded(still),
        onError: () => {
          setFailedUri(still.uri);
          // The last picture stays only if its age can show that it is falling behind.
          if (takenAt === null || still === shown) setLoaded(undefined);
        },
      })),
    absence: !shown && failedUri !== undefined ? 'Image unavailable' : null,
    age: shown ? (takenAt === null ? 'Age unknown' : formatAge(takenAt, now)) : null,
    takenAt,
    isStale: takenAt !== null && now - Date.parse(takenAt) > STALE_AFTER,
  };
}
