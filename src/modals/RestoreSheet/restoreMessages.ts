import {compact} from 'es-toolkit';

import type {RestoreCounts} from '@/models/restorePlan';
import {formatCount, formatNumber} from '@/models/text';

/** For example "Adds 119 places and updates 2." */
export function describeChanges({
  addedCount,
  updatedCount,
}: RestoreCounts): string {
  if (addedCount === 0) {
    return updatedCount === 0
      ? 'Nothing to add or update.'
      : `Updates ${formatCount(updatedCount, 'place')}.`;
  }
  const updateText =
    updatedCount === 0 ? '' : ` and updates ${formatNumber(updatedCount)}`;
  return `Adds ${formatCount(addedCount, 'place')}${updateText}.`;
}

export function describeMerge(counts: RestoreCounts): string {
  return compact([
    describeChanges(counts),
    counts.updatedCount > 0 &&
      'A newer name, entrance or note replaces the one on this phone.',
    'No place is removed.',
  ]).join(' ');
}

/** What Replace destroys. The result is empty when nothing is lost. */
export function describeLosses({
  removedCount,
  revertedCount,
  erasedCount,
}: RestoreCounts): string {
  return compact([
    removedCount > 0 &&
      `Removes ${formatCount(removedCount, 'place')} found only on this phone.`,
    revertedCount > 0 &&
      `Undoes newer edits to ${formatCount(revertedCount, 'place')}.`,
    erasedCount > 0 &&
      `Erases ${formatCount(erasedCount, 'recently deleted place')}.`,
  ]).join(' ');
}
