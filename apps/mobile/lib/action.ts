import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { queryClient } from '@/lib/feeds/client';

/** Something the user asked for, and its outcome. Offline it is tried at once, never held to run unasked later. */
export function useAction<Outcome>(action: () => Promise<Outcome>): UseMutationResult<Outcome, Error, void> {
  return useMutation({ mutationFn: action, networkMode: 'always', gcTime: 0 }, queryClient);
}
