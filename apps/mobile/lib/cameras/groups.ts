import { iso } from '@roads/core';
import { getRandomBytes } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { now } from '@/lib/clock';
import { createSavedStore } from '@/lib/stores/saved-store';
import { type CameraGroup, groupSchema, withGroup } from './group-rules';

/** The user's camera groups, in their order. */
export const useGroups = createSavedStore({
  name: 'camera-groups',
  version: 1,
  schema: z.object({ groups: z.array(groupSchema) }),
  defaults: { groups: [] },
});

/** Applies one of the group rules: `changeGroups(renamed, id, name)`. */
export function changeGroups<Args extends unknown[]>(
  rule: (groups: CameraGroup[], ...args: Args) => CameraGroup[],
  ...args: Args
): void {
  useGroups.setState(({ groups }) => ({ groups: rule(groups, ...args) }));
}

/** Gives the new group's id. */
export function createGroup(name: string): string {
  const id = uuid({ random: getRandomBytes(16) });
  changeGroups(withGroup, { id, name, createdAt: iso(now()) });
  return id;
}
