import {QueryClientProvider} from '@tanstack/react-query';
import {Provider as AtomProvider} from 'jotai';
import {useState, type ReactElement, type ReactNode} from 'react';

import {createQueryClient} from '@/hooks/queryClient';
import type {CrashReporterAdapter} from '@/platform/crashReporter';

interface AppStateProviderProps {
  crashReporter: CrashReporterAdapter;
  children: ReactNode;
}

/** Owns the query cache and the atom store, so that a restart discards both. */
export function AppStateProvider({
  crashReporter,
  children,
}: AppStateProviderProps): ReactElement {
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  return (
    <QueryClientProvider client={queryClient}>
      <AtomProvider>{children}</AtomProvider>
    </QueryClientProvider>
  );
}
