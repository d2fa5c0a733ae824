interface EndingRule {
  ending: string;
  minStemLength: number;
}

const createRules = (minStemLength: number, endings: string): EndingRule[] =>
  endings.split(' ').map(ending => ({ ending, minStemLength }));

/** Case endings of Slovak nouns and adjectives, longest first. */
const ENDING_RULES = [
  // The higher minimum keeps the "i" of short loanwords: "audio" is not "audi".
  ...createRules(4, 'iami iach iam iou iom ia ie ii io iu'),
  ...createRules(3, 'ovia ieho iemu ami ach och ovi eho emu ych ymi ich imi'),
  ...createRules(3, 'ov om ou am ym im ej a e i o u y'),
].sort((first, second) => second.ending.length - first.ending.length);

const RULES_BY_LAST_LETTER = new Map(
  [...'aehijmouvy'].map(letter => [
    letter,
    ENDING_RULES.filter(({ ending }) => ending.endsWith(letter)),
  ]),
);

/** "pes" and "hra" inflect on two consonants, below every rule's minimum. */
const TWO_CONSONANT_FORM = /^(ps|hr)(?:[aeiouy]|o[mvu]|ovi|[ao]ch|ami?)$/;
const TWO_CONSONANT_STEMS = new Map([
  ['pes', 'ps'],
  ['hier', 'hr'],
]);

/** A stem's own "-am" or "-om", which its bare form loses as an ending. */
const ENDING_LOOKALIKE = /^(.{3,})[aoiy]m$/;
/** What is left of the instrumental "-mi" after a consonant: "dvermi". */
const INSTRUMENTAL_REMAINDER = /^(.{2,}[^aeiouyz])m$/;
/** The vowel that only some forms have: "bicykel", "okien", "pozemok". */
const FLEETING_VOWEL = /([aeiouyrl][^aeiouy]+)(?:i?e(?=[cklnrv]$)|o(?=[kl]$))/;
/** The lengthened last syllable of a genitive plural: "kolies". */
const LENGTHENED_VOWEL = /ie(?=[^aeiouy]+$)/;

const removeEnding = (word: string): string => {
  const rule = RULES_BY_LAST_LETTER.get(word.charAt(word.length - 1))?.find(
    ({ ending, minStemLength }) =>
      word.length - ending.length >= minStemLength && word.endsWith(ending),
  );
  if (!rule) {
    return word;
  }
  const base = word.slice(0, -rule.ending.length);
  return base.endsWith('m')
    ? base.replace(ENDING_LOOKALIKE, '$1').replace(INSTRUMENTAL_REMAINDER, '$1')
    : base;
};

/**
 * Returns the part that the Slovak forms of `word` share: "bicykel", "bicykla"
 * and "bicykle" all give "bicykl". `word` must be folded (see `foldText`).
 */
export const stem = (word: string): string =>
  TWO_CONSONANT_STEMS.get(word) ??
  TWO_CONSONANT_FORM.exec(word)?.[1] ??
  removeEnding(word)
    .replace(FLEETING_VOWEL, '$1')
    .replace(LENGTHENED_VOWEL, 'e');
