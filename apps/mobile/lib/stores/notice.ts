import { create } from 'zustand';

/** Why something that the user asked for was turned down, until it has been shown. */
export const useNotice = create<{ text: string | null }>(() => ({ text: null }));
