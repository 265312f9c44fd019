import type {ReactElement} from 'react';

import {ControlPanel} from './ControlPanel';

export function DesktopLayout(): ReactElement {
  return (
    <main className="desktop-layout">
      {/* An iframe gives the app a phone-sized window, at which this URL renders the app alone. */}
      <iframe
        className="phone-frame"
        title="Doormark"
        src={`/${location.search}`}
      />
      <ControlPanel />
    </main>
  );
}
