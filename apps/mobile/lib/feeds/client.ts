import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The phone's own idea of being offline is often wrong, so every request is tried.
      networkMode: 'always',
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
      // A failure shows at once, and the next refresh is the retry.
      retry: false,
    },
  },
});
