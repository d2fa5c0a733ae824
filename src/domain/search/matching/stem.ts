interface EndingRule {
  ending: string;
  minStemLength: number;
}

const createRules = (minStemLength: number, endings: string): EndingRule[] =>
  endings.split(' ').map(ending => ({ ending, minStemLength }));

/** Case endings of Slovak nouns and adjectives, longest first. */
const ENDING_RULES = [
  // The higher minimum keeps the "i" of short loanwords: "audio" is not "audi".
  ...createRules(4, 'iami iou iom ium ia ie ii io iu em mi um'),
  ...createRules(3, 'ovia ieho iemu ami ach och ovi eho emu ych ymi ich imi'),
  ...createRules(3, 'iach iam ov om ou am ym im ej a e i o u y'),
].sort((first, second) => second.ending.length - first.ending.length);

const RULES_BY_LAST_LETTER = new Map(
  [...'aehijmouvy'].map(letter => [
    letter,
    ENDING_RULES.filter(({ ending }) => ending.endsWith(letter)),
  ]),
);

/** The oblique forms of "pes" and "hra" are below every rule's minimum. */
const TWO_CONSONANT_FORM =
  /^(ps|hr)(?:[aeiouy]|i[aeu]|o[mvu]|ovi|[ao]ch|ami?)$/;
const BARE_FORMS = new Map([
  ['ps', 'pes'],
  ['hr', 'hier'],
]);

/** A stem's own "-am" or "-em", which its bare form loses as an ending. */
const ENDING_LOOKALIKE = /^(?:(.{3,})[aoiy]|(.{4,})[eu])m$/;
/** The vowel that only some forms have: "bicykel", "okien", "pozemok". */
const FLEETING_VOWEL =
  /([aeiouyrl][^aeiouy]+)(?:i?e(?=[bcklnrtv]$)|o(?=[kl]$))/;
/** The lengthened last syllable of a genitive plural: "kolies". */
const LENGTHENED_VOWEL = /([aeiouy][^aeiouy]+)i(?=e[^aeiouy]+$)/;
/** The affixes of "lacnejší" and "najstarší"; also the English plural "-s". */
const COMPARATIVE =
  /^(?:naj(?=.{4}))?(?:(.{3,})ejs|(.{3,}[^aeiouy])s|(.{3}s))$/;
/** The extension in the oblique forms of "kurča" and "zviera": "kurčatá". */
const NEUTER_EXTENSION = /(..c|ier)at$/;
/** The plural of "-ník" is "-níci". */
const SOFTENED_CONSONANT = /nic$/;

const removeEnding = (word: string): string => {
  const rule = RULES_BY_LAST_LETTER.get(word.charAt(word.length - 1))?.find(
    ({ ending, minStemLength }) =>
      word.length - ending.length >= minStemLength && word.endsWith(ending),
  );
  if (!rule) {
    return word;
  }
  const base = word.slice(0, -rule.ending.length);
  return base.endsWith('m') ? base.replace(ENDING_LOOKALIKE, '$1$2') : base;
};

/**
 * Returns the part that the Slovak forms of `word` share: "bicykel", "bicykla"
 * and "bicykle" all give "bicykl". `word` must be folded (see `foldText`).
 */
export const stem = (word: string): string =>
  BARE_FORMS.get(TWO_CONSONANT_FORM.exec(word)?.[1] ?? '') ??
  removeEnding(word)
    .replace(COMPARATIVE, '$1$2$3')
    .replace(NEUTER_EXTENSION, '$1')
    .replace(SOFTENED_CONSONANT, 'nik')
    .replace(FLEETING_VOWEL, '$1')
    .replace(LENGTHENED_VOWEL, '$1');
