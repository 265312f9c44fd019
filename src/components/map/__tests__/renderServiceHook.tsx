import {QueryClientProvider} from '@tanstack/react-query';
import {renderHook} from '@testing-library/react-native';

import {createQueryClient} from '@/hooks/queryClient';
import {ServiceContextProvider} from '@/hooks/useServiceContext';
import type {ServiceContext} from '@/services/serviceContext';

export function renderServiceHook<Result>(
  context: ServiceContext,
  useTestedHook: () => Result,
) {
  const queryClient = createQueryClient(context.platform.crashReporter);
  return renderHook(useTestedHook, {
    wrapper: ({children}) => (
      <QueryClientProvider client={queryClient}>
        <ServiceContextProvider value={context}>
          {children}
        </ServiceContextProvider>
      </QueryClientProvider>
    ),
  }).result;
}
