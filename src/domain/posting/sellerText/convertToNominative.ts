import { stem } from '../../search/matching/stem';
import { STOP_WORDS } from '../../search/matching/stopWords';
import { getLexicon } from '../../search/suggestions/lexicon';
import { foldText } from '../../text/foldText';
import { detectCategory } from '../../vocabulary/detectCategory';
import {
  getTokenText,
  isCapitalized,
  type Token,
} from '../../wording/tokenize';

/** Words that never decline and do not end a noun phrase. */
const INDECLINABLE_MODIFIERS = new Set(
  'a ako uplne velmi takmer skoro malo plne cisto tmavo svetlo'.split(' '),
);

/** Verbs share the ending "-ú" with adjectives: "hľadajú", "budú". */
const PLURAL_VERB = /(?:ju|^budu|^idu|^mozu)$/;
const FEMININE_ADJECTIVE_SUFFIX = /.(?:.ov|.en|aci?|si)u$/;
const FEMININE_SUFFIX = /..(?:[clnr]k|ovk|ic|[^aeiouy](?:c|n|sk))u$/;
const MASCULINE_ADJECTIVE_ENDINGS: [RegExp, string][] = [
  [/ieho$/, 'í'],
  [/ého$/, 'ý'],
  [/eho$/, 'y'],
];

const getSpelling = (token: Token): string =>
  token.raw.normalize('NFC').toLowerCase();

/** Returns `token` spelled as `spelling`, in upper case if it was typed so. */
const respellToken = (token: Token, spelling: string): Token => ({
  ...token,
  text: foldText(spelling),
  raw:
    token.raw === token.raw.toUpperCase() ? spelling.toUpperCase() : spelling,
});

const isDictionaryForm = (word: string): boolean =>
  getLexicon().spellings.has(word);

/** The vocabulary spells only brands and models with a capital letter. */
const isBrand = (word: string): boolean => {
  const spelling = getLexicon().spellings.get(word) ?? '';
  return spelling !== spelling.toLowerCase();
};

/** True when replacing the final "u" of `token` with `ending` gives a lemma. */
const hasLemma = (token: Token, ending: string): boolean =>
  token.text.endsWith('u') &&
  isDictionaryForm(token.text.slice(0, -1) + ending);

const isFeminineAdjective = (token: Token | undefined): boolean =>
  token !== undefined &&
  !PLURAL_VERB.test(token.text) &&
  !hasLemma(token, 'a') &&
  (getSpelling(token).endsWith('ú') ||
    FEMININE_ADJECTIVE_SUFFIX.test(token.text) ||
    hasLemma(token, 'y'));

const isFeminineAccusative = (
  token: Token,
  previousToken: Token | undefined,
): boolean =>
  token.text.endsWith('u') &&
  !isDictionaryForm(token.text) &&
  // The genitive of a masculine noun has the same ending: "čistička bazénu".
  (hasLemma(token, 'a') || !hasLemma(token, '')) &&
  (hasLemma(token, 'a') ||
    FEMININE_SUFFIX.test(token.text) ||
    isFeminineAdjective(token) ||
    (isFeminineAdjective(previousToken) && !isCapitalized(token)));

const isDeclinedBrand = (token: Token): boolean =>
  token.text.endsWith('u') && isBrand(token.text.replace(/u$/, 'a'));

/** Returns the index of the first preposition, verb or unknown word. */
const findPhraseEnd = (tokens: Token[]): number => {
  const endIndex = tokens.findIndex(
    (token, index) =>
      token.kind === 'word' &&
      !INDECLINABLE_MODIFIERS.has(token.text) &&
      // The preposition of "na prenájom garsónku" does not govern the goods.
      getTokenText(tokens, index + 1) !== 'prenajom' &&
      (STOP_WORDS.has(token.text) ||
        !(
          isCapitalized(token) ||
          isDictionaryForm(token.text) ||
          isFeminineAccusative(token, tokens[index - 1])
        )),
  );
  return endIndex === -1 ? tokens.length : endIndex;
};

const convertFemininePhrase = (tokens: Token[]): Token[] => {
  const endIndex = findPhraseEnd(tokens);
  // A brand stays as typed, so the words that agree with it do: "bielu Fabiu".
  if (tokens.slice(0, endIndex).some(isDeclinedBrand)) {
    return tokens;
  }
  return tokens.map((token, index) =>
    index < endIndex && isFeminineAccusative(token, tokens[index - 1])
      ? respellToken(
          token,
          getSpelling(token).replace(/u$/, 'a').replace(/ú$/, 'á'),
        )
      : token,
  );
};

/** Returns "pes" for "psa". Of masculine goods, only animals have this form. */
const findAnimalLemma = ({ text }: Token): string | undefined =>
  text.endsWith('a') &&
  !isDictionaryForm(text) &&
  detectCategory(text) === 'animals'
    ? [...getLexicon().spellings].find(
        ([word]) => /[^aeiouy]$/.test(word) && stem(word) === stem(text),
      )?.[1]
    : undefined;

const convertMasculineAdjective = (token: Token): Token =>
  respellToken(
    token,
    MASCULINE_ADJECTIVE_ENDINGS.reduce(
      (spelling, [accusative, nominative]) =>
        spelling.replace(accusative, nominative),
      getSpelling(token),
    ),
  );

const convertMasculinePhrase = (tokens: Token[]): Token[] => {
  const nounIndex = tokens.findIndex(token => !token.text.endsWith('eho'));
  const noun = tokens[nounIndex];
  const lemma = noun && findAnimalLemma(noun);
  return lemma
    ? [
        ...tokens.slice(0, nounIndex).map(convertMasculineAdjective),
        respellToken(noun, lemma),
        ...tokens.slice(nounIndex + 1),
      ]
    : tokens;
};

/**
 * Respells the leading noun phrase of `tokens` from the accusative that follows
 * "Predám" to the nominative. Brands and uncertain words stay as typed.
 */
export const convertToNominative = (tokens: Token[]): Token[] =>
  convertFemininePhrase(convertMasculinePhrase(tokens));
