import {clsx, type ClassValue} from 'clsx';
import {extendTailwindMerge} from 'tailwind-merge';

import {RADII, TYPE_SCALE} from './tokens';

const resolveConflicts = extendTailwindMerge({
  extend: {
    theme: {borderRadius: Object.keys(RADII), spacing: ['gutter']},
    classGroups: {'font-size': [{text: Object.keys(TYPE_SCALE)}]},
  },
});

/** Joins class names; the last one wins where two set the same property. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return resolveConflicts(clsx(classNames));
}
