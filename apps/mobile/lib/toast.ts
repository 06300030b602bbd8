import { create } from 'zustand';

export const useToast = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

/** Says something briefly at the foot of whichever screen is open. */
export function showToast(message: string): void {
  useToast.setState({ toast: { message } });
}
