import { QueryCache, QueryClient, notifyManager } from '@tanstack/react-query';
import { logCause } from '@/core/domain';

// The default, a timer, would hold up every screen's first answer.
notifyManager.setScheduler(queueMicrotask);

export function newQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // The rest of a key may hold the rider's position.
      onError: (error, { queryKey }) => logCause(error, String(queryKey[0])),
    }),
    defaultOptions: {
      queries: {
        // By default, every query would wait for a connection.
        networkMode: 'always',
        retry: false,
        // An answer holds while it is in use, and must not outlive its schedule.
        staleTime: Infinity,
        gcTime: 0,
        // Lines and stops are compared by identity.
        structuralSharing: false,
      },
    },
  });
}
