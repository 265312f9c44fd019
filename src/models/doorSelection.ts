import {listSpellings} from './addressWords';
import type {PlaceAddress} from './savedPlace';
import {foldText} from './text';

// "Apt 4", "Suite 4" and "#4" name one door. "Building 4" and "Floor 4" do not.
const INTERCHANGEABLE_DESIGNATORS = ['apt', 'ste', 'unit', 'no'];

export function normalizeUnit(unitNumber: string | null): string {
  const tokens = foldText(unitNumber ?? '').match(/\d+|[^\d\s#.,-]+/g) ?? [];
  return tokens
    .flatMap(token => listSpellings(token).slice(0, 1))
    .filter(token => !INTERCHANGEABLE_DESIGNATORS.includes(token))
    .join(' ');
}

/**
 * Returns the one saved door of an address that `unitNumber` identifies, or null
 * when the user has to choose. Without a unit, any of several doors may be meant.
 */
export function findUnambiguousDoor<Door extends PlaceAddress>(
  doors: readonly Door[],
  unitNumber: string | null,
): Door | null {
  const [match, ...otherMatches] = doors.filter(
    door => normalizeUnit(door.unitNumber) === normalizeUnit(unitNumber),
  );
  const isAmbiguous =
    unitNumber === null ? doors.length > 1 : otherMatches.length > 0;
  return match && !isAmbiguous ? match : null;
}
