import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { z } from 'zod';
import { CameraWidgets } from '@/modules/camera-widgets';

export const WIDGET_LIMIT = 4;
/** Widgets settle their slots in their own time, and send the app no word of it. */
const LOOK_EVERY = 3000;

/** Only iOS tells widgets apart by size. */
const slotSchema = z.object({ cameraId: z.string(), size: z.enum(['small', 'medium', 'large']).optional() });
export type WidgetSlot = z.infer<typeof slotSchema>;

export const hasWidgets = (): boolean => CameraWidgets !== null;

/** The placed widgets, oldest first. Those past the limit are waiting for a slot. */
export function useWidgetSlots(): UseQueryResult<WidgetSlot[]> {
  return useQuery({
    queryKey: ['widget-slots'],
    queryFn: async () => z.array(slotSchema).parse(JSON.parse((await CameraWidgets?.getSlots()) ?? '[]')),
    enabled: useIsFocused(),
    refetchInterval: LOOK_EVERY,
  });
}
