import type {PinnedEntrance} from './personalEntrance';
import type {PrivateNote} from './privateNote';
import type {SavedPlace} from './savedPlace';

/** A saved place with its current entrance and note. */
export interface PlaceDetails {
  place: SavedPlace;
  entrance: PinnedEntrance | null;
  note: PrivateNote | null;
}

/** What a list row shows. */
export interface PlaceSummary extends SavedPlace {
  hasEntrance: boolean;
  entranceLabel: string | null;
  /** The beginning of the note; null without one. */
  noteExcerpt: string | null;
}
