import {partition} from 'es-toolkit';

import {splitWords} from './addressWords';
import {getStateName, STATE_CODES, type StateCode} from './usStates';

/** The states whose code or name matches `filterText`, an exact code first. */
export function filterStates(filterText: string): StateCode[] {
  const words = splitWords(filterText);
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
