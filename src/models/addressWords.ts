import {compact} from 'es-toolkit';

import {foldText} from './text';

// ASCII punctuation, dashes and typographic quotes.
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/;
const LEADING_ORDINAL_ZEROS = /^0+(?=\d+(?:st|nd|rd|th)$)/;

// prettier-ignore
const SYNONYM_GROUPS = [
  ['n', 'north'], ['s', 'south'], ['e', 'east'], ['w', 'west'],
  ['ne', 'northeast'], ['nw', 'northwest'], ['se', 'southeast'], ['sw', 'southwest'],
  ['aly', 'alley'], ['ave', 'av', 'avenue'], ['blvd', 'boulevard'], ['cir', 'circle'],
  ['ct', 'court'], ['ctr', 'center'], ['cv', 'cove'], ['dr', 'drive'],
  ['expy', 'expressway'], ['fwy', 'freeway'], ['hts', 'heights'], ['hwy', 'highway'],
  ['ln', 'lane'], ['pkwy', 'parkway'], ['pl', 'place'], ['plz', 'plaza'],
  ['pt', 'point'], ['rd', 'road'], ['rte', 'route'], ['sq', 'square'],
  ['st', 'street', 'saint'], ['ter', 'terrace'], ['tpke', 'turnpike'], ['trl', 'trail'],
  ['xing', 'crossing'], ['ft', 'fort'], ['mt', 'mount'],
  ['apt', 'apartment'], ['bldg', 'building'], ['dept', 'department'], ['fl', 'floor'],
  ['rm', 'room'], ['spc', 'space'], ['ste', 'suite'], ['trlr', 'trailer'],
  ['1st', 'first'], ['2nd', 'second'], ['3rd', 'third'], ['4th', 'fourth'],
  ['5th', 'fifth'], ['6th', 'sixth'], ['7th', 'seventh'], ['8th', 'eighth'],
  ['9th', 'ninth'], ['10th', 'tenth'],
];

const SYNONYMS_BY_WORD = new Map(
  SYNONYM_GROUPS.flatMap(group => group.map(word => [word, group] as const)),
);

/** Splits `text` into folded words without punctuation. */
export function splitWords(text: string): string[] {
  return compact(foldText(text).split(WORD_SEPARATORS)).map(word =>
    word.replace(LEADING_ORDINAL_ZEROS, ''),
  );
}

/** Every spelling of `word`, its postal abbreviation first. */
export function listSpellings(word: string): string[] {
  return SYNONYMS_BY_WORD.get(word) ?? [word];
}
