import {useSyncExternalStore, type ReactElement} from 'react';

import {
  formatSearchQuery,
  hasSeededPin,
  listSampleAddresses,
  SAMPLE_STATE_CODE,
} from '../../sampleAddresses';
import {storedSelectedState} from '../previewState';

const backendName = import.meta.env.VITE_BACKEND_NAME;

export function SampleAddressSection(): ReactElement {
  const stateCode =
    useSyncExternalStore(
      storedSelectedState.subscribe,
      storedSelectedState.get,
    ) ?? SAMPLE_STATE_CODE;
  return (
    <section>
      <h2>Sample addresses in {stateCode}</h2>
      {backendName === 'census' ? (
        <p>Search uses the real Census Geocoder, so any US address works.</p>
      ) : (
        <p>
          Search finds only sample addresses here. For real ones, run{' '}
          <code>npm run dev:census</code>.
        </p>
      )}
      <ul>
        {listSampleAddresses(stateCode).map(address => (
          <li key={address.name}>
            <span className="copyable">{formatSearchQuery(address)}</span>
            {backendName !== 'fake-api' && hasSeededPin(address) && (
              <span className="pin-badge">community pin</span>
            )}
          </li>
        ))}
      </ul>
    </section>
  );
}
