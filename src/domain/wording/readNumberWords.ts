import { getTokenText, type Match, type Token } from './tokenize';

/** Slovak, Czech and English numerals, folded, in the cases that prices use. */
const NUMERALS: [number, string][] = [
  [0.5, 'pol pul'],
  [1, 'jeden jedno jedneho jednej one'],
  [2, 'dva dve dvoch dvou two'],
  [3, 'tri troch three'],
  [4, 'styri styroch ctyri ctyr four'],
  [5, 'pat piatich pet peti five'],
  [6, 'sest siestich sesti six'],
  [7, 'sedem siedmich sedm sedmi seven'],
  [8, 'osem osmich osm osmi eight'],
  [9, 'devat deviatich devet deviti nine'],
  [10, 'desat desiatich desiatky desiatku deset deseti ten'],
  [11, 'jedenast jedenastich eleven'],
  [12, 'dvanast dvanastich twelve'],
  [13, 'trinast trinastich'],
  [14, 'strnast strnastich'],
  [15, 'patnast patnastich patnact patnacti fifteen'],
  [16, 'sestnast sestnastich'],
  [17, 'sedemnast sedemnastich'],
  [18, 'osemnast osemnastich'],
  [19, 'devatnast devatnastich'],
  [20, 'dvadsat dvadsiatich dvadsiatky dvacky dvacku dvacet dvaceti twenty'],
  [30, 'tridsat tridsiatich tridsiatky tricet triceti thirty'],
  [40, 'styridsat styridsiatich styridsiatky ctyricet ctyriceti forty'],
  [50, 'patdesiat patdesiatich patdesiatky patdesiatku padesat padesati fifty'],
  [60, 'sestdesiat sestdesiatich sedesat sedesati sixty'],
  [70, 'sedemdesiat sedemdesiatich seventy'],
  [80, 'osemdesiat osemdesiatich eighty'],
  [90, 'devatdesiat devatdesiatich ninety'],
  [100, 'sto sta ste  stovka stovky stovku stoviek stovek stovak hundred'],
  [1000, 'tisic tisica tisice tisicov tisicky tisicku tisicok thousand'],
  [1_000_000, 'milion miliona milionu miliony milionov million'],
];

const NUMERAL_VALUES = new Map(
  NUMERALS.flatMap(([value, words]) =>
    words.split(' ').map(word => [word, value] as const),
  ),
);
const MAX_NUMERAL_LENGTH = 14;

/** Splits "dvestopatdesiat" into [2, 100, 50]; null when it is no numeral. */
const splitNumerals = (word: string): number[] | null => {
  for (
    let length = Math.min(word.length, MAX_NUMERAL_LENGTH);
    length > 0;
    length -= 1
  ) {
    const value = NUMERAL_VALUES.get(word.slice(0, length));
    if (value !== undefined) {
      const remainder =
        length === word.length ? [] : splitNumerals(word.slice(length));
      if (remainder) {
        return [value, ...remainder];
      }
    }
  }
  return null;
};

const combineNumerals = (numerals: number[]): number => {
  let total = 0;
  let group = 0;
  for (const numeral of numerals) {
    if (numeral >= 1000) {
      total += (group || 1) * numeral;
      group = 0;
    } else if (numeral === 100) {
      group = (group || 1) * numeral;
    } else {
      group += numeral;
    }
  }
  return total + group;
};

/** Reads "stovky", "dvesto", "dvoch tisíc" or "two hundred". */
export const readNumberWords = (
  tokens: Token[],
  index: number,
): Match<number> | null => {
  const numerals: number[] = [];
  let endIndex = index;
  let wordNumerals = splitNumerals(getTokenText(tokens, endIndex));
  while (wordNumerals) {
    numerals.push(...wordNumerals);
    endIndex += 1;
    // Czech "set" means hundreds only after a numeral: "pět set".
    const word = getTokenText(tokens, endIndex);
    wordNumerals = word === 'set' ? [100] : splitNumerals(word);
  }
  return numerals.length > 0
    ? { value: combineNumerals(numerals), endIndex }
    : null;
};
