import {useSyncExternalStore, type ReactElement} from 'react';

import {SAMPLE_STATE_CODE} from '../../sampleAddresses';
import {buildSamplePlaces} from '../../testing/samplePlaces';
import {
  DEFAULT_SWITCHES,
  storedSelectedState,
  storedStartupRequest,
  storedSwitches,
  updateSwitches,
} from '../previewState';
import {OptionGroup} from './OptionGroup';

function loadSamplePlaces(): void {
  const settings = {
    selectedState: storedSelectedState.get() ?? SAMPLE_STATE_CODE,
  };
  storedStartupRequest.set({seed: {settings, places: buildSamplePlaces()}});
}

export function DeviceSection(): ReactElement {
  const switches = useSyncExternalStore(
    storedSwitches.subscribe,
    storedSwitches.get,
  );
  return (
    <section>
      <h2>Phone</h2>
      <OptionGroup
        label="Network"
        options={{Online: false, Offline: true}}
        value={switches.isOffline}
        onChange={isOffline => updateSwitches({isOffline})}
      />
      <OptionGroup
        label="Map"
        options={{
          Working: 'working',
          'No key': 'no-key',
          'Never loads': 'never-loads',
        }}
        value={switches.mapMode}
        onChange={mapMode => {
          updateSwitches({mapMode});
          // Restarts the app, because a device has the same map key for a whole run.
          storedStartupRequest.set({...storedStartupRequest.get()});
        }}
      />
      <OptionGroup
        label="Location"
        options={{
          Precise: 'precise',
          Imprecise: 'imprecise',
          Denied: 'denied',
          Unavailable: 'unavailable',
        }}
        value={switches.locationMode}
        onChange={locationMode => updateSwitches({locationMode})}
      />
      <OptionGroup
        label="Storage"
        options={{
          Healthy: 'working',
          Full: 'writes-fail',
          Unreadable: 'open-fails',
        }}
        value={switches.databaseMode}
        onChange={databaseMode => updateSwitches({databaseMode})}
      />
      <div className="button-row">
        <button type="button" onClick={loadSamplePlaces}>
          Load sample places
        </button>
        <button type="button" onClick={() => storedStartupRequest.set({})}>
          Restart
        </button>
        <button
          type="button"
          onClick={() =>
            storedStartupRequest.set({
              shouldReset: true,
              switches: DEFAULT_SWITCHES,
            })
          }>
          Reset
        </button>
      </div>
    </section>
  );
}
