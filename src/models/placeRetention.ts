import {clamp} from 'es-toolkit';

import {DELETED_PLACE_RETENTION_DAYS} from './savedPlace';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A place deleted at or before this timestamp has expired. */
export function getPurgeCutoff(): string {
  return new Date(
    Date.now() - DELETED_PLACE_RETENTION_DAYS * DAY_MS,
  ).toISOString();
}

/** Rounds up, so the result is 1 on the last day. */
export function countRemainingDays(deletedAt: string): number {
  const remainingMs = Date.parse(deletedAt) - Date.parse(getPurgeCutoff());
  return clamp(
    Math.ceil(remainingMs / DAY_MS),
    1,
    DELETED_PLACE_RETENTION_DAYS,
  );
}
