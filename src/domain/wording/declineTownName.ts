import { foldText } from '../text/foldText';

export interface WordForms {
  nominative: string;
  declinedForms: string[];
}

/** A folded nominative ending, and the endings of the other cases. */
type Paradigm = [ending: string, declinedEndings: string[]];

const PLURAL_ENDINGS = ['iach', 'ach', 'och', 'ich', 'ech', 'iam', 'ami'];

const ADJECTIVE_PARADIGMS: Paradigm[] = [
  ['a', ['ej', 'e', 'u', 'ou']],
  ['y', ['eho', 'om', 'em', 'ym']],
  ['e', ['eho', 'om', 'em', 'ym', 'ych']],
];

const NOUN_PARADIGMS: Paradigm[] = [
  ['ves', ['vsi']],
  ['sahy', ['sahach', 'siah']],
  ['vrable', ['vrabloch', 'vrabel']],
  ['tatry', ['tatrach', 'tatier']],
  ['ice', ['iciach', 'icach', 'icich', 'iciam', 'icami', 'ic']],
  ['ce', ['ciach', 'cach', 'cich', 'ciam', 'iec']],
  ['ky', ['kach', 'koch', 'kov', 'iek', 'ok', 'k']],
  ['ec', ['ca', 'ci', 'com']],
  ['ok', ['ka', 'ku', 'kom']],
  ['a', ['y', 'e', 'i', 'u', 'ou']],
  ['o', ['a', 'e', 'u', 'om']],
  ['e', [...PLURAL_ENDINGS, '']],
  ['y', [...PLURAL_ENDINGS, 'ov', '']],
  ['', ['a', 'e', 'i', 'u', 'om']],
];

/** Adjectives that can end a name: Humenné, Handlová, Partizánske, Revúca. */
const FINAL_ADJECTIVE = /(?:[áéý]|sk[ae]|úca|rne|tne)$/;

const declineWord = (word: string, isAdjective: boolean): WordForms => {
  const folded = foldText(word);
  const paradigms = isAdjective
    ? [...ADJECTIVE_PARADIGMS, ...NOUN_PARADIGMS]
    : NOUN_PARADIGMS;
  const [ending = '', declinedEndings = []] =
    paradigms.find(([suffix]) => folded.endsWith(suffix)) ?? [];
  const base = folded.slice(0, folded.length - ending.length);
  return {
    nominative: folded,
    declinedForms: declinedEndings.map(declinedEnding => base + declinedEnding),
  };
};

/** Returns the folded Slovak and Czech forms of each of `words`. */
export const declineTownName = (words: string[]): WordForms[] =>
  words.map((word, index) =>
    declineWord(word, index < words.length - 1 || FINAL_ADJECTIVE.test(word)),
  );
