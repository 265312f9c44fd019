import type {Coordinates} from './coordinates';

/** What a community pin publishes. */
export interface PinContent extends Coordinates {
  label: string | null;
}

export interface CommunityPinCache extends PinContent {
  placeKey: string;
  communityPinId: string;
  confirmations: number;
  cachedAt: string;
}

/** This phone's part in a community pin. With either, it cannot confirm that pin. */
export type PinRole = 'author' | 'confirmer';

/** The server's test for a confirmation: exact equality, without a tolerance. */
export function hasSameContent(first: PinContent, second: PinContent): boolean {
  return (
    first.lat === second.lat &&
    first.lon === second.lon &&
    first.label === second.label
  );
}
