import { instantSchema, regionOf, sameWords, tidy } from '@roads/core';
import { z } from 'zod';

export const MOST_CAMERAS = 30;
export const LONGEST_NAME = 40;

export const groupSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  /** In the order added, from any region. */
  cameraIds: z.array(z.string()),
  position: z.int(),
  createdAt: instantSchema,
});
export type CameraGroup = z.infer<typeof groupSchema>;

const cleanName = (typed: string): string => tidy(typed).normalize();
const unspaced = (name: string): string => cleanName(name).replaceAll(' ', '');

/** Why a group can't take this name; null when it can. `ownId` is the group being renamed. */
export function nameFault(
  groups: CameraGroup[],
  typed: string,
  ownId?: string,
): 'empty' | 'long' | 'taken' | null {
  const name = cleanName(typed);
  if (name.replace(/[\p{Cf} ]/gu, '') === '') return 'empty';
  if ([...name].length > LONGEST_NAME) return 'long';
  const isTaken = groups.some(
    (group) => group.id !== ownId && sameWords(unspaced(group.name), unspaced(name)),
  );
  return isTaken ? 'taken' : null;
}

export const isFull = ({ cameraIds }: CameraGroup): boolean => cameraIds.length >= MOST_CAMERAS;

const numbered = (groups: CameraGroup[]): CameraGroup[] =>
  groups.map((group, position) => ({ ...group, position }));

function changed(
  groups: CameraGroup[],
  id: string,
  change: (group: CameraGroup) => Partial<CameraGroup>,
): CameraGroup[] {
  return groups.map((group) => (group.id === id ? { ...group, ...change(group) } : group));
}

export function withGroup(
  groups: CameraGroup[],
  { id, name, createdAt }: Pick<CameraGroup, 'id' | 'name' | 'createdAt'>,
): CameraGroup[] {
  if (nameFault(groups, name)) return groups;
  return numbered([...groups, { id, name: cleanName(name), cameraIds: [], position: 0, createdAt }]);
}

export function withoutGroup(groups: CameraGroup[], id: string): CameraGroup[] {
  return numbered(groups.filter((group) => group.id !== id));
}

export function renamed(groups: CameraGroup[], id: string, name: string): CameraGroup[] {
  return nameFault(groups, name, id) ? groups : changed(groups, id, () => ({ name: cleanName(name) }));
}

export function moved(groups: CameraGroup[], id: string, position: number): CameraGroup[] {
  const others = groups.filter((group) => group.id !== id);
  others.splice(Math.max(0, position), 0, ...groups.filter((group) => group.id === id));
  return numbered(others);
}

export function withCamera(groups: CameraGroup[], id: string, cameraId: string): CameraGroup[] {
  return changed(groups, id, (group) =>
    isFull(group) || group.cameraIds.includes(cameraId) ? {} : { cameraIds: [...group.cameraIds, cameraId] },
  );
}

export function withoutCameras(groups: CameraGroup[], cameraIds: string[], id?: string): CameraGroup[] {
  return groups.map((group) =>
    id === undefined || group.id === id
      ? { ...group, cameraIds: group.cameraIds.filter((held) => !cameraIds.includes(held)) }
      : group,
  );
}

/** The grouped cameras of this region that its list no longer holds. */
export function unlisted(
  groups: CameraGroup[],
  regionId: string,
  listed: { has(id: string): boolean },
): string[] {
  const held = new Set(groups.flatMap(({ cameraIds }) => cameraIds));
  return [...held].filter((id) => regionOf(id) === regionId && !listed.has(id));
}
