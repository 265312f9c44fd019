import type {Coordinates} from '@/models/coordinates';

export type PositionResult =
  | {status: 'available'; coordinates: Coordinates; accuracyMeters: number}
  | {status: 'denied'}
  | {status: 'unavailable'};

export interface LocationAdapter {
  /** Prompts for permission if necessary, then reads a fresh position. Never rejects. */
  getCurrentPosition(): Promise<PositionResult>;
}
