import {normalizeUnit} from './doorSelection';
import type {PlaceAddress} from './savedPlace';

/** Note text that is typed but not saved. It is never part of a backup or an export. */
export interface NoteDraft {
  /** The place's id, or `createAddressDraftKey` while the place is unsaved. */
  draftKey: string;
  placeId: string | null;
  text: string;
  updatedAt: string;
}

/** Identifies an unsaved place, whose id changes each time it is opened. */
export function createAddressDraftKey({
  providerRef,
  addressLat,
  addressLon,
  unitNumber,
}: PlaceAddress): string {
  return JSON.stringify([
    providerRef ?? [addressLat, addressLon],
    normalizeUnit(unitNumber),
  ]);
}
