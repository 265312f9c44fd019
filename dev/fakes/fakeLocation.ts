import type {Coordinates} from '@/models/coordinates';
import type {LocationAdapter, PositionResult} from '@/platform/location';

export type LocationMode = 'precise' | 'imprecise' | 'denied' | 'unavailable';

const ACCURACY_METERS = {precise: 5, imprecise: 150};
const DOWNTOWN_COLUMBUS: Coordinates = {lat: 39.9563, lon: -82.9969};
/** About 40 m northeast. */
const OFFSET_DEGREES = 0.0003;

export class FakeLocation implements LocationAdapter {
  mode: LocationMode = 'precise';
  /** A fixed position. While null, the position is near the viewed place. */
  coordinates: Coordinates | null = null;
  requestCount = 0;

  private readonly getViewedCoordinates: () => Coordinates | undefined;

  constructor(getViewedCoordinates: () => Coordinates | undefined) {
    this.getViewedCoordinates = getViewedCoordinates;
  }

  async getCurrentPosition(): Promise<PositionResult> {
    this.requestCount += 1;
    if (this.mode === 'denied' || this.mode === 'unavailable') {
      return {status: this.mode};
    }
    const {lat, lon} = this.getViewedCoordinates() ?? DOWNTOWN_COLUMBUS;
    return {
      status: 'available',
      coordinates: this.coordinates ?? {
        lat: lat + OFFSET_DEGREES,
        lon: lon + OFFSET_DEGREES,
      },
      accuracyMeters: ACCURACY_METERS[this.mode],
    };
  }
}
