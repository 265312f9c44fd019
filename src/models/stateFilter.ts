import {partition} from 'es-toolkit';

import {splitWords} from './addressWords';
import {getStateName, STATE_CODES, type StateCode} from './usStates';

const WASHINGTON_BEFORE_DC = /^\s*washington\W+(?=d\W?c)/i;

/** The states whose code or name matches `filterText`, an exact code first. */
export function filterStates(filterText: string): StateCode[] {
  const words = splitWords(filterText.replace(WASHINGTON_BEFORE_DC, ''));
  const [codeMatches, otherStates] = partition(
    STATE_CODES,
    stateCode => stateCode === words.join('').toUpperCase(),
  );
  const nameMatches = otherStates.filter(stateCode => {
    const nameWords = splitWords(getStateName(stateCode));
    return words.every(word =>
      nameWords.some(nameWord => nameWord.startsWith(word)),
    );
  });
  return [...codeMatches, ...nameMatches];
}
