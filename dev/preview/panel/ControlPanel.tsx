import './panel.css';

import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {DeviceSection} from './DeviceSection';
import {FakeApiSection} from './FakeApiSection';
import {SampleAddressSection} from './SampleAddressSection';
import {SignInSection} from './SignInSection';

const queryClient = new QueryClient();

export function ControlPanel(): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <aside className="panel">
        <header>
          <h1>Doormark preview</h1>
          <a href="/panel" target="_blank">
            Open in a new tab
          </a>
        </header>
        <DeviceSection />
        {import.meta.env.VITE_BACKEND_NAME === 'fake-api' && <FakeApiSection />}
        <SampleAddressSection />
        <SignInSection />
      </aside>
    </QueryClientProvider>
  );
}
