import type {ReactElement} from 'react';

import type {Coordinates} from '@/models/coordinates';
import type {MapAdapter, MapCanvasProps} from '@/platform/map';

import {FakeMapCanvas, type MountedCanvas} from './FakeMapCanvas';

export type MapMode = 'working' | 'no-key' | 'never-loads';

export class FakeMap implements MapAdapter {
  /** Applies to canvases that mount after it is set. */
  mode: MapMode = 'working';

  private readonly mountedCanvases = new Set<MountedCanvas>();

  isAvailable = (): boolean => this.mode !== 'no-key';

  MapCanvas = (props: MapCanvasProps): ReactElement => (
    <FakeMapCanvas
      {...props}
      mode={this.mode}
      mountedCanvases={this.mountedCanvases}
    />
  );

  /** The canvas that mounted last, which belongs to the topmost screen with a map. */
  getTopCanvas(): MountedCanvas {
    const canvas = [...this.mountedCanvases].at(-1);
    if (!canvas) {
      throw new Error('Expected a mounted MapCanvas, found none');
    }
    return canvas;
  }

  getViewedCoordinates = (): Coordinates | undefined => {
    if (this.mountedCanvases.size === 0) {
      return undefined;
    }
    const {markers, initialCamera} = this.getTopCanvas().getProps();
    return markers[0]?.coordinates ?? initialCamera.center;
  };
}
