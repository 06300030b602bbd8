import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useInbox } from '@/lib/push/inbox';
import { useAlertPrefs } from '@/lib/push/prefs';
import { useTracking } from '@/lib/push/tracking';
import { useMyRoutes } from '@/lib/stores/my-routes';
import { useSettings } from '@/lib/stores/settings';
import { queryClient } from './client';
import { watchPresence } from './presence';
import { regionsQuery, restoreRegions } from './regions';

/** Draws its children once the user's data and the cached region list are in. It awaits no request. */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const [isReady, setReady] = useState(false);
  useQuery({ ...regionsQuery, enabled: isReady, notifyOnChangeProps: [] }, queryClient);

  useEffect(() => {
    const stores = [useSettings, useMyRoutes, useTracking, useInbox, useAlertPrefs];
    void Promise.all([restoreRegions(), ...stores.map(({ ready }) => ready)]).then(() => setReady(true));
    return watchPresence();
  }, []);

  return <QueryClientProvider client={queryClient}>{isReady ? children : null}</QueryClientProvider>;
}
