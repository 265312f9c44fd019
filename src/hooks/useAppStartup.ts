import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';

import {getSettings} from '@/database/settingsRepository';
import type {Settings} from '@/models/settings';
import type {PlatformAdapters} from '@/platform/platformAdapters';
import {
  createServiceContext,
  type ServiceContext,
} from '@/services/serviceContext';

import {refreshLocalResources} from './queryClient';

type AppStartup =
  | {status: 'loading'}
  | {status: 'failed'; error: Error; retry: () => Promise<unknown>}
  | {status: 'ready'; context: ServiceContext; settings: Settings};

/** Opens the database and reads the settings. */
export function useAppStartup(platformAdapters: PlatformAdapters): AppStartup {
  const queryClient = useQueryClient();
  const contextQuery = useQuery({
    queryKey: ['serviceContext'],
    queryFn: () =>
      createServiceContext(platformAdapters, (...resources) =>
        refreshLocalResources(queryClient, resources),
      ),
    staleTime: Infinity,
    structuralSharing: false,
  });
  const context = contextQuery.data;
  const settingsQuery = useQuery({
    queryKey: ['settings'],
    queryFn: context ? () => getSettings(context.database) : skipToken,
    staleTime: Infinity,
  });

  if (context && settingsQuery.data) {
    return {status: 'ready', context, settings: settingsQuery.data};
  }
  const {error, refetch} = context ? settingsQuery : contextQuery;
  return error
    ? {status: 'failed', error, retry: refetch}
    : {status: 'loading'};
}
