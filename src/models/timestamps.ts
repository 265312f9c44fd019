import dayjs from 'dayjs';
import {z} from 'zod';

/** UTC with milliseconds, so that string order is chronological order. */
export const timestampSchema = z.iso.datetime({precision: 3});

export function getCurrentTimestamp(): string {
  return dayjs().toISOString();
}

/** Exceeds `previousUpdatedAt` even if the clock went back, so Merge prefers the edit. */
export function getNextUpdatedAt(
  previousUpdatedAt: string | undefined,
): string {
  const minimumEpochMs = previousUpdatedAt
    ? dayjs(previousUpdatedAt).valueOf() + 1
    : 0;
  return dayjs(Math.max(Date.now(), minimumEpochMs)).toISOString();
}
