import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { type Favorite, useFavorites } from '@/lib/cameras/favorites';
import { CameraWidgets } from '@/modules/camera-widgets';

/** What a widget needs while the app is closed. Where there is no `imageUrl`, `note` says why. */
interface WidgetCamera {
  id: string;
  name: string;
  link: string;
  imageUrl: string | null;
  note: string | null;
}

/** The sample storm's pictures are drawn as SVG, which neither phone's widgets can decode. */
export const isSample = ({ imageUrl }: Favorite): boolean => imageUrl.startsWith('data:');

function widgetCamera(favorite: Favorite): WidgetCamera {
  const { cameraId: id, name, imageUrl } = favorite;
  return {
    id,
    name,
    link: `roadconditions://camera/${encodeURIComponent(id)}`,
    ...(isSample(favorite) ? { imageUrl: null, note: 'Sample camera' } : { imageUrl, note: null }),
  };
}

export const useHandOverFailed = create(() => false);

export async function handOver(): Promise<void> {
  const { favorites, loaded } = useFavorites.getState();
  // Favorites that are still being read would look like none, and blank every widget.
  if (!CameraWidgets || !loaded) return;
  try {
    await CameraWidgets.setCameras(JSON.stringify(favorites.map(widgetCamera)));
    useHandOverFailed.setState(false);
  } catch {
    useHandOverFailed.setState(true);
  }
}

/** Also hands over on each return to the app, which is how iOS widgets hear soonest of a freed slot. */
export function useWidgetHandOver(): void {
  useEffect(() => {
    void handOver();
    const stops = [
      useFavorites.subscribe(() => void handOver()),
      focusManager.subscribe((isFocused) => isFocused && void handOver()),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
