import { type Camera, instantSchema, iso } from '@roads/core';
import { z } from 'zod';
import { now } from '@/lib/clock';
import { createSavedStore } from '@/lib/stores/saved-store';

const favoriteSchema = z.object({
  cameraId: z.string(),
  addedAt: instantSchema,
  /** As last listed, for a widget, which has no feed to look them up in. */
  name: z.string(),
  imageUrl: z.string(),
});
export type Favorite = z.infer<typeof favoriteSchema>;

/** The user's favorite cameras in every region, in the order added. */
export const useFavorites = createSavedStore({
  name: 'favorites',
  version: 1,
  schema: z.object({ favorites: z.array(favoriteSchema) }),
  defaults: { favorites: [] },
});

export function useFavorite(id: string): Favorite | undefined {
  return useFavorites(({ favorites }) => favorites.find(({ cameraId }) => cameraId === id));
}

export function addFavorite({ id, name, imageUrl }: Camera): void {
  const favorite = { cameraId: id, addedAt: iso(now()), name, imageUrl };
  useFavorites.setState((state) =>
    state.favorites.some(({ cameraId }) => cameraId === id)
      ? state
      : { favorites: [...state.favorites, favorite] },
  );
}

export function removeFavorite(id: string): void {
  useFavorites.setState(({ favorites }) => ({
    favorites: favorites.filter(({ cameraId }) => cameraId !== id),
  }));
}

/** Takes up the names and addresses that a feed now gives. */
export function renewFavorites(listed: ReadonlyMap<string, Camera>): void {
  useFavorites.setState((state) => {
    const favorites = state.favorites.map((favorite) => {
      const { name, imageUrl } = listed.get(favorite.cameraId) ?? favorite;
      return name === favorite.name && imageUrl === favorite.imageUrl
        ? favorite
        : { ...favorite, name, imageUrl };
    });
    return favorites.every((favorite, index) => favorite === state.favorites[index]) ? state : { favorites };
  });
}
