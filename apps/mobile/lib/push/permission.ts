import { create } from 'zustand';
import { queryClient } from '@/lib/feeds/client';
import { regionsQuery } from '@/lib/feeds/regions';
import { useDevice, useLink } from './link';
import { system } from './system';

/** `explain` comes before the system's prompt, and `denied` points to its settings. Each shows once a launch. */
export const usePrompt = create<{ showing: 'explain' | 'denied' | null; offered: boolean }>(() => ({
  showing: null,
  offered: false,
}));

/** When the system can't be reached, the last registration stands: sending none would stop pushes. */
export async function refreshRegistration(renew = false): Promise<void> {
  try {
    const permission = await system.permission();
    useLink.setState({ permission });
    if (permission !== 'granted') {
      if (useDevice.getState().registration) useDevice.setState({ registration: null });
      return;
    }
    const { server } = await queryClient.ensureQueryData(regionsQuery);
    useDevice.setState({ registration: await system.register({ webPushKey: server.webPushKey, renew }) });
  } catch {
    // Tried again at the next return to the app; meanwhile the status says how alerts arrive.
  }
}

/** Called when the user starts to follow something. */
export async function offerPermission(): Promise<void> {
  const permission = await system.permission();
  if (usePrompt.getState().offered || permission === 'granted' || permission === 'unsupported') return;
  usePrompt.setState({ showing: permission === 'denied' ? 'denied' : 'explain', offered: true });
}

export async function askPermission(): Promise<void> {
  usePrompt.setState({ showing: null, offered: true });
  const permission = await system.requestPermission();
  useLink.setState({ permission });
  if (permission === 'denied') usePrompt.setState({ showing: 'denied' });
  else await refreshRegistration();
}
