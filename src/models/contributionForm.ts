import {z} from 'zod';

import type {PinContent} from './communityPin';
import type {Coordinates} from './coordinates';
import {
  calculateDistanceMeters,
  formatDistance,
  isSamePosition,
} from './geometry';
import {pinLabelSchema} from './personalEntrance';

const MAX_ADDRESS_DISTANCE_METERS = 3000;

export const contributionFormSchema = z.object({label: pinLabelSchema});

/** Collapses whitespace, as the server does before it compares a label with the pin's. */
export function normalizePublicLabel(text: string): string | null {
  return text.trim().replace(/\s+/g, ' ') || null;
}

/** Returns why the Contribute sheet cannot send `draft`, in the user's words, or null. */
export function findDraftError(
  draft: PinContent,
  address: Coordinates,
  targetPin: PinContent | null,
): string | null {
  // With a tolerance, so that an accidental touch cannot reset a pin's confirmations.
  const isUnmoved = isSamePosition(draft, targetPin ?? address);
  if (isUnmoved && !targetPin) {
    return 'Move the pin onto the door first.';
  }
  if (isUnmoved && draft.label === targetPin?.label) {
    return 'Move the pin or change the label first.';
  }
  const distanceMeters = calculateDistanceMeters(draft, address);
  return distanceMeters > MAX_ADDRESS_DISTANCE_METERS
    ? `This pin is ${formatDistance(distanceMeters)} from the address, too far to share. Move it closer.`
    : null;
}
