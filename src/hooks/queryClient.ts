import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';

import type {CrashReporterAdapter} from '@/platform/crashReporter';
import {reportError} from '@/services/errorReporting';
import type {LocalResource} from '@/services/serviceContext';

export function createQueryClient(
  crashReporter: CrashReporterAdapter,
): QueryClient {
  const onError = (error: unknown): void => reportError(crashReporter, error);
  return new QueryClient({
    queryCache: new QueryCache({onError}),
    mutationCache: new MutationCache({onError}),
    defaultOptions: {
      // The default network mode would pause SQLite access while offline.
      // Network queries set `enabled` from `useIsOnline` instead.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

export async function refreshLocalResources(
  queryClient: QueryClient,
  resources: LocalResource[],
): Promise<void> {
  await Promise.all(
    resources.map(async resource => {
      // Invalidation alone would reuse a first read that began before the commit.
      await queryClient.cancelQueries({queryKey: [resource]});
      await queryClient.invalidateQueries({queryKey: [resource]});
      // A screen that mounts later must not start from outdated rows.
      queryClient.removeQueries({
        queryKey: [resource],
        predicate: query => query.getObserversCount() === 0,
      });
    }),
  );
}
